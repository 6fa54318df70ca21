import {
  deleteRow,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
} from "./rowMapping";

export const TRIP_TABLE = { name: "trips" };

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
    [carId, afterWeekStart ?? ""],
  );
  return rows.map((row) => row.weekStart);
};
