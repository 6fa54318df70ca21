import { getDistance } from "geolib";

/**
 * Returns the entry of `places` whose radius contains `position`, or null.
 * Where radii overlap, it is the one with the nearest centre.
 */
const findPlaceAtPosition = (places, position) => {
  if (position.lat === null || position.lng === null) return null;
  const [nearest] = places
    .map((place) => ({ place, distanceM: getDistance(place, position) }))
    .filter(({ place, distanceM }) => distanceM <= place.radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.place ?? null;
};

/** Returns `{ fromPlace, toPlace }`: the entries of `places` at the ends of a trip, or null. */
export const findTripPlaces = (
  places,
  { startLat, startLng, endLat, endLng },
) => ({
  fromPlace: findPlaceAtPosition(places, { lat: startLat, lng: startLng }),
  toPlace: findPlaceAtPosition(places, { lat: endLat, lng: endLng }),
});
