import { UserError } from "../../utils/userError";

const MAX_QUOTED_NAME_LENGTH = 40;
// SQLite's message, then those of the Android and iOS file systems.
const DISK_FULL_PATTERN =
  /disk is full|no space left|out of space|enough space/i;

/** Quotes a table or field name from a backup file, shortened to fit a message. */
export const quoteName = (name) =>
  `“${String(name).slice(0, MAX_QUOTED_NAME_LENGTH)}”`;

/** Returns the position of the backup parser's `entry`, such as record 3 in “trips”. */
export const describeEntry = ({ tableName, key }) => {
  if (tableName === undefined) return quoteName(key);
  const record = Number.isInteger(key) ? `record ${key + 1}` : "a record";
  return `${record} in ${quoteName(tableName)}`;
};

export const createForeignFileError = (reason) =>
  new UserError(
    `This file is not a Feathermile backup: ${reason}. Choose the file that Back up created.`,
  );

export const createDamagedFileError = (reason) =>
  new UserError(`This backup is damaged: ${reason}. Try another copy.`);

/** Returns a UserError when `error` reports a full disk, else `error`. */
export const convertDiskFullError = (error) =>
  DISK_FULL_PATTERN.test(error.message)
    ? new UserError(
        "There is not enough free storage on this phone. Your data has not changed. Free some space, then try again.",
      )
    : error;
