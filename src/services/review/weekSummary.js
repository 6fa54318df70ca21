import { sum } from "simple-statistics";
import { HABITS } from "../../constants/habits";
import { LOSS_CAUSES } from "../../constants/lossCauses";
import { calculateMpg, calculateSavings } from "../trips/economy";
import { averageScores } from "../trips/scores";

const WEEKS_PER_YEAR = 52;

/** Returns the sum of `field` over the trips that have it, or null when none has. */
const sumKnownValues = (trips, field) => {
  const values = trips
    .map((trip) => trip[field])
    .filter((value) => value !== null);
  return values.length > 0 ? sum(values) : null;
};

/** Returns `[{ cause, gallons }]`, largest first, with the unreported causes last. */
const rankLossCauses = (trips) =>
  LOSS_CAUSES.map(({ key, lossField }) => ({
    cause: key,
    gallons: sumKnownValues(trips, lossField),
  })).sort((first, second) => (second.gallons ?? -1) - (first.gallons ?? -1));

const averageHabitScores = (trips) =>
  Object.fromEntries(
    HABITS.map(({ scoreField }) => [
      scoreField,
      averageScores(
        trips.map((trip) => ({
          score: trip[scoreField],
          weight: trip.distanceMi,
        })),
      ),
    ]),
  );

const projectOverYear = ({ gallonsSaved, moneySavedMinor }) =>
  gallonsSaved === null
    ? null
    : {
        gallonsSaved: gallonsSaved * WEEKS_PER_YEAR,
        moneySavedMinor: moneySavedMinor * WEEKS_PER_YEAR,
      };

/** Returns the result fields of a WeeklyReview for the completed `trips` of one car and week. */
export const summarizeWeek = (trips) => {
  const meteredDistanceMi = sumKnownValues(trips, "meteredDistanceMi");
  const fuelGal = sumKnownValues(trips, "fuelGal");
  const savings = calculateSavings(trips);
  return {
    tripCount: trips.length,
    distanceMi: sumKnownValues(trips, "distanceMi"),
    fuelGal,
    mpg: calculateMpg(meteredDistanceMi, fuelGal),
    baselineMpg: calculateMpg(
      meteredDistanceMi,
      sumKnownValues(trips, "baselineGal"),
    ),
    ...savings,
    yearlyProjection: projectOverYear(savings),
    causes: rankLossCauses(trips),
    ...averageHabitScores(trips),
  };
};
