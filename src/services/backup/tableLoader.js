import {
  countBlockSamples,
  insertBlockSamples,
  SAMPLE_TABLE_NAME,
} from "../../database/backup/sampleBlocks";
import { insertTableRows } from "../../database/backup/tableRows";
import {
  createDamagedFileError,
  describeEntry,
  quoteName,
} from "./backupErrors";
import { buildRowSchema } from "./rowSchema";

const CONSTRAINT_MESSAGE_PATTERN = /(?:constraint failed|cannot store)(.*)/s;

/** Returns a UserError that names the column when `error` is a constraint violation, else `error`. */
const convertInsertError = (table, error) => {
  const match = CONSTRAINT_MESSAGE_PATTERN.exec(error.message);
  if (!match) return error;
  const columnName = match[1]
    .split(/\W+/)
    .find((word) => table.columns.some(({ name }) => name === word));
  const problem = error.message.includes("UNIQUE")
    ? "appears twice"
    : `has an invalid ${columnName ? quoteName(columnName) : "value"}`;
  return createDamagedFileError(
    `a record in ${quoteName(table.name)} ${problem}`,
  );
};

const createEntryError = (entry, problem) =>
  createDamagedFileError(`${describeEntry(entry)} ${problem}`);

const describeIssue = ({ path, keys }) => {
  if (keys) return `has an unknown field ${quoteName(keys[0])}`;
  return path.length > 0
    ? `has a missing or invalid ${quoteName(path[0])}`
    : "is invalid";
};

/**
 * Returns `{ loadEntries(entries), getRowCount() }`, which validates backup
 * entries and inserts them into `table`. With `isDryRun`, only the first sample
 * of each block is inserted, which suffices to verify its reference to a trip.
 */
export const createTableLoader = (transaction, table, { isDryRun }) => {
  const rowSchema = buildRowSchema(table);
  let rowCount = 0;

  const parseEntry = (entry) => {
    const { data: row, error } = rowSchema.safeParse(entry.value);
    if (error) throw createEntryError(entry, describeIssue(error.issues[0]));
    return row;
  };

  const loadRows = async (entries) => {
    await insertTableRows(transaction, table, entries.map(parseEntry));
    rowCount += entries.length;
  };

  const loadSampleBlocks = async (entries) => {
    for (const entry of entries) {
      const block = parseEntry(entry);
      const sampleCount = await countBlockSamples(transaction, table, block);
      if (sampleCount === null) {
        throw createEntryError(entry, "has invalid readings");
      }
      await insertBlockSamples(
        transaction,
        table,
        block,
        isDryRun ? 1 : sampleCount,
      );
      rowCount += sampleCount;
    }
  };

  const loadEntries = async (entries) => {
    try {
      if (table.name === SAMPLE_TABLE_NAME) await loadSampleBlocks(entries);
      else await loadRows(entries);
    } catch (error) {
      throw convertInsertError(table, error);
    }
  };

  return { loadEntries, getRowCount: () => rowCount };
};
