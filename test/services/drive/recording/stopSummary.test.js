import { getMotion } from "../../../../src/services/drive/recording/motion";
import { createStopSummaryTracker } from "../../../../src/services/drive/recording/stopSummary";

/** Returns the summary after `speedsKmh`, one a second, while `fuelGal` counts the seconds. */
const getSummaryAfter = (speedsKmh, distanceMi = 1) => {
  const updateStopSummary = createStopSummaryTracker();
  return speedsKmh
    .map((speedKmh, second) =>
      updateStopSummary(
        { t: second * 1000, speedKmh, motion: getMotion(speedKmh, null) },
        { distanceMi, fuelGal: second },
      ),
    )
    .at(-1);
};

test("is null 2 s into a stop", () => {
  expect(getSummaryAfter([20, 0, 0, 0])).toBeNull();
});

test("holds the totals from 3 s into a stop", () => {
  expect(getSummaryAfter([20, 0, 0, 0, 0, 0, 0])).toEqual({
    distanceMi: 1,
    fuelGal: 4,
  });
});

test("is null once the car moves again", () => {
  expect(getSummaryAfter([20, 0, 0, 0, 0, 1])).toBeNull();
});

test("is null before the car has moved", () => {
  expect(getSummaryAfter([0, 0, 0, 0, 0], 0)).toBeNull();
});
