import { getAppServices } from "../../../src/services/appServices";
import { importBackup } from "../../../src/services/backup/backupRestore";
import {
  BACKUP_TEXT,
  editBackup,
  readStoredData,
} from "../../helpers/backupFixtures";
import {
  createPopulatedServices,
  inspectContent,
  restoreContent,
} from "./restoreContent";

let services;
let expectedData;

beforeEach(async () => {
  services = await createPopulatedServices();
  expectedData = await readStoredData(services);
});

/**
 * Intercepts every statement, file read and settings write. Returns
 * `scheduleFault(callIndex)`, which makes that one of the next calls reject.
 */
const installFaultInjection = async ({ platform }) => {
  let remainingCallCount = -1;
  const interceptMethods = (target, methodNames) => {
    for (const name of methodNames) {
      const method = target[name];
      target[name] = async (...parameters) => {
        remainingCallCount -= 1;
        if (remainingCallCount === -1)
          throw new Error(`${name} ${parameters[0]}`);
        return method(...parameters);
      };
    }
    return target;
  };

  const handle = await platform.openDatabase("feathermile.db");
  interceptMethods(handle, [
    "execAsync",
    "runAsync",
    "getFirstAsync",
    "getAllAsync",
  ]);
  interceptMethods(platform.keyValueStorage, ["setItem"]);
  const { openFile } = platform.files;
  platform.files.openFile = async (uri) =>
    interceptMethods(await openFile(uri), ["readBytes"]);

  return (callIndex) => {
    remainingCallCount = callIndex;
  };
};

test("a failure of any one storage call leaves the tables and settings unchanged", async () => {
  const backup = await inspectContent(services, BACKUP_TEXT);
  const scheduleFault = await installFaultInjection(services);
  const failedCalls = [];

  while (true) {
    scheduleFault(failedCalls.length);
    const error = await importBackup(services, { backup }).catch(
      (reason) => reason,
    );
    if (!error) break;
    failedCalls.push(error.message);

    expect(await readStoredData(services)).toEqual(expectedData);
  }

  expect(failedCalls).toEqual(
    expect.arrayContaining([
      "execAsync BEGIN",
      expect.stringContaining("readBytes"),
      expect.stringContaining("INSERT INTO samples"),
      "setItem preferences",
      "execAsync COMMIT",
    ]),
  );
});

test("a launch after a kill just before the commit has the earlier settings", async () => {
  const { platform, preferences } = services;
  const handle = await platform.openDatabase("feathermile.db");
  const { execAsync } = handle;
  const killed = new Promise((resolve) => {
    handle.execAsync = (sql) =>
      sql === "COMMIT" && preferences.get().unitSystem === "us"
        ? new Promise(() => resolve())
        : execAsync(sql);
  });
  restoreContent(services, BACKUP_TEXT);
  await killed;
  handle.execAsync = execAsync;
  await execAsync("ROLLBACK");

  const relaunchedServices = await getAppServices({ ...platform });

  expect(relaunchedServices.preferences.get()).toEqual(
    expectedData.preferences,
  );
});

test("a full disk leaves the tables and settings unchanged", async () => {
  // The limit never falls below the current size, so this forbids any growth.
  await services.database.exec("PRAGMA max_page_count = 1");
  const content = editBackup(({ tables }) => {
    tables.feedback[0].text = "x".repeat(500_000);
  });

  await expect(restoreContent(services, content)).rejects.toThrow(
    "not enough free storage",
  );

  expect(await readStoredData(services)).toEqual(expectedData);
});

test("a duplicate sample, which the dry run skips, leaves the tables and settings unchanged", async () => {
  const content = editBackup(({ tables }) => {
    const samples = JSON.parse(tables.samples[0].rows);
    tables.samples[0].rows = JSON.stringify(samples.with(1, samples[0]));
  });

  await expect(restoreContent(services, content)).rejects.toThrow(
    "appears twice",
  );

  expect(await readStoredData(services)).toEqual(expectedData);
});
