import { SCHEMA_VERSION } from "../../database/migrate";
import { UserError } from "../../utils/userError";
import {
  createDamagedFileError,
  createForeignFileError,
  quoteName,
} from "./backupErrors";
import {
  BACKUP_FORMAT,
  HEADER_KEYS,
  headerSchema,
  MAX_FILE_BYTES,
} from "./backupFormat";
import { createBackupParser } from "./backupParser";

// Parsing a chunk blocks the JavaScript thread, and with it the progress bar.
const CHUNK_BYTES = 128 * 1024;

const validateFileSize = ({ sizeBytes }) => {
  if (sizeBytes === 0) throw createForeignFileError("it is empty");
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new UserError(
      `This file is larger than the ${MAX_FILE_BYTES / 1e9} GB that Feathermile can restore.`,
    );
  }
};

/**
 * Reads `file` (`{ uri, sizeBytes }`) chunk by chunk, and yields the
 * `{ entries, progress }` of each. createBackupParser describes the entries.
 */
export async function* readBackupChunks(files, file) {
  validateFileSize(file);
  const entries = [];
  const parser = createBackupParser((entry) => entries.push(entry));
  const handle = await files.openFile(file.uri);
  try {
    let byteCount = 0;
    while (true) {
      const bytes = await handle.readBytes(CHUNK_BYTES);
      if (bytes.length === 0) break;
      byteCount += bytes.length;
      parser.write(bytes);
      yield {
        entries: entries.splice(0),
        progress: byteCount / file.sizeBytes,
      };
    }
    parser.end();
  } finally {
    await handle.close();
  }
}

const isNewerVersion = ({ format, schemaVersion }) =>
  format === BACKUP_FORMAT &&
  Number.isInteger(schemaVersion) &&
  schemaVersion > SCHEMA_VERSION;

const parseHeader = (properties) => {
  if (properties.format !== BACKUP_FORMAT) {
    throw createForeignFileError("it holds another kind of data");
  }
  const { data: header, error } = headerSchema.safeParse(properties);
  if (error) {
    const propertyName = quoteName(error.issues[0].path.join("."));
    throw createDamagedFileError(`${propertyName} is missing or invalid`);
  }
  return header;
};

/** Returns the validated header of `file`, reading only as far as its last property. */
export const readBackupHeader = async (files, file) => {
  const properties = {};
  for await (const { entries } of readBackupChunks(files, file)) {
    for (const { tableName, key, value } of entries) {
      if (tableName === undefined) properties[key] = value;
    }
    if (isNewerVersion(properties)) {
      throw new UserError(
        "This backup was made by a newer version of Feathermile. Update the app, then restore it.",
      );
    }
    if (HEADER_KEYS.every((key) => key in properties)) break;
  }
  return parseHeader(properties);
};
