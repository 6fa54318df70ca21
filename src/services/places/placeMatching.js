import { getDistance } from "geolib";

const buildPosition = (lat = null, lng = null) =>
  lat === null || lng === null ? null : { lat, lng };

/** Returns `{ start, end }` of `trip`, each a `{ lat, lng }` or null. */
export const getTripEndpoints = (trip) => ({
  start: buildPosition(trip.startLat, trip.startLng),
  end: buildPosition(trip.endLat, trip.endLng),
});

/**
 * Returns the entry of `places` whose radius contains `position`, or null.
 * Where radii overlap, it is the one with the nearest centre.
 */
export const findPlaceAtPosition = (places, position) => {
  if (position === null) return null;
  const [nearest] = places
    .map((place) => ({ place, distanceM: getDistance(place, position) }))
    .filter(({ place, distanceM }) => distanceM <= place.radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.place ?? null;
};

/** Returns `{ fromPlace, toPlace }`: the entries of `places` at the ends of `trip`, or null. */
export const findTripPlaces = (places, trip) => {
  const { start, end } = getTripEndpoints(trip);
  return {
    fromPlace: findPlaceAtPosition(places, start),
    toPlace: findPlaceAtPosition(places, end),
  };
};
