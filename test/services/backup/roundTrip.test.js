import * as fc from "fast-check";
import { writeBackupFile } from "../../../src/services/backup/backupWriter";
import {
  BACKUP_TEXT,
  editBackup,
  readAllTables,
  readStoredData,
} from "../../helpers/backupFixtures";
import { createTestServices } from "../../helpers/testDatabase";
import { createPopulatedServices, restoreContent } from "./restoreContent";

const writeBackupText = async (services, options) => {
  const { uri } = await writeBackupFile(services, options);
  return services.platform.files.readText(uri);
};

/** Restores `content` on a new install whose reads return at most `chunkBytes`. */
const restoreOnNewInstall = async (content, chunkBytes = 65536) => {
  const services = await createTestServices();
  const { openFile } = services.platform.files;
  services.platform.files.openFile = async (uri) => {
    const handle = await openFile(uri);
    return { ...handle, readBytes: () => handle.readBytes(chunkBytes) };
  };
  await restoreContent(services, content);
  return readStoredData(services);
};

const expectLosslessRoundTrip = async (services) => {
  const { tables } = await restoreOnNewInstall(await writeBackupText(services));

  expect(tables).toEqual(await readAllTables(services.database));
};

/** Returns a JSON.stringify replacer that orders each object's keys by `ranks`. */
const createKeyShuffler = (ranks) => (_, value) => {
  if (value?.constructor !== Object) return value;
  const rankedEntries = Object.entries(value)
    .map((entry, index) => ({ entry, rank: ranks[index % ranks.length] }))
    .sort((first, second) => first.rank - second.rank);
  return Object.fromEntries(rankedEntries.map(({ entry }) => entry));
};

test("round-trips an empty database", async () => {
  await expectLosslessRoundTrip(await createTestServices());
});

test.each([2000, 4001])(
  "round-trips a trip of %d samples",
  async (sampleCount) => {
    const services = await createPopulatedServices();
    await services.database.run("DELETE FROM samples");
    await services.database.run(
      `WITH RECURSIVE times (t) AS (SELECT 0 UNION ALL SELECT t + 1000 FROM times LIMIT ?)
     INSERT INTO samples (tripKey, t, isGap) SELECT (SELECT min(tripKey) FROM trips), t, 0 FROM times`,
      [sampleCount],
    );

    await expectLosslessRoundTrip(services);
  },
);

test("round-trips several pages of arbitrary text and doubles", async () => {
  const services = await createPopulatedServices();
  const places = fc.sample(
    fc.tuple(
      fc.string({ unit: fc.constantFrom(..."a'\"\\\n\r\t,é中🚗\u2028") }),
      fc.double({ min: 1e-9, max: 90, noNaN: true }),
    ),
    { seed: 1, numRuns: 250 },
  );
  for (const [index, [name, lat]] of places.entries()) {
    await services.database.run(
      "INSERT INTO places (id, name, lat, lng, radiusM) VALUES (?, ?, ?, 0, 100)",
      [`generated-${index}`, name, lat],
    );
  }

  await expectLosslessRoundTrip(services);
});

test("restores the same for any key order, indentation, line ending, BOM and chunk size", async () => {
  const expectedData = await restoreOnNewInstall(BACKUP_TEXT);
  const variants = fc.record({
    ranks: fc.array(fc.nat(), { minLength: 20, maxLength: 20 }),
    indentation: fc.constantFrom("", "  ", "\t"),
    lineEnding: fc.constantFrom("\n", "\r\n"),
    prefix: fc.constantFrom("", "\uFEFF"),
    chunkBytes: fc.integer({ min: 16, max: 4096 }),
  });

  await fc.assert(
    fc.asyncProperty(variants, async (variant) => {
      const { ranks, indentation, lineEnding, prefix, chunkBytes } = variant;
      const text = JSON.stringify(
        JSON.parse(BACKUP_TEXT),
        createKeyShuffler(ranks),
        indentation,
      );
      const content = `${prefix}${text}\n`.replaceAll("\n", lineEnding);

      expect(await restoreOnNewInstall(content, chunkBytes)).toEqual(
        expectedData,
      );
    }),
    { seed: 1, numRuns: 15 },
  );
});

test("reports backup progress that ends at 1", async () => {
  const onProgress = jest.fn();

  await writeBackupText(await createPopulatedServices(), { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

describe("settings", () => {
  const adapter = { id: "adapter-of-this-phone", name: "OBD" };

  test("omit the adapter from the file", async () => {
    const services = await createTestServices();
    await services.preferences.update({ adapter });

    expect(await writeBackupText(services)).not.toContain(adapter.id);
  });

  test("keep the phone's adapter through a restore", async () => {
    const services = await createTestServices();
    await services.preferences.update({ adapter });

    await restoreContent(services, BACKUP_TEXT);

    expect(services.preferences.get().adapter).toEqual(adapter);
  });

  test("drop a selectedCarId that is not in the file", async () => {
    const content = editBackup(({ settings }) => {
      settings.selectedCarId = "deleted-car";
    });

    const { preferences } = await restoreOnNewInstall(content);

    expect(preferences.selectedCarId).toBeNull();
  });
});
