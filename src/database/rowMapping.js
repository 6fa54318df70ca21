/**
 * Converts between entities and rows. Columns have the names of the entity's
 * fields. A `table` is `{ name, jsonColumns, booleanColumns }`, where the
 * optional `jsonColumns` maps each column holding JSON text to its zod schema
 * and the optional `booleanColumns` lists the columns holding 0 or 1.
 */

const encodeValues = ({ jsonColumns = {} }, entity) =>
  Object.entries(entity).map(([column, value = null]) => {
    if (value !== null && column in jsonColumns) return JSON.stringify(value);
    return typeof value === "boolean" ? Number(value) : value;
  });

const decodeRow = ({ jsonColumns = {}, booleanColumns = [] }, row) => {
  const entity = { ...row };
  for (const column of Object.keys(jsonColumns)) {
    if (typeof row[column] === "string")
      entity[column] = JSON.parse(row[column]);
  }
  for (const column of booleanColumns) {
    if (typeof row[column] === "number") entity[column] = row[column] === 1;
  }
  return entity;
};

const buildInsertSql = (table, columns, rowCount = 1) => {
  const rowPlaceholder = `(${columns.map(() => "?").join(", ")})`;
  return `INSERT INTO ${table.name} (${columns.join(", ")})
   VALUES ${Array(rowCount).fill(rowPlaceholder).join(", ")}`;
};

export const insertRow = (database, table, entity) =>
  database.run(
    buildInsertSql(table, Object.keys(entity)),
    encodeValues(table, entity),
  );

/**
 * Inserts each of `entities`, or updates the row with which it shares a unique
 * key, in one statement. All must have the same fields in the same order.
 */
export const upsertRows = async (database, table, entities) => {
  if (entities.length === 0) return;
  const columns = Object.keys(entities[0]);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await database.run(
    `${buildInsertSql(table, columns, entities.length)} ON CONFLICT DO UPDATE SET ${assignments.join(", ")}`,
    entities.flatMap((entity) => encodeValues(table, entity)),
  );
};

export const upsertRow = (database, table, entity) =>
  upsertRows(database, table, [entity]);

export const updateRow = (database, table, id, changes) => {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return database.run(
    `UPDATE ${table.name} SET ${assignments.join(", ")} WHERE id = ?`,
    [...encodeValues(table, changes), id],
  );
};

export const deleteRow = (database, table, id) =>
  database.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);

/** Returns the first entity that `sql` selects, or null. */
export const selectRow = async (database, table, sql, params) => {
  const row = await database.get(sql, params);
  return row ? decodeRow(table, row) : null;
};

export const selectRows = async (database, table, sql, params) => {
  const rows = await database.all(sql, params);
  return rows.map((row) => decodeRow(table, row));
};
