import { upsertRows } from "./rowMapping";

const CONDITION_READING_TABLE = { name: "conditionReadings" };

export const saveConditionReadings = (database, readings) =>
  upsertRows(database, CONDITION_READING_TABLE, readings);

/** Returns `{ series, at, value }` of the newest reading of each of `seriesKeys` that has one. */
export const listLatestConditionReadings = (database, { carId, seriesKeys }) =>
  database.all(
    `SELECT reading.series, reading.at, reading.value
     FROM json_each(?) AS seriesKey
     CROSS JOIN conditionReadings AS reading ON reading.rowid = (
       SELECT rowid FROM conditionReadings
       WHERE carId = ? AND series = seriesKey.value ORDER BY at DESC LIMIT 1
     )
     ORDER BY seriesKey.key`,
    [JSON.stringify(seriesKeys), carId],
  );

/** Returns `{ at, value }` of the readings of `series` since `fromAt`, oldest first. */
export const listConditionReadings = (database, { carId, series, fromAt }) =>
  database.all(
    `SELECT at, value FROM conditionReadings
     WHERE carId = ? AND series = ? AND at >= ? ORDER BY at`,
    [carId, series, fromAt],
  );
