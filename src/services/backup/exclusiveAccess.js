import { UserError } from "../../utils/userError";

export const TRIP_IN_PROGRESS_MESSAGE =
  "A trip is being recorded. You can back up, restore or delete your data once it has ended.";

const lockedDatabases = new WeakSet();

/**
 * Runs `task` with the adapter disconnected, so that no trip can start.
 * Throws a UserError during a trip or another such task.
 */
export const runWithExclusiveAccess = async ({ database, drive }, task) => {
  if (drive.liveStore.getState().isRecording) {
    throw new UserError(TRIP_IN_PROGRESS_MESSAGE);
  }
  if (lockedDatabases.has(database)) {
    throw new UserError(
      "Another backup or restore is still running. Try again when it has finished.",
    );
  }
  lockedDatabases.add(database);
  try {
    await drive.disconnect();
    return await task();
  } finally {
    lockedDatabases.delete(database);
    drive.connect();
  }
};
