import { createVirtualClock } from "../../../dev/fakes/virtualClock";
import { createAdapterSimulator } from "../../../dev/simulator/adapterSimulator";
import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import { insertTrip } from "../../../src/database/tripRepository";
import { getAppServices } from "../../../src/services/appServices";
import { exportBackup } from "../../../src/services/backup/backupExport";
import { restoreBackup } from "../../../src/services/backup/backupRestore";
import { deleteAllData } from "../../../src/services/backup/dataReplacement";
import { runWithExclusiveAccess } from "../../../src/services/backup/exclusiveAccess";
import { preferenceSchema } from "../../../src/services/preferences/preferenceSchema";
import { MS_PER_DAY } from "../../../src/utils/units";
import {
  BACKUP_TEXT,
  createFixturePlatform,
} from "../../helpers/backupFixtures";
import { buildTrip } from "../../helpers/builders";
import { inspectContent } from "./restoreContent";

const CONNECTION_TIME_MS = 30_000;

let services;
let platform;
let simulator;

beforeEach(async () => {
  const clock = createVirtualClock();
  simulator = createAdapterSimulator({ clock });
  platform = await createFixturePlatform({
    clock,
    adapterLink: simulator.adapterLink,
  });
  services = await getAppServices(platform);
});

const pairAdapter = async () => {
  await services.database.run("UPDATE cars SET vin = ?", [
    GENERATED_VEHICLES.gen3.vin,
  ]);
  await services.preferences.update({
    adapter: { id: simulator.deviceId, name: null },
  });
};

const isRecording = () => services.drive.liveStore.getState().isRecording;

const listReminderIds = async () =>
  (await platform.reminderScheduler.listScheduled()).map(({ id }) => id).sort();

describe("deleteAllData", () => {
  test("resets the settings and forgets the adapter", async () => {
    await services.preferences.update({
      unitSystem: "uk",
      selectedCarId: "car-1",
    });
    await pairAdapter();

    await platform.clock.runUntilSettled(deleteAllData(services));

    expect(services.preferences.get()).toEqual(preferenceSchema.parse({}));
  });

  test("cancels every reminder", async () => {
    expect(await listReminderIds()).not.toEqual([]);

    await deleteAllData(services);

    expect(await listReminderIds()).toEqual([]);
  });

  test("leaves no deleted text in the database file", async () => {
    await services.database.run("UPDATE feedback SET text = ?", [
      "private ".repeat(50_000),
    ]);

    await deleteAllData(services);

    const handle = await platform.openDatabase("feathermile.db");
    expect(Buffer.from(handle.exportBytes()).includes("private")).toBe(false);
  });

  test("deletes an exported backup from the phone", async () => {
    await exportBackup(services);
    const [{ uri }] = platform.files.sharedFiles;

    await deleteAllData(services);

    expect(() => platform.files.readText(uri)).toThrow("No file");
  });
});

test("restoreBackup schedules the reminders of the restored data", async () => {
  const serviceReminderIds = (await listReminderIds()).filter((id) =>
    id.startsWith("service:"),
  );
  await deleteAllData(services);

  await restoreBackup(services, {
    backup: await inspectContent(services, BACKUP_TEXT),
  });

  expect(await listReminderIds()).toContain(serviceReminderIds[0]);
});

test("restoreBackup schedules a reminder that became due after the backup was made", async () => {
  const { id, at } = platform.reminderScheduler.scheduledReminders.at(-1);
  await deleteAllData(services);
  platform.clock.jumpWallTime(at + MS_PER_DAY - platform.clock.getTimeMs());

  await restoreBackup(services, {
    backup: await inspectContent(services, BACKUP_TEXT),
  });

  expect(await listReminderIds()).toContain(id);
});

test("exportBackup refuses while an ended trip is not yet closed", async () => {
  const { database } = services;
  const { id: carId } = await database.get("SELECT id FROM cars");
  await insertTrip(database, buildTrip({ carId, state: "recording" }));

  await expect(exportBackup(services)).rejects.toThrow("still being saved");
});

test("exportBackup on a full disk shares no file and records no backup", async () => {
  const { createFile } = platform.files;
  platform.files.createFile = async (name) => ({
    ...(await createFile(name)),
    writeText: () =>
      Promise.reject(new Error("ENOSPC (No space left on device)")),
  });

  await expect(exportBackup(services)).rejects.toThrow(
    "not enough free storage",
  );

  expect(platform.files.sharedFiles).toEqual([]);
  expect(services.preferences.get().lastBackupAt).toBeNull();
});

describe("exclusive access", () => {
  test("refuses backup, restore and deletion during a trip", async () => {
    await pairAdapter();
    await platform.clock.advance(CONNECTION_TIME_MS);

    for (const runTask of [exportBackup, restoreBackup, deleteAllData]) {
      await expect(runTask(services)).rejects.toThrow(
        "A trip is being recorded",
      );
    }
  });

  test("delays the start of a trip until the task has finished", async () => {
    await pairAdapter();
    const { clock } = platform;

    const wasRecording = await clock.runUntilSettled(
      runWithExclusiveAccess(services, async () => {
        await new Promise((resolve) =>
          clock.startTimeout(resolve, CONNECTION_TIME_MS),
        );
        return isRecording();
      }),
    );
    await clock.advance(CONNECTION_TIME_MS);

    expect([wasRecording, isRecording()]).toEqual([false, true]);
  });

  test("refuses a second task while one runs", async () => {
    const backupPromise = exportBackup(services);

    await expect(deleteAllData(services)).rejects.toThrow("still running");

    await backupPromise;
  });
});
