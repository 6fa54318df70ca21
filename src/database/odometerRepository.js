import { selectRow, upsertRow } from "./rowMapping";

const ODOMETER_READING_TABLE = { name: "odometerReadings" };

export const saveOdometerReading = (database, reading) =>
  upsertRow(database, ODOMETER_READING_TABLE, reading);

export const deleteServiceOdometerReading = (database, serviceRecordId) =>
  database.run("DELETE FROM odometerReadings WHERE serviceRecordId = ?", [
    serviceRecordId,
  ]);

/** Deletes the driver's entries of the calendar date `date`, except those of services. */
export const deleteOdometerEntries = (database, { carId, date }) =>
  database.run(
    `DELETE FROM odometerReadings
     WHERE carId = ? AND date = ? AND source = 'driver' AND serviceRecordId IS NULL`,
    [carId, date],
  );

/** Returns the newest reading at or before `toAt`, or null. */
export const getLatestOdometerReading = (database, { carId, toAt }) =>
  selectRow(
    database,
    ODOMETER_READING_TABLE,
    `SELECT * FROM odometerReadings WHERE carId = ? AND at <= ?
     ORDER BY at DESC, rowid DESC LIMIT 1`,
    [carId, toAt],
  );

/** Returns the oldest reading after `afterAt`, or null. */
export const getNextOdometerReading = (database, { carId, afterAt }) =>
  selectRow(
    database,
    ODOMETER_READING_TABLE,
    `SELECT * FROM odometerReadings WHERE carId = ? AND at > ?
     ORDER BY at LIMIT 1`,
    [carId, afterAt],
  );

/**
 * Returns `{ date, at, odometerMi }` of each day's last reading, oldest first,
 * from the latest day with a reading before the calendar date `fromDate`.
 */
export const listDailyOdometerReadings = (database, { carId, fromDate }) =>
  // With max(), SQLite takes the bare column odometerMi from the row holding the maximum.
  database.all(
    `SELECT date, max(at) AS at, odometerMi FROM odometerReadings
     WHERE carId = ?1 AND date >= coalesce(
       (SELECT max(date) FROM odometerReadings WHERE carId = ?1 AND date < ?2), ?2)
     GROUP BY date ORDER BY date`,
    [carId, fromDate],
  );
