import { runInMemoryTransaction } from "../../database/backup/memoryTransaction";
import { getCar, listCars } from "../../database/carRepository";
import { deleteReminderStatesBetween } from "../../database/serviceReminderRepository";
import { loadBackupTables } from "./backupLoader";
import { readBackupHeader } from "./backupReader";
import { replaceStoredData, resetDerivedData } from "./dataReplacement";
import { runWithExclusiveAccess } from "./exclusiveAccess";

/**
 * Validates `file` (`{ uri, sizeBytes }`) by a dry run into an in-memory
 * database, and returns the backup as `{ file, header, carNicknames }`. Throws
 * a UserError that names the cause when the file cannot be restored.
 */
export const inspectBackup = async ({ platform }, { file, onProgress }) => {
  const { files } = platform;
  const header = await readBackupHeader(files, file);
  return runInMemoryTransaction(platform, async (transaction) => {
    await loadBackupTables(transaction, {
      files,
      file,
      header,
      isDryRun: true,
      onProgress,
    });
    const cars = await listCars(transaction);
    return { file, header, carNicknames: cars.map(({ nickname }) => nickname) };
  });
};

/** Returns the inspected backup that the user picks, or null when the picker is cancelled. */
export const pickBackup = async (services, { onProgress } = {}) => {
  const file = await services.platform.files.pickFile();
  return file && inspectBackup(services, { file, onProgress });
};

/** Atomically replaces the tables and the settings with those of the inspected `backup`. */
export const importBackup = (
  services,
  { backup: { file, header }, onProgress },
) =>
  replaceStoredData(services, async (transaction) => {
    const { files } = services.platform;
    await loadBackupTables(transaction, {
      files,
      file,
      header,
      isDryRun: false,
      onProgress,
    });
    const { settings, createdAt } = header;
    const selectedCar = await getCar(transaction, settings.selectedCarId);
    return {
      ...settings,
      selectedCarId: selectedCar?.id ?? null,
      lastBackupAt: createdAt,
    };
  });

/** Runs importBackup while no trip can start, then brings reminders and screens up to date. */
export const restoreBackup = (services, options) =>
  runWithExclusiveAccess(services, async () => {
    await importBackup(services, options);
    // These were pending in the backup, so they may never have been delivered.
    await deleteReminderStatesBetween(services.database, {
      fromAt: options.backup.header.createdAt,
      toAt: services.platform.clock.getTimeMs(),
    });
    await resetDerivedData(services);
  });
