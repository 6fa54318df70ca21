import { buildTripGeometry } from "../../../src/services/trips/tripGeometry";
import { buildCruiseSample } from "../../helpers/sampleTraces";

const buildGeometry = (fieldList) =>
  buildTripGeometry(
    fieldList.map((fields, index) =>
      buildCruiseSample({ t: index * 1000, ...fields }),
    ),
  );

const buildPoint = (northIndex, eastIndex, engineOn = true) => ({
  lat: 42 + northIndex / 1000,
  lng: -83 + eastIndex / 1000,
  engineOn,
});

test("keeps only the ends and the corner of an L-shaped route", () => {
  const points = [
    [0, 0],
    [1, 0],
    [2, 0],
    [2, 1],
    [2, 2],
  ].map(([north, east]) => buildPoint(north, east));

  expect(buildGeometry(points).routePoints).toEqual([
    points[0],
    points[2],
    points[4],
  ]);
});

test("keeps the points of a straight route where engineOn changes", () => {
  const points = [true, true, false, false, true, true].map((engineOn, index) =>
    buildPoint(index, 0, engineOn),
  );

  expect(buildGeometry(points).routePoints).toEqual([
    points[0],
    points[2],
    points[4],
    points[5],
  ]);
});

test("a repeated position is one route point", () => {
  expect(
    buildGeometry([buildPoint(0, 0), {}, buildPoint(0, 0)]).routePoints,
  ).toHaveLength(1);
});

test("routePoints is empty without positions", () => {
  expect(buildGeometry([{}, {}]).routePoints).toEqual([]);
});

test("an escalation changes the cause of the event at the episode's start", () => {
  const { events } = buildGeometry([
    { hardBrakeEvent: "regenLimit", speedKmh: 80, lat: 42, lng: -83 },
    { hardBrakeEvent: "escalation", speedKmh: 68 },
  ]);

  expect(events).toEqual([
    { t: 0, cause: "deceleration", speedKmh: 80, lat: 42, lng: -83 },
  ]);
});
