import simplify from "simplify-js";

// About 5 m of latitude, which is within the error of a phone's position.
const ROUTE_TOLERANCE_DEG = 0.00005;

/** Returns the samples that have a position which differs from the one before. */
const listDistinctPositions = (samples) =>
  samples
    .filter((sample) => sample.lat !== null && sample.lng !== null)
    .filter(
      ({ lat, lng }, index, positions) =>
        lat !== positions[index - 1]?.lat || lng !== positions[index - 1]?.lng,
    );

/** Splits `points` where `engineOn` changes. Each run ends with the first point of the next. */
const splitByEngineState = (points) => {
  const runs = [[points[0]]];
  for (const point of points.slice(1)) {
    const run = runs.at(-1);
    run.push(point);
    if (point.engineOn !== run[0].engineOn) runs.push([point]);
  }
  return runs;
};

const simplifyRun = (points) => {
  const longitudeScale = Math.cos((points[0].lat * Math.PI) / 180);
  const projectedPoints = points.map((point) => ({
    x: point.lng * longitudeScale,
    y: point.lat,
    point,
  }));
  return simplify(projectedPoints, ROUTE_TOLERANCE_DEG).map(
    ({ point }) => point,
  );
};

const buildRoutePoints = (samples) => {
  const points = listDistinctPositions(samples).map(
    ({ lat, lng, engineOn }) => ({ lat, lng, engineOn }),
  );
  if (points.length === 0) return [];
  return [
    points[0],
    ...splitByEngineState(points).flatMap((run) => simplifyRun(run).slice(1)),
  ];
};

const buildEvents = (samples) => {
  const events = [];
  for (const { t, hardBrakeEvent, speedKmh, lat, lng } of samples) {
    if (hardBrakeEvent === "escalation") {
      // The episode's first sample is missing if a write failed before a crash.
      const event = events.pop() ?? { t, speedKmh, lat, lng };
      events.push({ ...event, cause: "deceleration" });
    } else if (hardBrakeEvent) {
      events.push({ t, cause: hardBrakeEvent, speedKmh, lat, lng });
    }
  }
  return events;
};

/**
 * Returns the simplified route and the hard brakes of a trip. The `engineOn`
 * of a route point applies to the segment that starts at it.
 */
export const buildTripGeometry = (storedSamples) => ({
  routePoints: buildRoutePoints(storedSamples),
  events: buildEvents(storedSamples),
});
