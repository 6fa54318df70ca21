import { MAX_CALENDAR_DATE } from "../utils/calendarDates";
import { selectRows } from "./rowMapping";
import { TRIP_TABLE } from "./tripRepository";

/** Returns the completed trips of the month `monthStart`, latest first, each with its `routeName`. */
export const listTripsOfMonth = (database, { carId, monthStart }) =>
  selectRows(
    database,
    TRIP_TABLE,
    `SELECT trips.*, routes.name AS routeName
     FROM trips LEFT JOIN routes ON routes.id = trips.routeId
     WHERE carId = ? AND localDate >= ? AND localDate < date(?, '+1 month')
       AND state <> 'recording'
     ORDER BY localDate DESC, startAt DESC`,
    [carId, monthStart, monthStart],
  );

/** Returns the first day of the nearest month before `monthStart` that has a completed trip, or null. */
export const findPreviousTripMonth = async (
  database,
  { carId, monthStart },
) => {
  const row = await database.get(
    `SELECT date(localDate, 'start of month') AS monthStart FROM trips
     WHERE carId = ? AND localDate < ? AND state <> 'recording'
     ORDER BY localDate DESC LIMIT 1`,
    [carId, monthStart],
  );
  return row?.monthStart ?? null;
};

/** Returns the first day of the nearest month after `monthStart` that has a completed trip, or null. */
export const findNextTripMonth = async (database, { carId, monthStart }) => {
  const row = await database.get(
    `SELECT date(localDate, 'start of month') AS monthStart FROM trips
     WHERE carId = ? AND localDate >= date(?, '+1 month') AND state <> 'recording'
     ORDER BY localDate LIMIT 1`,
    [carId, monthStart],
  );
  return row?.monthStart ?? null;
};

export const findLatestTripMonth = (database, carId) =>
  findPreviousTripMonth(database, { carId, monthStart: MAX_CALENDAR_DATE });

/**
 * Returns `{ monthStart, distanceMi, meteredDistanceMi, fuelGal, costMinor }` for
 * each month with a completed trip from `fromDate` to `toDate`, oldest first.
 * `fuelGal` and `costMinor` are null for a month without fuel data.
 */
export const sumTripsByMonth = (database, { carId, fromDate, toDate }) =>
  database.all(
    `SELECT date(localDate, 'start of month') AS monthStart,
       sum(distanceMi) AS distanceMi, sum(meteredDistanceMi) AS meteredDistanceMi,
       sum(fuelGal) AS fuelGal, sum(costMinor) AS costMinor
     FROM trips
     WHERE carId = ? AND localDate BETWEEN ? AND ? AND state <> 'recording'
     GROUP BY monthStart ORDER BY monthStart`,
    [carId, fromDate, toDate],
  );
