const HANDLE_METHODS = [
  "execAsync",
  "runAsync",
  "getFirstAsync",
  "getAllAsync",
];
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/i;

/**
 * Returns an `openDatabase` for one app process. A write, or its COMMIT, fails
 * whenever `shouldFailWrite(sql)`. No call completes unless `isAlive()`.
 */
export const createFaultyOpener =
  (openDatabase, { shouldFailWrite, isAlive }) =>
  async (name) => {
    const handle = await openDatabase(name);
    // Discards a transaction that a killed process left open, as SQLite does.
    await handle.execAsync("ROLLBACK").catch(() => {});
    let hasUncommittedWrite = false;

    const wrapMethod = (method) => async (sql, params) => {
      if (!isAlive()) return new Promise(() => {});
      const isWrite =
        sql === "COMMIT" ? hasUncommittedWrite : WRITE_STATEMENT.test(sql);
      hasUncommittedWrite = sql !== "BEGIN" && (hasUncommittedWrite || isWrite);
      if (isWrite && shouldFailWrite(sql)) {
        throw new Error("database or disk is full");
      }
      return handle[method](sql, params);
    };
    return Object.fromEntries(
      HANDLE_METHODS.map((method) => [method, wrapMethod(method)]),
    );
  };
