import {
  JSONParser,
  TokenizerError,
  TokenParserError,
  TokenType,
} from "@streamparser/json";
import { UserError } from "../../utils/userError";
import {
  createDamagedFileError,
  createForeignFileError,
  describeEntry,
} from "./backupErrors";
import {
  HEADER_KEYS,
  MAX_NESTING_DEPTH,
  MAX_VALUE_BYTES,
} from "./backupFormat";

const ENTRY_PATHS = [...HEADER_KEYS.map((key) => `$.${key}`), "$.tables.*.*"];
// The parser's stack holds the root, `tables` and the table of a row.
const TABLE_STACK_INDEX = 2;
const DEPTH_CHANGES = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

/**
 * Returns a parser for one backup file. `write(bytes)` passes each complete
 * header property to `onEntry({ key, value })` and each table element to
 * `onEntry({ tableName, key, value })`, where `key` is its index. It retains
 * only the last. `write` and `end` throw a UserError for input that they refuse.
 */
export const createBackupParser = (onEntry) => {
  const parser = new JSONParser({ paths: ENTRY_PATHS, keepStack: false });
  let depth = 0;
  let lastEntry = null;
  let byteCountSinceEntry = 0;

  const createRefusalError = (reason) =>
    lastEntry
      ? createDamagedFileError(`after ${describeEntry(lastEntry)}, ${reason}`)
      : createForeignFileError(reason);

  parser.onToken = ({ token }) => {
    depth += DEPTH_CHANGES[token] ?? 0;
    if (depth > MAX_NESTING_DEPTH) {
      throw createRefusalError(
        `it is nested more than ${MAX_NESTING_DEPTH} levels deep`,
      );
    }
  };

  parser.onValue = ({ key, value, stack }) => {
    lastEntry = { tableName: stack[TABLE_STACK_INDEX]?.key, key, value };
    byteCountSinceEntry = 0;
    onEntry(lastEntry);
  };

  const convertParseError = (error) => {
    if (error instanceof UserError) return error;
    const isSyntaxError =
      error instanceof TokenizerError || error instanceof TokenParserError;
    // Any other error comes from the parser's TextDecoder.
    return createRefusalError(
      isSyntaxError
        ? "it is not valid JSON in UTF-8"
        : "it has text in an encoding other than UTF-8",
    );
  };

  const write = (bytes) => {
    byteCountSinceEntry += bytes.length;
    try {
      parser.write(bytes);
    } catch (error) {
      throw convertParseError(error);
    }
    if (byteCountSinceEntry > MAX_VALUE_BYTES) {
      throw createRefusalError(
        `it has an item larger than ${MAX_VALUE_BYTES / 1e6} MB`,
      );
    }
  };

  const end = () => {
    if (depth > 0) {
      throw new UserError(
        "This backup is incomplete: the file ends early. Copy or download it again.",
      );
    }
  };

  return { write, end };
};
