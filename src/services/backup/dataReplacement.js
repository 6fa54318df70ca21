import {
  purgeFreePages,
  recreateTables,
  truncateWriteAheadLog,
} from "../../database/backup/liveSchema";
import { SCHEMA_VERSION } from "../../database/migrate";
import {
  deletePreferenceSnapshot,
  getPreferenceSnapshot,
  savePreferenceSnapshot,
} from "../../database/preferenceSnapshotRepository";
import { convertDiskFullError } from "./backupErrors";
import { pickDevicePreferences } from "./backupFormat";
import { runWithExclusiveAccess } from "./exclusiveAccess";

/** Reverts the preferences of a replaceStoredData call that failed or was killed before its commit. */
export const rollBackPreferences = async ({ database, preferences }) => {
  const values = await getPreferenceSnapshot(database);
  if (values === null) return;
  await preferences.replace(values);
  await deletePreferenceSnapshot(database);
};

/**
 * Replaces the tables and the preferences together, or neither.
 * `replaceTables(transaction)` recreates every table and resolves to the new
 * preferences. Key-value storage cannot join the transaction, so the earlier
 * preferences are first saved in a table, which the commit leaves empty.
 */
export const replaceStoredData = async (services, replaceTables) => {
  const { database, preferences } = services;
  try {
    await savePreferenceSnapshot(database, preferences.get());
    await database.transact(async (transaction) => {
      const newValues = await replaceTables(transaction);
      await preferences.replace({
        ...pickDevicePreferences(preferences.get()),
        ...newValues,
      });
    });
  } catch (error) {
    throw convertDiskFullError(error);
  } finally {
    // Truncating frees space for the rollback, which the next launch retries.
    await truncateWriteAheadLog(database).catch(() => {});
    await rollBackPreferences(services).catch(() => {});
  }
};

/** Cancels the reminders of the replaced data, schedules those of the new data and refreshes every screen. */
export const resetDerivedData = async ({ platform, refreshDerivedData }) => {
  const { reminderScheduler } = platform;
  try {
    for (const { id } of await reminderScheduler.listScheduled()) {
      await reminderScheduler.cancel(id);
    }
  } finally {
    await refreshDerivedData();
  }
};

/** Erases every record, the settings, the saved adapter, its log and the temporary files. */
export const deleteAllData = (services) =>
  runWithExclusiveAccess(services, async () => {
    // First, so that a full disk regains space for the transaction.
    await services.platform.files.deleteTemporaryFiles();
    await replaceStoredData(services, async (transaction) => {
      await recreateTables(transaction, SCHEMA_VERSION);
      return { adapter: null };
    });
    services.adapterLog.clear();
    await resetDerivedData(services);
    await purgeFreePages(services.database);
  });
