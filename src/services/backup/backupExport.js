import { convertDiskFullError } from "./backupErrors";
import { writeBackupFile } from "./backupWriter";
import { runWithExclusiveAccess } from "./exclusiveAccess";

/** Writes a backup file, offers it in the share sheet and records `lastBackupAt`. */
export const exportBackup = async (services, { onProgress } = {}) => {
  const { files } = services.platform;
  const { uri, header } = await runWithExclusiveAccess(services, async () => {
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
