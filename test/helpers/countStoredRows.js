/** Resolves to the number of rows in all tables of `database`. */
export const countStoredRows = async (database) => {
  const tables = await database.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const countQueries = tables.map(
    ({ name }) => `(SELECT count(*) FROM ${name})`,
  );
  const { rowCount } = await database.get(
    `SELECT ${countQueries.join(" + ")} AS rowCount`,
  );
  return rowCount;
};
