import {
  deleteRow,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
} from "./rowMapping";

export const TRIP_TABLE = { name: "trips" };

// Defaults for an open-ended range. Every calendar date sorts between them.
const MIN_DATE = "0000-01-01";
const MAX_DATE = "9999-12-31";

const SUM_COLUMNS = `
  COUNT(*) AS tripCount,
  TOTAL(distanceMi) AS distanceMi,
  TOTAL(meteredDistanceMi) AS meteredDistanceMi,
  TOTAL(fuelGal) AS fuelGal,
  TOTAL(costMinor) AS costMinor,
  TOTAL(baselineGal) AS baselineGal,
  TOTAL(frictionEnergyKj) AS frictionEnergyKj`;

/** Inserts `trip` and returns it with the `tripKey` that its samples reference. */
export const insertTrip = async (database, trip) => {
  const { lastInsertRowId } = await insertRow(database, TRIP_TABLE, trip);
  return { ...trip, tripKey: lastInsertRowId };
};

export const updateTrip = (database, tripId, changes) =>
  updateRow(database, TRIP_TABLE, tripId, changes);

/** Deletes the trip and, by cascade, its samples and geometry. */
export const deleteTrip = (database, tripId) =>
  deleteRow(database, TRIP_TABLE, tripId);

export const getTrip = (database, tripId) =>
  selectRow(database, TRIP_TABLE, "SELECT * FROM trips WHERE id = ?", [tripId]);

export const listRecordingTrips = (database) =>
  selectRows(
    database,
    TRIP_TABLE,
    "SELECT * FROM trips WHERE state = 'recording'",
  );

/** Returns the completed trips of the review week `weekStart`, oldest first. */
export const listTripsOfWeek = (database, { carId, weekStart }) =>
  selectRows(
    database,
    TRIP_TABLE,
    `SELECT * FROM trips
     WHERE carId = ? AND weekStart = ? AND state <> 'recording'
     ORDER BY startAt`,
    [carId, weekStart],
  );

/**
 * Returns each `weekStart` that has a completed trip, oldest first. Without
 * `afterWeekStart`, which is exclusive, it returns all of them.
 */
export const listTripWeekStarts = async (
  database,
  { carId, afterWeekStart },
) => {
  const rows = await database.all(
    `SELECT DISTINCT weekStart FROM trips
     WHERE carId = ? AND weekStart > ? AND state <> 'recording'
     ORDER BY weekStart`,
    [carId, afterWeekStart ?? MIN_DATE],
  );
  return rows.map((row) => row.weekStart);
};

/**
 * Returns `{ tripCount, distanceMi, meteredDistanceMi, fuelGal, costMinor,
 * baselineGal, frictionEnergyKj }` over the completed trips of `carId`. A null
 * value adds 0. The optional bounds are inclusive: `fromAt` applies to
 * `startAt`, and `fromDate` and `toDate` to `localDate`.
 */
export const sumTrips = (database, { carId, fromAt, fromDate, toDate }) => {
  // Omitting an unused bound lets SQLite choose the index of the used one.
  const bounds = [
    { sql: "AND startAt >= ?", value: fromAt },
    { sql: "AND localDate >= ?", value: fromDate },
    { sql: "AND localDate <= ?", value: toDate },
  ].filter(({ value = null }) => value !== null);
  return database.get(
    `SELECT ${SUM_COLUMNS} FROM trips
     WHERE carId = ? AND state <> 'recording' ${bounds.map(({ sql }) => sql).join(" ")}`,
    [carId, ...bounds.map(({ value }) => value)],
  );
};

/**
 * Returns the sums of `sumTrips`, plus `monthStart` ("yyyy-MM-01"), for each
 * month that has a completed trip from `fromDate` to `toDate`, oldest first.
 */
export const sumTripsByMonth = (database, { carId, fromDate, toDate }) =>
  database.all(
    `SELECT date(localDate, 'start of month') AS monthStart, ${SUM_COLUMNS}
     FROM trips
     WHERE carId = ? AND localDate BETWEEN ? AND ? AND state <> 'recording'
     GROUP BY monthStart ORDER BY monthStart`,
    [carId, fromDate ?? MIN_DATE, toDate ?? MAX_DATE],
  );
