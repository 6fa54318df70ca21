import { computeDestinationPoint } from "geolib";

const POINT_SPACING_M = 20;
const HOME_POSITION = { lat: 42.2405, lng: -83.7712 };

// A leg is [lengthM, speedLimitKmh, startBearingDeg, endBearingDeg] and ends at a junction.
const LEGS_FROM_HOME = {
  Office: [
    [300, 40, 0, 10],
    [700, 45, 95, 80],
    [1300, 56, 0, 0],
    [900, 56, 88, 88],
    [4200, 105, 62, 5],
    [1600, 64, 290, 265],
    [1700, 56, 350, 15],
    [1400, 56, 92, 92],
    [600, 40, 0, 25],
  ],
  Market: [
    [300, 40, 0, 10],
    [900, 45, 275, 250],
    [1500, 56, 182, 182],
    [1200, 56, 265, 300],
    [700, 48, 205, 190],
    [200, 30, 275, 275],
  ],
  "Soccer field": [
    [500, 40, 180, 170],
    [1400, 56, 90, 90],
    [2200, 64, 175, 140],
    [1600, 64, 85, 110],
    [900, 48, 180, 180],
    [400, 35, 95, 60],
  ],
  "Silver Lake": [
    [300, 40, 0, 10],
    [900, 45, 275, 250],
    [2400, 64, 2, 2],
    [9000, 116, 285, 340],
    [7000, 116, 340, 300],
    [3600, 80, 25, 345],
    [2200, 56, 280, 350],
    [600, 35, 60, 20],
  ],
};

const buildLeg = (
  startPosition,
  [lengthM, speedLimitKmh, startBearingDeg, endBearingDeg],
) => {
  const stepCount = lengthM / POINT_SPACING_M;
  const curveDeg = ((endBearingDeg - startBearingDeg + 540) % 360) - 180;
  const points = [startPosition];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const { latitude, longitude } = computeDestinationPoint(
      points.at(-1),
      POINT_SPACING_M,
      startBearingDeg + (curveDeg * stepIndex) / stepCount,
    );
    points.push({ lat: latitude, lng: longitude });
  }
  return { lengthM, speedLimitKmh, points };
};

const buildRoadPair = (legDefinitions) => {
  const outbound = [];
  for (const legDefinition of legDefinitions) {
    const startPosition = outbound.at(-1)?.points.at(-1) ?? HOME_POSITION;
    outbound.push(buildLeg(startPosition, legDefinition));
  }
  const inbound = outbound
    .map((leg) => ({ ...leg, points: [...leg.points].reverse() }))
    .reverse();
  return { outbound, inbound };
};

/** Fictional roads by destination: `{ outbound, inbound }`, each an array of legs. */
export const ROADS = Object.fromEntries(
  Object.entries(LEGS_FROM_HOME).map(([destination, legDefinitions]) => [
    destination,
    buildRoadPair(legDefinitions),
  ]),
);

/** Silver Lake is omitted, so that some trips have an end that can be saved as a place. */
export const SAMPLE_PLACES = [
  { name: "Home", ...HOME_POSITION, radiusM: 150 },
  ...["Office", "Market", "Soccer field"].map((name) => ({
    name,
    ...ROADS[name].inbound[0].points[0],
    radiusM: 200,
  })),
];

/** Returns the `{ lat, lng }` at `distanceM` from the start of `leg`. */
export const getLegPosition = ({ points }, distanceM) => {
  const exactIndex = Math.min(distanceM / POINT_SPACING_M, points.length - 1);
  const previous = points[Math.floor(exactIndex)];
  const next = points[Math.ceil(exactIndex)];
  const fraction = exactIndex % 1;
  return {
    lat: previous.lat + (next.lat - previous.lat) * fraction,
    lng: previous.lng + (next.lng - previous.lng) * fraction,
  };
};
