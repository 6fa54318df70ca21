/**
 * Returns the dates that bound the car's records: `firstExpenseDate`,
 * `firstTripDate`, `firstFuelDate` and `lastFuelDate`.
 * Each is null without such a record.
 */
export const getRecordDateBounds = (database, carId) =>
  database.get(
    `SELECT
       (SELECT min(date) FROM expenses WHERE carId = ?1) AS firstExpenseDate,
       (SELECT min(localDate) FROM trips WHERE carId = ?1 AND state <> 'recording') AS firstTripDate,
       (SELECT min(date) FROM expenses WHERE carId = ?1 AND category = 'fuel') AS firstFuelDate,
       (SELECT max(date) FROM expenses WHERE carId = ?1 AND category = 'fuel') AS lastFuelDate`,
    [carId],
  );

/**
 * Sums the completed trips of each of `periods` (`{ fromDate, toDate }`,
 * inclusive). `estimatedFuelMinor` is the cost of the trips outside `fuelSpan`,
 * and `distanceOutsideOdometerMi` the distance outside `odometerSpan`, which
 * starts at the end of its first day. The dates of an empty span are null.
 */
export const sumTripsByPeriod = (
  database,
  { carId, periods, fuelSpan, odometerSpan },
) =>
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
      fuelSpan.fromDate,
      fuelSpan.toDate,
      odometerSpan.fromDate,
      odometerSpan.toDate,
      JSON.stringify(periods),
      carId,
    ],
  );
