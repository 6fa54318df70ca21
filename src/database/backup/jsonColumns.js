import { BATTERY_READING_TABLE } from "../batteryReadingRepository";
import { CAR_TABLE } from "../carRepository";
import { DIAGNOSTIC_SNAPSHOT_TABLE } from "../diagnosticSnapshotRepository";
import { TRIP_GEOMETRY_TABLE } from "../tripGeometryRepository";
import { WEEKLY_REVIEW_TABLE } from "../weeklyReviewRepository";

// jsonColumns.test.js fails when a table with `jsonColumns` is missing here.
const JSON_TABLES = [
  BATTERY_READING_TABLE,
  CAR_TABLE,
  DIAGNOSTIC_SNAPSHOT_TABLE,
  TRIP_GEOMETRY_TABLE,
  WEEKLY_REVIEW_TABLE,
];

/** Returns the zod schema of a column that holds JSON text, or null for any other column. */
export const getJsonColumnSchema = (tableName, columnName) =>
  JSON_TABLES.find(({ name }) => name === tableName)?.jsonColumns[columnName] ??
  null;
