import { quantile, sampleCorrelation, sum } from "simple-statistics";
import { replayDrive } from "../../dev/simulator/replayDrive";
import { HABITS } from "../../src/constants/habits";
import {
  listDrivesInDirectory,
  loadRecordedDrive,
  printFigures,
  REPLAY_TIMEOUT_MS,
} from "./recordedDrives";

// The logs refresh at 1 Hz, so a faster adapter would only slow the test down.
const COMMANDS_PER_SECOND = 4;
// Significant at the 5% level from 62 trips up.
const MIN_CORRELATION = 0.25;

const trips = [];

const summarizeScores = (scoreField) => {
  const ratedTrips = trips.filter((trip) => trip[scoreField] !== null);
  const scores = ratedTrips.map((trip) => trip[scoreField]);
  const relativeMpgs = ratedTrips.map(
    (trip) => trip.baselineGal / trip.fuelGal,
  );
  const [p10, p50, p90] = quantile(scores, [0.1, 0.5, 0.9]);
  return {
    p10,
    p50,
    p90,
    correlation: sampleCorrelation(scores, relativeMpgs),
  };
};

const sumField = (field) => sum(trips.map((trip) => trip[field]));

beforeAll(async () => {
  for (const entry of listDrivesInDirectory("fleet")) {
    const { trip } = await replayDrive({
      drive: loadRecordedDrive(entry),
      commandsPerSecond: COMMANDS_PER_SECOND,
      ...entry.car,
    });
    trips.push(trip);
  }
  for (const field of [
    "score",
    ...HABITS.map(({ scoreField }) => scoreField),
  ]) {
    printFigures(`Fleet ${field}`, summarizeScores(field));
  }
  printFigures("Fleet totals", {
    tripCount: trips.length,
    distanceMi: sumField("distanceMi"),
    fuelGal: sumField("fuelGal"),
    baselineGal: sumField("baselineGal"),
    hardBrakeCount: sumField("hardBrakeCount"),
    decelerationBrakeCount: sumField("decelerationBrakeCount"),
    frictionEnergyKj: sumField("frictionEnergyKj"),
  });
}, REPLAY_TIMEOUT_MS);

test("the 10th and 90th percentiles of score are at least 25 points apart", () => {
  const { p10, p90 } = summarizeScores("score");

  expect(p90 - p10).toBeGreaterThanOrEqual(25);
});

test("score rises with MPG relative to the baseline", () => {
  expect(summarizeScores("score").correlation).toBeGreaterThan(MIN_CORRELATION);
});

test.each(HABITS)(
  "the median $scoreField is within 8 points of 70",
  ({ scoreField }) => {
    expect(Math.abs(summarizeScores(scoreField).p50 - 70)).toBeLessThanOrEqual(
      8,
    );
  },
);

test("the baseline is within 10% of the fuel that the fleet used", () => {
  expect(
    Math.abs(sumField("baselineGal") / sumField("fuelGal") - 1),
  ).toBeLessThan(0.1);
});
