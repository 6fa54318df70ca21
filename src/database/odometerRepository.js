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

/** Returns the readings on or after the calendar date `fromDate`, oldest first. */
export const listOdometerReadings = (database, { carId, fromDate }) =>
  database.all(
    `SELECT * FROM odometerReadings WHERE carId = ? AND date >= ?
     ORDER BY date, at`,
    [carId, fromDate],
  );
