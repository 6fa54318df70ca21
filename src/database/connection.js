import { createSerialQueue } from "../utils/serialQueue";
import { migrateDatabase, SCHEMA_VERSION } from "./migrate";

const DATABASE_NAME = "feathermile.db";
const SCHEMA_VERSION_KEY = "schemaVersion";
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
`;

/** Returns an executor that runs on `handle` at once. Its `transact` joins the open transaction. */
const createDirectExecutor = (handle) => {
  const executor = {
    exec: (sql) => handle.execAsync(sql),
    run: (sql, params = []) => handle.runAsync(sql, params),
    get: (sql, params = []) => handle.getFirstAsync(sql, params),
    all: (sql, params = []) => handle.getAllAsync(sql, params),
    transact: (callback) => callback(executor),
  };
  return executor;
};

const runTransaction = async (executor, callback) => {
  await executor.exec("BEGIN");
  try {
    const result = await callback(executor);
    await executor.exec("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already;
    // the resulting ROLLBACK error must not hide the original one.
    await executor.exec("ROLLBACK").catch(() => {});
    throw error;
  }
};

/**
 * Wraps the expo-sqlite `handle` so that all statements pass through one queue
 * and none joins another caller's transaction. The callback of `transact` must
 * use the executor it receives: the outer one waits for the transaction.
 */
const createQueuedExecutor = (handle) => {
  const executor = createDirectExecutor(handle);
  const enqueue = createSerialQueue();
  return {
    exec: (sql) => enqueue(() => executor.exec(sql)),
    run: (sql, params) => enqueue(() => executor.run(sql, params)),
    get: (sql, params) => enqueue(() => executor.get(sql, params)),
    all: (sql, params) => enqueue(() => executor.all(sql, params)),
    transact: (callback) => enqueue(() => runTransaction(executor, callback)),
    close: () => enqueue(() => handle.closeAsync()),
  };
};

/** Opens the database `name` through `platform` and migrates it to SCHEMA_VERSION. */
export const openMigratedDatabase = async (platform, name) => {
  const database = createQueuedExecutor(await platform.openDatabase(name));
  await database.exec(CONNECTION_PRAGMAS);
  await migrateDatabase(database);
  return database;
};

/** Opens the app's database and copies its schema version to key-value storage. */
export const openAppDatabase = async (platform) => {
  const database = await openMigratedDatabase(platform, DATABASE_NAME);
  await platform.keyValueStorage.setItem(
    SCHEMA_VERSION_KEY,
    String(SCHEMA_VERSION),
  );
  return database;
};
