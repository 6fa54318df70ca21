import { UserError } from "../../utils/userError";

const MAX_QUOTED_NAME_LENGTH = 40;

/** Quotes a table or field name from a backup file, shortened to fit a message. */
export const quoteName = (name) =>
  `“${String(name).slice(0, MAX_QUOTED_NAME_LENGTH)}”`;

export const createForeignFileError = (reason) =>
  new UserError(
    `This file is not a Feathermile backup: ${reason}. Choose the file that Back up created.`,
  );

export const createDamagedFileError = (reason) =>
  new UserError(`This backup is damaged: ${reason}. Try another copy.`);
