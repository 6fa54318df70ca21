import {
  BACKUP_TEXT,
  createFixturePlatform,
  readAllTables,
} from "../../helpers/backupFixtures";
import {
  createTestDatabase,
  createTestServices,
} from "../../helpers/testDatabase";
import { restoreContent } from "./restoreContent";

const openFixtureDatabase = async () =>
  (await createTestServices(await createFixturePlatform())).database;

const listColumns = (database) =>
  database.all(
    `SELECT tbl_name, columns.name, columns.type
     FROM sqlite_schema, pragma_table_info(tbl_name) AS columns
     WHERE sqlite_schema.type = 'table' ORDER BY 1, 2`,
  );

test("the version 1 database migrates to the columns of a new install", async () => {
  expect(await listColumns(await openFixtureDatabase())).toEqual(
    await listColumns(await createTestDatabase()),
  );
});

test("the version 1 database has rows in every table but preferenceSnapshots", async () => {
  const tables = await readAllTables(await openFixtureDatabase());

  expect(
    Object.keys(tables).filter((name) => tables[name].length === 0),
  ).toEqual(["preferenceSnapshots"]);
});

test("the version 1 backup restores every table of that database but tripCheckpoints", async () => {
  const services = await createTestServices();

  await restoreContent(services, BACKUP_TEXT);

  expect(await readAllTables(services.database)).toEqual({
    ...(await readAllTables(await openFixtureDatabase())),
    tripCheckpoints: [],
  });
});
