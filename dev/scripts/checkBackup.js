import { countTableRows } from "../../src/database/backup/liveSchema";
import { openAppDatabase } from "../../src/database/connection";
import {
  importBackup,
  inspectBackup,
} from "../../src/services/backup/backupRestore";
import { openPreferences } from "../../src/services/preferences/preferences";
import { createFakePlatform } from "../fakes/fakePlatform";
import { describeDiskFile, openDiskFile } from "./diskFiles";

/** Restores the backup at `filePath` into a temporary database and returns its row counts. */
const checkBackup = async (filePath) => {
  if (!filePath)
    throw new Error("Usage: npm run --silent check-backup -- FILE");
  const platform = createFakePlatform({ files: { openFile: openDiskFile } });
  const services = {
    platform,
    database: await openAppDatabase(platform),
    preferences: await openPreferences(platform.keyValueStorage),
  };
  const file = await describeDiskFile(filePath);
  await importBackup(services, {
    backup: await inspectBackup(services, { file }),
  });
  return countTableRows(services.database);
};

checkBackup(process.argv[2]).then(
  (rowCounts) => console.log(JSON.stringify(rowCounts, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
