import initSqlJs from "sql.js";

/** Converts `value` as expo-sqlite does, and rejects what it cannot bind. */
const convertBindValue = (value = null) => {
  if (typeof value === "boolean") return Number(value);
  if (value && typeof value === "object" && !ArrayBuffer.isView(value)) {
    throw new TypeError(`Cannot bind the object ${JSON.stringify(value)}`);
  }
  return value;
};

const convertBindParams = (params) =>
  Array.isArray(params)
    ? params.map(convertBindValue)
    : Object.fromEntries(
        Object.entries(params).map(([name, value]) => [
          name,
          convertBindValue(value),
        ]),
      );

/**
 * iOS binds every number as REAL, while Android and sql.js bind a whole number
 * as INTEGER. The unary plus removes the affinity of the CAST, since a
 * parameter has none.
 */
const castNumberParams = (sql, params) => {
  let nextIndex = 0;
  return sql.replace(/\?(\d*)/g, (placeholder, position) => {
    const index = position ? Number(position) - 1 : nextIndex++;
    return typeof params[index] === "number"
      ? `+CAST(${placeholder} AS REAL)`
      : placeholder;
  });
};

/**
 * Returns an in-memory SQLite database with the async methods of an
 * expo-sqlite handle, loaded from the database file in `bytes` when given.
 */
export const openSqlJsDatabase = async (bytes) => {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  let closedBytes = null;

  const assertOpen = () => {
    if (closedBytes) throw new Error("Access to closed resource");
  };

  const queryRows = (sql, params = [], maxRowCount = Infinity) => {
    assertOpen();
    const statement = database.prepare(castNumberParams(sql, params));
    try {
      statement.bind(convertBindParams(params));
      const rows = [];
      while (rows.length < maxRowCount && statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  };

  return {
    execAsync: async (sql) => {
      assertOpen();
      database.exec(sql);
    },
    runAsync: async (sql, params) => {
      queryRows(sql, params, 1);
      return queryRows(
        "SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes",
      )[0];
    },
    getFirstAsync: async (sql, params) => queryRows(sql, params, 1)[0] ?? null,
    getAllAsync: async (sql, params) => queryRows(sql, params),
    closeAsync: async () => {
      assertOpen();
      closedBytes = database.export();
      database.close();
    },
    /**
     * Returns the database file with its committed content. sql.js reopens
     * the connection for this, which resets its pragmas.
     */
    exportBytes: () => closedBytes ?? database.export(),
    isClosed: () => closedBytes !== null,
  };
};

/** Returns an `openDatabase(name)` whose named databases keep their content between calls. */
export const createSqlJsOpener = () => {
  const handlePromisesByName = new Map();

  const reopenDatabase = async (previousHandlePromise) => {
    const handle = await previousHandlePromise;
    return handle && !handle.isClosed()
      ? handle
      : openSqlJsDatabase(handle?.exportBytes());
  };

  return (name) => {
    if (name === ":memory:") return openSqlJsDatabase();
    const handlePromise = reopenDatabase(handlePromisesByName.get(name));
    handlePromisesByName.set(name, handlePromise);
    return handlePromise;
  };
};
