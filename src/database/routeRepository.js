import { selectRow, selectRows } from "./rowMapping";
import { TRIP_TABLE } from "./tripRepository";

const ROUTE_TABLE = { name: "routes" };

/**
 * Inserts the route, or renames the one that already connects `fromPlaceId`
 * to `toPlaceId`. Returns the id of the stored route.
 */
export const saveRoute = async (
  database,
  { id, fromPlaceId, toPlaceId, name },
) => {
  const [route] = await database.all(
    `INSERT INTO routes (id, fromPlaceId, toPlaceId, name) VALUES (?, ?, ?, ?)
     ON CONFLICT (fromPlaceId, toPlaceId) DO UPDATE SET name = excluded.name
     RETURNING id`,
    [id, fromPlaceId, toPlaceId, name],
  );
  return route.id;
};

export const getRoute = (database, routeId) =>
  selectRow(database, ROUTE_TABLE, "SELECT * FROM routes WHERE id = ?", [
    routeId,
  ]);

export const deleteUnusedRoutes = (database) =>
  database.run(
    `DELETE FROM routes
     WHERE NOT EXISTS (SELECT 1 FROM trips WHERE trips.routeId = routes.id)`,
  );

/** Sets `routeId`, which may be null, on all trips in `tripIds`. */
export const assignRouteToTrips = (database, routeId, tripIds) =>
  database.run(
    `UPDATE trips SET routeId = ?1
     WHERE id IN (SELECT value FROM json_each(?2)) AND routeId IS NOT ?1`,
    [routeId, JSON.stringify(tripIds)],
  );

/** Returns the id and endpoints of each trip that has a position, for all cars. */
export const listTripEndpoints = (database) =>
  database.all(
    `SELECT id, startLat, startLng, endLat, endLng FROM trips
     WHERE startLat IS NOT NULL OR endLat IS NOT NULL`,
  );

/** Returns at most `limit` trips of the same car and route that started before `trip`, latest first. */
export const listEarlierRuns = (database, trip, limit) =>
  selectRows(
    database,
    TRIP_TABLE,
    `SELECT * FROM trips
     WHERE routeId = ? AND carId = ? AND startAt < ?
     ORDER BY startAt DESC LIMIT ?`,
    [trip.routeId, trip.carId, trip.startAt, limit],
  );

/** Returns `{ id, name, runCount, latestTripId }` for each route that `carId` has driven, most driven first. */
export const listDrivenRoutes = (database, carId) =>
  // With MAX(), SQLite takes the bare column trips.id from the row holding the maximum.
  database.all(
    `SELECT routes.id, routes.name, COUNT(*) AS runCount,
            trips.id AS latestTripId, MAX(startAt) AS latestStartAt
     FROM routes JOIN trips ON trips.routeId = routes.id AND trips.carId = ?
     GROUP BY routes.id ORDER BY runCount DESC, latestStartAt DESC`,
    [carId],
  );
