import { z } from "zod";
import { getJsonColumnSchema } from "../../database/backup/jsonColumns";
import { SAMPLE_TABLE_NAME } from "../../database/backup/sampleBlocks";
import { calendarDateSchema, instantSchema } from "./backupFormat";

const MAX_UTC_OFFSET_MIN = 24 * 60;
// A sample block holds only arrays of integers and nulls.
const NON_SAMPLE_CHARACTER_PATTERN = /[^\d,[\]nul-]/;

const SCHEMAS_BY_TYPE = {
  TEXT: z.string(),
  INTEGER: z.int(),
  REAL: z.number(),
};

const sampleBlockSchema = z.strictObject({
  tripKey: z.int(),
  rows: z.string().refine((text) => !NON_SAMPLE_CHARACTER_PATTERN.test(text)),
});

const buildJsonTextSchema = (valueSchema) =>
  z.string().refine((text) => {
    try {
      return valueSchema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  });

/** Times and dates are recognized by name, since formatting an invalid Date throws. */
const buildColumnSchema = (tableName, { name, type }) => {
  const jsonSchema = getJsonColumnSchema(tableName, name);
  if (jsonSchema) return buildJsonTextSchema(jsonSchema);
  if (/^at$|At$/.test(name)) return instantSchema;
  if (/^date$|Date$|^weekStart$/.test(name)) return calendarDateSchema;
  if (name === "utcOffsetMin") {
    return z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN);
  }
  return SCHEMAS_BY_TYPE[type];
};

/**
 * Returns the zod schema for an element of `table` in a backup file. The
 * table's own constraints validate the rest when the row is inserted.
 */
export const buildRowSchema = (table) => {
  if (table.name === SAMPLE_TABLE_NAME) return sampleBlockSchema;
  const columnEntries = table.columns.map((column) => {
    const schema = buildColumnSchema(table.name, column);
    return [column.name, column.isNotNull ? schema : schema.nullable()];
  });
  return z.strictObject(Object.fromEntries(columnEntries));
};
