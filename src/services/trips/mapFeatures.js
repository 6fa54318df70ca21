import { getDistance } from "geolib";

/**
 * Returns `[{ engineOn, points }]`: one polyline per stretch of `routePoints`
 * with the same engine state. Consecutive polylines share a point.
 */
export const buildRouteSegments = (routePoints) => {
  const segments = [];
  routePoints.slice(0, -1).forEach((point, index) => {
    if (segments.at(-1)?.engineOn !== point.engineOn) {
      segments.push({ engineOn: point.engineOn, points: [point] });
    }
    segments.at(-1).points.push(routePoints[index + 1]);
  });
  return segments;
};

/**
 * Returns `[{ lat, lng, events }]` for the `events` that have a position. An
 * event within `mergeDistanceM` of an earlier pin joins that pin.
 */
export const buildEventPins = (events, mergeDistanceM) => {
  const pins = [];
  for (const event of events) {
    const { lat, lng } = event;
    if (lat === null || lng === null) continue;
    const nearbyPin = pins.find(
      (pin) => getDistance(pin, event) <= mergeDistanceM,
    );
    if (nearbyPin) nearbyPin.events.push(event);
    else pins.push({ lat, lng, events: [event] });
  }
  return pins;
};
