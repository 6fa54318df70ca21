import { readdirSync } from "node:fs";
import path from "node:path";
import { getJsonColumnSchema } from "../../../src/database/backup/jsonColumns";
import { BACKUP_TEXT } from "../../helpers/backupFixtures";

const DATABASE_DIRECTORY = path.join(__dirname, "../../../src/database");

const listUncoveredColumns = (columns) =>
  columns.filter(
    ([tableName, columnName]) => !getJsonColumnSchema(tableName, columnName),
  );

test("covers the jsonColumns that the repositories declare", () => {
  const columns = readdirSync(DATABASE_DIRECTORY)
    .filter((name) => name.endsWith("Repository.js"))
    .flatMap((name) =>
      Object.values(require(path.join(DATABASE_DIRECTORY, name))),
    )
    .flatMap(({ name, jsonColumns = {} }) =>
      Object.keys(jsonColumns).map((columnName) => [name, columnName]),
    );

  expect(columns).toContainEqual(["cars", "capabilities"]);
  expect(listUncoveredColumns(columns)).toEqual([]);
});

test("covers every column that holds JSON text in the fixture", () => {
  const { samples, ...tables } = JSON.parse(BACKUP_TEXT).tables;
  const columns = Object.entries(tables).flatMap(([tableName, rows]) =>
    rows
      .flatMap(Object.entries)
      .filter(([, value]) => /^[[{]/.test(value))
      .map(([columnName]) => [tableName, columnName]),
  );

  expect(columns).toContainEqual(["weeklyReviews", "causes"]);
  expect(listUncoveredColumns(columns)).toEqual([]);
});
