import { sum } from "simple-statistics";
import { LOSS_CAUSES } from "../../constants/lossCauses";
import { averageField } from "../../utils/fieldStatistics";
import { calculateMpg } from "./economy";

export const MIN_EARLIER_RUN_COUNT = 2;
// About two weeks of a commute, so that "usual" follows the season.
export const MAX_EARLIER_RUN_COUNT = 10;
// About 1% of a commute's fuel, which is the error of sampling the fuel rate at 1 Hz.
export const MIN_DIFFERENCE_GAL = 0.002;
// Allows for a few fuel readings that time out.
const MIN_METERED_SHARE = 0.99;

const isMetered = (run) => run.fuelGal !== null && run.meteredDistanceMi > 0;

const isFullyRecorded = (run) =>
  run.state === "ended" &&
  run.gapCount === 0 &&
  run.meteredDistanceMi >= MIN_METERED_SHARE * run.distanceMi;

const listLossReasons = (trip, runs) =>
  LOSS_CAUSES.flatMap(({ key, lossField }) => {
    const usualLossGal = averageField(runs, lossField);
    return trip[lossField] === null || usualLossGal === null
      ? []
      : [{ cause: key, differenceGal: trip[lossField] - usualLossGal }];
  });

/** Adds the unexplained part of `differenceGal` as the cause "driving", and sorts by magnitude. */
const rankReasons = (measuredReasons, differenceGal) => {
  const explainedGal = sum(
    measuredReasons.map((reason) => reason.differenceGal),
  );
  return [
    ...measuredReasons,
    { cause: "driving", differenceGal: differenceGal - explainedGal },
  ]
    .filter((reason) => Math.abs(reason.differenceGal) >= MIN_DIFFERENCE_GAL)
    .sort(
      (first, second) =>
        Math.abs(second.differenceGal) - Math.abs(first.differenceGal),
    );
};

/**
 * Compares `trip` with the mean of `earlierRuns`. Returns `{ runs, usualMpg, usualFuelGal,
 * usualEvShare, differenceGal, reasons }`, where a positive difference is extra
 * fuel, or null when the trip or too many of the runs lack fuel data.
 */
export const compareRuns = (trip, earlierRuns) => {
  const runs = earlierRuns.filter(isMetered);
  if (!isMetered(trip) || runs.length < MIN_EARLIER_RUN_COUNT) return null;

  const usualFuelGal = averageField(runs, "fuelGal");
  const usualDistanceMi = averageField(runs, "meteredDistanceMi");
  const expectedGal = (usualFuelGal * trip.meteredDistanceMi) / usualDistanceMi;
  // Unrecorded miles are not a shorter path, so partial runs are compared per mile.
  const distanceGal = [trip, ...runs].every(isFullyRecorded)
    ? expectedGal - usualFuelGal
    : 0;
  const differenceGal = trip.fuelGal - expectedGal + distanceGal;
  const measuredReasons = [
    { cause: "distance", differenceGal: distanceGal },
    ...listLossReasons(trip, runs),
  ];
  return {
    runs,
    usualMpg: calculateMpg(usualDistanceMi, usualFuelGal),
    usualFuelGal,
    usualEvShare: averageField(runs, "evShare"),
    differenceGal,
    reasons: rankReasons(measuredReasons, differenceGal),
  };
};
