import { openSqlJsDatabase } from "../../../dev/fakes/sqlJsDatabase";

test.each([
  ["anonymous", "SELECT typeof(?) AS first, typeof(?) AS second"],
  ["numbered", "SELECT typeof(?2) AS second, typeof(?1) AS first"],
])("binds whole numbers as REAL in %s parameters", async (_, sql) => {
  const database = await openSqlJsDatabase();

  expect(await database.getFirstAsync(sql, ["7", 7])).toEqual({
    first: "text",
    second: "real",
  });
});
