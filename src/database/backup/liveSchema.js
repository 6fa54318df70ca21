import { migrateDatabase } from "../migrate";

// Checkpoints and snapshots exist only during a trip or a restore, when no backup
// is made. Triggers rebuild the usage periods as a restore inserts trips.
const OMITTED_TABLE_NAMES = [
  "tripCheckpoints",
  "preferenceSnapshots",
  "usagePeriods",
];

/** Returns the names of the app's tables in creation order. */
const listTableNames = async (database) => {
  const tables = await database.all(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid`,
  );
  return tables.map(({ name }) => name);
};

const listBackupTableNames = async (database) =>
  (await listTableNames(database)).filter(
    (name) => !OMITTED_TABLE_NAMES.includes(name),
  );

/** Returns each table of a backup as `{ name, columns: [{ name, type, isNotNull }] }`. */
export const listBackupTables = async (database) => {
  const tables = [];
  for (const name of await listBackupTableNames(database)) {
    const columns = await database.all(
      `SELECT name, type, "notnull" AS isNotNull
       FROM pragma_table_info(?) ORDER BY cid`,
      [name],
    );
    tables.push({ name, columns });
  }
  return tables;
};

/** Returns the number of rows in each table of a backup, by name. */
export const countTableRows = async (database) => {
  const rowCounts = {};
  for (const name of await listBackupTableNames(database)) {
    const { rowCount } = await database.get(
      `SELECT count(*) AS rowCount FROM ${name}`,
    );
    rowCounts[name] = rowCount;
  }
  return rowCounts;
};

/** Drops every table and creates the empty tables of `schemaVersion`. */
export const recreateTables = (database, schemaVersion) =>
  database.transact(async (transaction) => {
    const tableNames = await listTableNames(transaction);
    // Dropping a parent first would delete its children row by row.
    for (const name of tableNames.reverse()) {
      await transaction.exec(`DROP TABLE ${name}`);
    }
    await transaction.exec("PRAGMA user_version = 0");
    await migrateDatabase(transaction, schemaVersion);
  });

/** Frees the space of the write-ahead log, which grows to the size of the largest transaction. */
export const truncateWriteAheadLog = (database) =>
  database.exec("PRAGMA wal_checkpoint(TRUNCATE)");

/** Removes the content of dropped tables from the free pages and the write-ahead log. */
export const purgeFreePages = async (database) => {
  await database.exec("VACUUM");
  await truncateWriteAheadLog(database);
};
