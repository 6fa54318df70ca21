import { compareRuns } from "../../../src/services/trips/runComparison";
import { buildTrip } from "../../helpers/builders";

const buildMeasuredTrip = (overrides) =>
  buildTrip({
    gapCount: 0,
    warmupLossGal: 0.01,
    coldLossGal: 0,
    acLossGal: 0.01,
    brakingLossGal: 0,
    speedLossGal: 0,
    ...overrides,
  });

const buildReason = (cause, differenceGal) => ({
  cause,
  differenceGal: expect.closeTo(differenceGal, 6),
});

const USUAL_RUNS = [buildMeasuredTrip(), buildMeasuredTrip()];

test("returns null with one earlier run", () => {
  expect(compareRuns(buildMeasuredTrip(), [buildMeasuredTrip()])).toBeNull();
});

test("does not count an earlier run without fuel data", () => {
  const runs = [buildMeasuredTrip(), buildMeasuredTrip({ fuelGal: null })];

  expect(compareRuns(buildMeasuredTrip(), runs)).toBeNull();
});

test("returns null for a trip without fuel data", () => {
  expect(
    compareRuns(buildMeasuredTrip({ fuelGal: null }), USUAL_RUNS),
  ).toBeNull();
});

test("calculates usualMpg as total miles over total gallons", () => {
  const runs = [0.1, 0.4].map((fuelGal) => buildMeasuredTrip({ fuelGal }));

  expect(compareRuns(buildMeasuredTrip(), runs).usualMpg).toBeCloseTo(20 / 0.5);
});

test("ranks reasons by magnitude, and they add up to the difference", () => {
  const trip = buildMeasuredTrip({
    fuelGal: 0.215,
    warmupLossGal: 0.03,
    acLossGal: 0,
  });

  expect(compareRuns(trip, USUAL_RUNS)).toMatchObject({
    differenceGal: expect.closeTo(0.015, 6),
    reasons: [
      buildReason("warmup", 0.02),
      buildReason("ac", -0.01),
      buildReason("driving", 0.005),
    ],
  });
});

test("gives no reason for an identical run", () => {
  expect(compareRuns(buildMeasuredTrip(), USUAL_RUNS).reasons).toEqual([]);
});

test("gives no reason for a signal that the car did not report", () => {
  const trip = buildMeasuredTrip({ acLossGal: null });

  expect(compareRuns(trip, USUAL_RUNS).reasons).toEqual([]);
});

test("attributes a 2 mi detour at the usual economy to distance", () => {
  const trip = buildMeasuredTrip({ distanceMi: 12, fuelGal: 0.24 });

  expect(compareRuns(trip, USUAL_RUNS).reasons).toEqual([
    buildReason("distance", 0.04),
  ]);
});

test.each([{ gapCount: 1 }, { state: "interrupted" }, { distanceMi: 10 }])(
  "does not credit the unmetered miles of a trip with %j",
  (overrides) => {
    const trip = buildMeasuredTrip({
      distanceMi: 5,
      meteredDistanceMi: 5,
      fuelGal: 0.1,
      ...overrides,
    });

    expect(compareRuns(trip, USUAL_RUNS).differenceGal).toBeCloseTo(0, 6);
  },
);

test("credits an all-electric run with the whole usual amount", () => {
  const trip = buildMeasuredTrip({ fuelGal: 0, mpg: null });

  expect(compareRuns(trip, USUAL_RUNS).differenceGal).toBeCloseTo(-0.2, 6);
});
