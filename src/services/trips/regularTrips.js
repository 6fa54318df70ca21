import { listPlaces } from "../../database/placeRepository";
import {
  assignRouteToTrips,
  deleteUnusedRoutes,
  listTripEndpoints,
  saveRoute,
} from "../../database/routeRepository";
import { findTripPlaces } from "../places/placeMatching";

/**
 * Returns the directional route of `trip` without an id, or null. A trip that
 * returns to its starting place has none: its endpoints do not identify a path.
 */
const findRoute = (places, trip) => {
  const { fromPlace, toPlace } = findTripPlaces(places, trip);
  if (!fromPlace || !toPlace || fromPlace === toPlace) return null;
  return {
    fromPlaceId: fromPlace.id,
    toPlaceId: toPlace.id,
    name: `${fromPlace.name} to ${toPlace.name}`,
  };
};

/** Stores `route`, which may be null, as the route of the trips in `tripIds` and returns its id. */
const assignRoute = async ({ database, platform }, route, tripIds) => {
  const routeId =
    route && (await saveRoute(database, { id: platform.createId(), ...route }));
  await assignRouteToTrips(database, routeId, tripIds);
  return routeId;
};

/**
 * Stores the `routeId` of the saved `trip`, from its `startLat`, `startLng`,
 * `endLat` and `endLng`, and returns it: null unless it is a regular trip.
 */
export const matchTripToRoute = async ({ database, platform }, trip) => {
  const route = findRoute(await listPlaces(database), trip);
  return route && assignRoute({ database, platform }, route, [trip.id]);
};

/** Matches the trips of all cars again, and deletes the routes that are left without a trip. */
export const rematchAllTrips = async ({ database, platform }) => {
  const places = await listPlaces(database);
  const groupsByRouteKey = new Map();
  for (const trip of await listTripEndpoints(database)) {
    const route = findRoute(places, trip);
    const routeKey = route && `${route.fromPlaceId} ${route.toPlaceId}`;
    if (!groupsByRouteKey.has(routeKey)) {
      groupsByRouteKey.set(routeKey, { route, tripIds: [] });
    }
    groupsByRouteKey.get(routeKey).tripIds.push(trip.id);
  }
  for (const { route, tripIds } of groupsByRouteKey.values()) {
    await assignRoute({ database, platform }, route, tripIds);
  }
  await deleteUnusedRoutes(database);
};
