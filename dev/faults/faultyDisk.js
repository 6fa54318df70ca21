const HANDLE_METHODS = [
  "execAsync",
  "runAsync",
  "getFirstAsync",
  "getAllAsync",
];
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/i;
const TRANSACTION_STATEMENTS = ["BEGIN", "COMMIT", "ROLLBACK"];

/**
 * Returns an `openDatabase` for one app process. A write, or its COMMIT, fails
 * whenever `shouldFailWrite(sql, firstWriteSql)`, where `firstWriteSql` is the
 * first write of its transaction. No call completes unless `isAlive()`.
 */
export const createFaultyOpener =
  (openDatabase, { shouldFailWrite, isAlive }) =>
  async (name) => {
    const handle = await openDatabase(name);
    // Discards a transaction that a killed process left open, as SQLite does.
    await handle.execAsync("ROLLBACK").catch(() => {});
    let firstWriteSql = null;
    let isInTransaction = false;

    const wrapMethod = (method) => async (sql, params) => {
      if (!isAlive()) return new Promise(() => {});
      if (!isInTransaction) firstWriteSql = null;
      if (TRANSACTION_STATEMENTS.includes(sql))
        isInTransaction = sql === "BEGIN";
      const isWrite =
        sql === "COMMIT" ? firstWriteSql !== null : WRITE_STATEMENT.test(sql);
      if (isWrite) firstWriteSql ??= sql;
      if (isWrite && shouldFailWrite(sql, firstWriteSql)) {
        throw new Error("database or disk is full");
      }
      return handle[method](sql, params);
    };
    return Object.fromEntries(
      HANDLE_METHODS.map((method) => [method, wrapMethod(method)]),
    );
  };
