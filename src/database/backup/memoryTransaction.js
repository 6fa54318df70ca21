import { openMigratedDatabase } from "../connection";

/** Runs `callback(transaction)` on an in-memory database, which it then discards. */
export const runInMemoryTransaction = async (platform, callback) => {
  const database = await openMigratedDatabase(platform, ":memory:");
  try {
    return await database.transact(callback);
  } finally {
    await database.close();
  }
};
