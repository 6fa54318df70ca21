import { max, median } from "simple-statistics";
import { replayDrive } from "../../dev/simulator/replayDrive";
import {
  loadRecordedDrive,
  printFigures,
  RECORDED_DRIVES,
  REPLAY_TIMEOUT_MS,
} from "./recordedDrives";

const GAP_FREE_DRIVES = RECORDED_DRIVES.filter(
  ({ reference }) =>
    reference.gapCount === 0 &&
    reference.distanceMi >= 1.5 &&
    reference.fuelGal > 0,
);

const measureErrors = async (entry, replayOptions) => {
  const { reference } = entry;
  const { trip } = await replayDrive({
    drive: loadRecordedDrive(entry),
    ...replayOptions,
  });
  return {
    distanceError: Math.abs(trip.distanceMi / reference.distanceMi - 1),
    fuelError: Math.abs(trip.fuelGal / reference.fuelGal - 1),
    evShareError: Math.abs(trip.evShare - reference.evShare),
    decelerationCount: trip.decelerationBrakeCount,
  };
};

const expectWithinTolerance = (result, { reference }) => {
  expect(result.distanceError).toBeLessThanOrEqual(0.01);
  expect(result.fuelError).toBeLessThanOrEqual(0.03);
  expect(result.evShareError).toBeLessThanOrEqual(0.02);
  expect(result.decelerationCount).toBeGreaterThanOrEqual(
    reference.hardBrakeCount,
  );
  expect(result.decelerationCount).toBeLessThanOrEqual(
    reference.hardBrakeCount1s,
  );
};

describe("at 8 commands/s", () => {
  const resultsByFile = new Map();
  const listErrors = (name) =>
    [...resultsByFile.values()].map((result) => result[name]);

  beforeAll(async () => {
    for (const entry of GAP_FREE_DRIVES) {
      resultsByFile.set(entry.file, await measureErrors(entry, entry.car));
    }
    printFigures("Trip accuracy", {
      driveCount: resultsByFile.size,
      maxDistanceError: max(listErrors("distanceError")),
      maxFuelError: max(listErrors("fuelError")),
      medianFuelError: median(listErrors("fuelError")),
      maxEvShareError: max(listErrors("evShareError")),
    });
  }, REPLAY_TIMEOUT_MS);

  test.each(GAP_FREE_DRIVES)("$file matches its reference", (entry) => {
    expectWithinTolerance(resultsByFile.get(entry.file), entry);
  });

  test("the median fuel error is at most 1%", () => {
    expect(median(listErrors("fuelError"))).toBeLessThanOrEqual(0.01);
  });
});

describe.each(["gen2", "gen3", "tnga"])("on a %s car", (family) => {
  const entry = GAP_FREE_DRIVES.find(
    ({ reference }) => reference.hardBrakeCount > 0,
  );

  test.each([4, 28])(
    "a drive with a hard brake matches its reference at %d commands/s",
    async (commandsPerSecond) => {
      expectWithinTolerance(
        await measureErrors(entry, { family, commandsPerSecond }),
        entry,
      );
    },
  );
});
