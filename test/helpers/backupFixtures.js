import { readFileSync } from "node:fs";
import path from "node:path";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { openSqlJsDatabase } from "../../dev/fakes/sqlJsDatabase";

const readFixture = (name) =>
  readFileSync(path.join(__dirname, "../fixtures", name));

/** The backup of version1.db, in which every table has rows. */
export const BACKUP_TEXT = readFixture("version1-backup.json").toString();

/** Returns a fake platform whose database is a copy of version1.db. */
export const createFixturePlatform = async (overrides) => {
  const handle = await openSqlJsDatabase(
    new Uint8Array(readFixture("version1.db")),
  );
  return createFakePlatform({
    openDatabase: async (name) =>
      name === ":memory:" ? openSqlJsDatabase() : handle,
    ...overrides,
  });
};

/** Returns BACKUP_TEXT after `mutateDocument` has changed the parsed document. */
export const editBackup = (mutateDocument) => {
  const document = JSON.parse(BACKUP_TEXT);
  mutateDocument(document);
  return JSON.stringify(document);
};

/** Returns every row by table name, without using the backup's own queries. */
export const readAllTables = async (database) => {
  const tables = {};
  const names = await database.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of names) {
    tables[name] = await database.all(`SELECT * FROM ${name}`);
  }
  return tables;
};

export const readStoredData = async ({ database, platform }) => ({
  tables: await readAllTables(database),
  preferences: JSON.parse(
    await platform.keyValueStorage.getItem("preferences"),
  ),
});
