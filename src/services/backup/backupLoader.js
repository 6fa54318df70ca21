import {
  listBackupTables,
  recreateTables,
} from "../../database/backup/liveSchema";
import {
  listBlockColumnNames,
  SAMPLE_TABLE_NAME,
} from "../../database/backup/sampleBlocks";
import {
  deferForeignKeys,
  findForeignKeyViolation,
} from "../../database/backup/tableRows";
import { migrateDatabase } from "../../database/migrate";
import { formatCount, formatNumber } from "../../utils/numberFormat";
import { createDamagedFileError, quoteName } from "./backupErrors";
import { readBackupChunks } from "./backupReader";
import { createTableLoader } from "./tableLoader";

const validateHeaderAgainstTables = ({ sampleColumns, rowCounts }, tables) => {
  const sampleTable = tables.find(({ name }) => name === SAMPLE_TABLE_NAME);
  if (sampleColumns.join() !== listBlockColumnNames(sampleTable).join()) {
    throw createDamagedFileError("“sampleColumns” does not match its version");
  }
  const missingTable = tables.find(({ name }) => !(name in rowCounts));
  if (missingTable) {
    throw createDamagedFileError(`${quoteName(missingTable.name)} is missing`);
  }
};

const loadChunkEntries = async (loaders, entries) => {
  const tableEntries = entries.filter((entry) => entry.tableName !== undefined);
  for (const name of new Set(tableEntries.map((entry) => entry.tableName))) {
    if (!loaders.has(name)) {
      throw createDamagedFileError(`it has an unknown list ${quoteName(name)}`);
    }
    await loaders
      .get(name)
      .loadEntries(tableEntries.filter((entry) => entry.tableName === name));
  }
};

const validateRowCounts = (loaders, expectedRowCounts) => {
  for (const [name, loader] of loaders) {
    const rowCount = loader.getRowCount();
    if (rowCount !== expectedRowCounts[name]) {
      throw createDamagedFileError(
        `${quoteName(name)} has ${formatCount(rowCount, "record")} instead of ${formatNumber(expectedRowCounts[name])}`,
      );
    }
  }
};

const validateReferences = async (transaction) => {
  const violation = await findForeignKeyViolation(transaction);
  if (violation) {
    throw createDamagedFileError(
      `a record in ${quoteName(violation.table)} refers to one that is missing from ${quoteName(violation.parent)}`,
    );
  }
};

/**
 * Replaces the tables of `transaction` with those of the backup `file`, or
 * throws a UserError. Rows enter the schema that wrote them, and the app's own
 * migrations then upgrade them to the current one.
 */
export const loadBackupTables = async (
  transaction,
  { files, file, header, isDryRun, onProgress },
) => {
  await recreateTables(transaction, header.schemaVersion);
  await deferForeignKeys(transaction);
  const tables = await listBackupTables(transaction);
  validateHeaderAgainstTables(header, tables);

  const loaders = new Map(
    tables.map((table) => [
      table.name,
      createTableLoader(transaction, table, { isDryRun }),
    ]),
  );
  for await (const { entries, progress } of readBackupChunks(files, file)) {
    await loadChunkEntries(loaders, entries);
    onProgress?.(progress);
  }

  validateRowCounts(loaders, header.rowCounts);
  await validateReferences(transaction);
  await migrateDatabase(transaction);
};
