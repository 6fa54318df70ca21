// Bulk access to stored rows. `table` is an element of listBackupTables().

// 100 route geometries take about 1 MB, and 100 trips about 5,000 of the
// 32,766 parameters that a statement may have.
const ROWS_PER_PAGE = 100;

/** Yields every row of `table` in arrays of at most ROWS_PER_PAGE. */
export async function* readRowPages(database, table) {
  let lastRowid = Number.MIN_SAFE_INTEGER;
  while (true) {
    const rows = await database.all(
      `SELECT rowid AS rowid, * FROM ${table.name}
       WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRowid, ROWS_PER_PAGE],
    );
    if (rows.length === 0) return;
    lastRowid = rows.at(-1).rowid;
    yield rows.map(({ rowid, ...row }) => row);
  }
}

export const insertTableRows = async (database, table, rows) => {
  const columnNames = table.columns.map(({ name }) => name);
  const rowPlaceholder = `(${columnNames.map(() => "?").join(", ")})`;
  for (let index = 0; index < rows.length; index += ROWS_PER_PAGE) {
    const page = rows.slice(index, index + ROWS_PER_PAGE);
    await database.run(
      `INSERT INTO ${table.name} VALUES ${page.map(() => rowPlaceholder).join(", ")}`,
      page.flatMap((row) => columnNames.map((name) => row[name])),
    );
  }
};

/** Lets `transaction` insert a row before the row that it references. */
export const deferForeignKeys = (transaction) =>
  transaction.exec("PRAGMA defer_foreign_keys = ON");

/** Returns `{ table, parent }` for one row that references a missing row, or null. */
export const findForeignKeyViolation = (database) =>
  database.get("SELECT * FROM pragma_foreign_key_check LIMIT 1");
