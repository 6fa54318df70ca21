/**
 * Returns the dates that bound the car's records: `firstExpenseDate`,
 * `firstTripDate`, `firstFuelDate`, `lastFuelDate`, `firstOdometerDate` and
 * `lastOdometerDate`. Each is null without such a record.
 */
export const getRecordDateBounds = (database, carId) =>
  database.get(
    `SELECT
       (SELECT min(date) FROM expenses WHERE carId = ?1) AS firstExpenseDate,
       (SELECT min(localDate) FROM trips WHERE carId = ?1 AND state <> 'recording') AS firstTripDate,
       (SELECT min(date) FROM expenses WHERE carId = ?1 AND category = 'fuel') AS firstFuelDate,
       (SELECT max(date) FROM expenses WHERE carId = ?1 AND category = 'fuel') AS lastFuelDate,
       (SELECT min(date) FROM odometerReadings WHERE carId = ?1) AS firstOdometerDate,
       (SELECT max(date) FROM odometerReadings WHERE carId = ?1) AS lastOdometerDate`,
    [carId],
  );

/**
 * Sums the completed trips of each of `periods` (`{ fromDate, toDate }`,
 * inclusive). `estimatedFuelMinor` is the cost of the trips outside the span of
 * the fuel expenses, and `distanceOutsideOdometerMi` the distance outside the
 * span of the odometer readings, which count from the end of their day.
 */
export const sumTripsByPeriod = (database, { carId, periods, bounds }) =>
  database.all(
    `SELECT
       total(distanceMi) AS recordedDistanceMi,
       total(meteredDistanceMi) AS meteredDistanceMi,
       total(fuelGal) AS fuelGal,
       total(iif(localDate BETWEEN ? AND ?, 0, costMinor)) AS estimatedFuelMinor,
       total(iif(localDate > ? AND localDate <= ?, 0, distanceMi)) AS distanceOutsideOdometerMi
     FROM json_each(?) AS period
     LEFT JOIN trips ON carId = ? AND state <> 'recording'
       AND localDate BETWEEN period.value ->> 'fromDate' AND period.value ->> 'toDate'
     GROUP BY period.key ORDER BY period.key`,
    [
      bounds.firstFuelDate,
      bounds.lastFuelDate,
      bounds.firstOdometerDate,
      bounds.lastOdometerDate,
      JSON.stringify(periods),
      carId,
    ],
  );

/**
 * Returns the odometer in miles at the end of each of `dates`, keyed by date:
 * linear between two readings, constant before the first and after the last,
 * and null without readings.
 */
export const interpolateOdometer = async (database, { carId, dates }) => {
  const rows = await database.all(
    `SELECT day.value AS date, coalesce(
       earlier.odometerMi + (later.odometerMi - earlier.odometerMi)
         * (julianday(day.value) - julianday(earlier.date))
         / (julianday(later.date) - julianday(earlier.date)),
       earlier.odometerMi,
       later.odometerMi
     ) AS odometerMi
     FROM json_each(?2) AS day
     LEFT JOIN odometerReadings AS earlier ON earlier.rowid = (
       SELECT rowid FROM odometerReadings WHERE carId = ?1 AND date <= day.value
       ORDER BY date DESC, at DESC LIMIT 1)
     LEFT JOIN odometerReadings AS later ON later.rowid = (
       SELECT rowid FROM odometerReadings WHERE carId = ?1 AND date > day.value
       ORDER BY date, at DESC LIMIT 1)`,
    [carId, JSON.stringify(dates)],
  );
  return Object.fromEntries(rows.map((row) => [row.date, row.odometerMi]));
};
