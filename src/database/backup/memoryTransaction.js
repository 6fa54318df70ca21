import { openAppDatabase } from "../connection";

/** Runs `callback(transaction)` on an in-memory database, which it then discards. */
export const runInMemoryTransaction = async (platform, callback) => {
  const database = await openAppDatabase({
    ...platform,
    openDatabase: () => platform.openDatabase(":memory:"),
  });
  try {
    return await database.transact(callback);
  } finally {
    await database.close();
  }
};
