import * as fc from "fast-check";
import { SCHEMA_VERSION } from "../../../src/database/migrate";
import { inspectBackup } from "../../../src/services/backup/backupRestore";
import { UserError } from "../../../src/utils/userError";
import { BACKUP_TEXT, editBackup } from "../../helpers/backupFixtures";
import { createTestServices } from "../../helpers/testDatabase";
import { inspectContent, restoreContent } from "./restoreContent";

const BACKUP_BYTES = new TextEncoder().encode(BACKUP_TEXT.trimEnd());

let services;

beforeAll(async () => {
  services = await createTestServices();
});

const expectRefusal = (content, expectedText) =>
  expect(inspectContent(services, content)).rejects.toMatchObject({
    name: "UserError",
    message: expect.stringContaining(expectedText),
  });

const editHeader = (changes) =>
  editBackup((document) => Object.assign(document, changes));

const editFirstRow = (tableName, changes) =>
  editBackup(({ tables }) => Object.assign(tables[tableName][0], changes));

test.each([
  ["an empty file", ""],
  ["a CSV export", "date,category,amount,note,car\r\n"],
  ["a JSON array", "[1, 2]"],
  ["another app's JSON", '{"format": "fuel-log", "schemaVersion": 7}'],
  ["a PNG image", Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ["a million opening brackets", "[".repeat(1e6)],
])("refuses %s as foreign", (_, content) =>
  expectRefusal(content, "not a Feathermile backup"),
);

test("refuses a newer version whose number follows its tables", () =>
  expectRefusal(
    JSON.stringify({
      tables: { chargers: [{ id: 1 }] },
      format: "feathermile-backup",
      schemaVersion: SCHEMA_VERSION + 1,
    }),
    "newer version",
  ));

test("refuses a file truncated at any byte as incomplete", () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: BACKUP_BYTES.length - 1 }),
      (byteCount) =>
        expectRefusal(BACKUP_BYTES.slice(0, byteCount), "ends early"),
    ),
    { seed: 1, numRuns: 20, examples: [[BACKUP_BYTES.length - 1]] },
  ));

test("restores or refuses with a UserError when any one byte changes", () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(BACKUP_BYTES.length - 1),
      fc.nat(130),
      (index, byte) =>
        restoreContent(services, BACKUP_BYTES.with(index, byte)).catch(
          (error) => expect(error).toBeInstanceOf(UserError),
        ),
    ),
    { seed: 1, numRuns: 40 },
  ));

test("refuses accents saved as Latin-1 instead of garbling them", () =>
  expectRefusal(
    new Uint8Array(Buffer.from(editHeader({ appVersion: "bêta 1" }), "latin1")),
    "encoding other than UTF-8",
  ));

test("names the position of a syntax error", () =>
  expectRefusal(
    BACKUP_TEXT.replace('],\n"places"', ',],\n"places"'),
    "after record 1 in “cars”, it is not valid JSON",
  ));

describe("limits", () => {
  test("refuses a file over 2 GB without opening it", async () => {
    const file = { uri: "file:///missing.json", sizeBytes: 2e9 + 1 };

    await expect(inspectBackup(services, { file })).rejects.toThrow("2 GB");
  });

  test("refuses a value over 2 MB", () =>
    expectRefusal(
      editFirstRow("expenses", { note: "x".repeat(2.5e6) }),
      "larger than 2 MB",
    ));

  test("refuses nesting deeper than 8 levels", () =>
    expectRefusal(
      editHeader({ extra: [[[[[[[[]]]]]]]] }),
      "more than 8 levels",
    ));
});

test.each([
  [{ schemaVersion: "1" }, "“schemaVersion”"],
  [{ createdAt: 1e16 }, "“createdAt”"],
  [{ settings: { unitSystem: "nautical" } }, "“settings.unitSystem”"],
  [{ sampleColumns: ["t"] }, "“sampleColumns”"],
  [{ rowCounts: {} }, "“cars” is missing"],
  [{ tables: undefined }, "“cars” has 0 records instead of"],
  [{ tables: { chargers: [{}] } }, "unknown list “chargers”"],
  [{ tables: { cars: [null] } }, "record 1 in “cars” is invalid"],
])("names the cause for the top-level change %p", (changes, expectedText) =>
  expectRefusal(editHeader(changes), expectedText),
);

test.each([
  ["cars", { nickname: undefined }, "invalid “nickname”"],
  ["cars", { color: "blue" }, "unknown field “color”"],
  ["cars", { make: "honda" }, "invalid “make”"],
  ["expenses", { amountMinor: "12" }, "invalid “amountMinor”"],
  ["expenses", { date: "2026-02-30" }, "invalid “date”"],
  ["expenses", { carId: "unknown" }, "missing from “cars”"],
  ["trips", { startAt: 9e15 }, "invalid “startAt”"],
  ["trips", { utcOffsetMin: 1e12 }, "invalid “utcOffsetMin”"],
  ["trips", { endAt: null }, "invalid “endAt”"],
  [
    "batteryReadings",
    { moduleVoltages: null, weakModuleIndex: 2 },
    "invalid “moduleVoltages”",
  ],
  ["tripGeometries", { routePoints: "[{" }, "invalid “routePoints”"],
  ["weeklyReviews", { causes: "{}" }, "invalid “causes”"],
  ["samples", { rows: "[[1.5]]" }, "invalid “rows”"],
  ["samples", { rows: "[[1,2]]" }, "invalid readings"],
  ["samples", { rows: "[[1," }, "invalid readings"],
  ["samples", { tripKey: 999999 }, "missing from “trips”"],
])(
  "names the cause for a row of %s with %p",
  (tableName, changes, expectedText) =>
    expectRefusal(editFirstRow(tableName, changes), expectedText),
);

test("refuses a duplicate row", () =>
  expectRefusal(
    editBackup(({ tables }) => tables.places.push(tables.places[0])),
    "a record in “places” appears twice",
  ));
