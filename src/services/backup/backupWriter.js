import { sum } from "simple-statistics";
import {
  countTableRows,
  listBackupTables,
} from "../../database/backup/liveSchema";
import {
  listBlockColumnNames,
  readSampleBlocks,
  SAMPLE_TABLE_NAME,
} from "../../database/backup/sampleBlocks";
import { readRowPages } from "../../database/backup/tableRows";
import { SCHEMA_VERSION } from "../../database/migrate";
import { getTodayDate } from "../../utils/calendarDates";
import { BACKUP_FORMAT, settingsSchema } from "./backupFormat";

const buildHeader = async (transaction, { platform, preferences }, tables) => ({
  format: BACKUP_FORMAT,
  schemaVersion: SCHEMA_VERSION,
  appVersion: platform.appVersion,
  createdAt: platform.clock.getTimeMs(),
  settings: settingsSchema.parse(preferences.get()),
  rowCounts: await countTableRows(transaction),
  sampleColumns: listBlockColumnNames(
    tables.find(({ name }) => name === SAMPLE_TABLE_NAME),
  ),
});

/** Yields the array elements of `table`, page by page, with the number of rows in each page. */
async function* readElementPages(transaction, table) {
  if (table.name === SAMPLE_TABLE_NAME) {
    const blocks = readSampleBlocks(transaction, table);
    for await (const { block, sampleCount } of blocks) {
      yield { elements: [block], rowCount: sampleCount };
    }
  } else {
    for await (const rows of readRowPages(transaction, table)) {
      yield { elements: rows, rowCount: rows.length };
    }
  }
}

const writeTable = async (transaction, file, table, onRowsWritten) => {
  await file.writeText(`\n"${table.name}":[`);
  let separator = "";
  for await (const page of readElementPages(transaction, table)) {
    const lines = page.elements.map(
      (element) => `\n${JSON.stringify(element)}`,
    );
    await file.writeText(separator + lines.join(","));
    separator = ",";
    onRowsWritten(page.rowCount);
  }
  await file.writeText("]");
};

const writeDocument = async (
  transaction,
  file,
  { header, tables, onProgress },
) => {
  const totalRowCount = sum(Object.values(header.rowCounts));
  let writtenRowCount = 0;
  const addWrittenRows = (rowCount) => {
    writtenRowCount += rowCount;
    onProgress?.(writtenRowCount / totalRowCount);
  };

  const headerLines = Object.entries(header).map(
    ([key, value]) => `"${key}":${JSON.stringify(value)},\n`,
  );
  await file.writeText(`{\n${headerLines.join("")}"tables":{`);
  for (const [tableIndex, table] of tables.entries()) {
    if (tableIndex > 0) await file.writeText(",");
    await writeTable(transaction, file, table, addWrittenRows);
  }
  await file.writeText("\n}}\n");
};

/**
 * Writes the settings and one consistent snapshot of every table to a
 * temporary file, a page at a time. Returns `{ uri, header }`. The optional
 * `onProgress` receives the written share, from 0 to 1.
 */
export const writeBackupFile = async (services, { onProgress } = {}) => {
  const { database, platform } = services;
  const file = await platform.files.createFile(
    `${BACKUP_FORMAT}-${getTodayDate(platform.clock)}.json`,
  );
  try {
    return await database.transact(async (transaction) => {
      const tables = await listBackupTables(transaction);
      const header = await buildHeader(transaction, services, tables);
      await writeDocument(transaction, file, { header, tables, onProgress });
      return { uri: file.uri, header };
    });
  } finally {
    await file.close();
  }
};
