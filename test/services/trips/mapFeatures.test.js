import {
  buildEventPins,
  buildRouteSegments,
} from "../../../src/services/trips/mapFeatures";

const buildPoints = (engineStates) =>
  engineStates.map((engineOn, index) => ({ lat: index, lng: 0, engineOn }));

const buildEvent = (lat) => ({ lat, lng: lat === null ? null : -83 });

test("buildRouteSegments splits where the engine state changes, with shared endpoints", () => {
  const points = buildPoints([true, true, false, null, true]);

  expect(buildRouteSegments(points)).toEqual([
    { engineOn: true, points: points.slice(0, 3) },
    { engineOn: false, points: points.slice(2, 4) },
    { engineOn: null, points: points.slice(3) },
  ]);
});

test("buildRouteSegments returns no segment for a single point", () => {
  expect(buildRouteSegments(buildPoints([true]))).toEqual([]);
});

test("buildEventPins with 75 m merges events 56 m apart, and not 111 m apart", () => {
  const events = [42, 42.0005, 42.001].map(buildEvent);

  expect(buildEventPins(events, 75)).toEqual([
    { lat: 42, lng: -83, events: events.slice(0, 2) },
    { lat: 42.001, lng: -83, events: events.slice(2) },
  ]);
});

test("buildEventPins skips an event without a position", () => {
  expect(buildEventPins([buildEvent(null)], 75)).toEqual([]);
});
