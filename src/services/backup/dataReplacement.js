import {
  purgeFreePages,
  recreateTables,
  truncateWriteAheadLog,
} from "../../database/backup/liveSchema";
import { SCHEMA_VERSION } from "../../database/migrate";
import { convertDiskFullError } from "./backupErrors";
import { pickDevicePreferences } from "./backupFormat";
import { runWithExclusiveAccess } from "./exclusiveAccess";

/**
 * Replaces the tables and the preferences together, or neither.
 * `replaceTables(transaction)` resolves to the new preferences. Key-value
 * storage cannot join a transaction, so they are written just before the
 * commit and reverted when it fails.
 */
export const replaceStoredData = async (
  { database, preferences },
  replaceTables,
) => {
  let valuesToRevert = null;
  try {
    await database.transact(async (transaction) => {
      const newValues = await replaceTables(transaction);
      const currentValues = preferences.get();
      await preferences.replace({
        ...pickDevicePreferences(currentValues),
        ...newValues,
      });
      valuesToRevert = currentValues;
    });
    valuesToRevert = null;
  } catch (error) {
    throw convertDiskFullError(error);
  } finally {
    // This frees space for the revert. Its own failure changes no data.
    await truncateWriteAheadLog(database).catch(() => {});
    if (valuesToRevert) await preferences.replace(valuesToRevert);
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
