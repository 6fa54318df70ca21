import { listRecordingTrips } from "../../database/tripRepository";
import { UserError } from "../../utils/userError";
import { convertDiskFullError } from "./backupErrors";
import { writeBackupFile } from "./backupWriter";
import { runWithExclusiveAccess } from "./exclusiveAccess";

/** A trip is closed from its checkpoint, which a backup omits, so a restore would lose an unclosed trip. */
const assertTripsClosed = async (database) => {
  if ((await listRecordingTrips(database)).length === 0) return;
  throw new UserError(
    "Your last trip is still being saved. Check that this phone has free storage, then try again in a minute.",
  );
};

/** Writes a backup file, offers it in the share sheet and records `lastBackupAt`. */
export const exportBackup = async (services, { onProgress } = {}) => {
  const { files } = services.platform;
  const { uri, header } = await runWithExclusiveAccess(services, async () => {
    await assertTripsClosed(services.database);
    try {
      return await writeBackupFile(services, { onProgress });
    } catch (error) {
      // A partial file would keep a full disk full.
      await files.deleteTemporaryFiles();
      throw convertDiskFullError(error);
    }
  });
  await files.shareFile(uri, {
    mimeType: "application/json",
    uti: "public.json",
  });
  await services.preferences.update({ lastBackupAt: header.createdAt });
};
