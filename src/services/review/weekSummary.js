import { HABITS } from "../../constants/habits";
import { LOSS_CAUSES } from "../../constants/lossCauses";
import { sumField } from "../../utils/fieldStatistics";
import { calculateMpg, summarizeEconomy } from "../trips/economy";
import { averageScores } from "../trips/scores";

const WEEKS_PER_YEAR = 52;

/** Returns `[{ cause, gallons }]`, largest first, with the unreported causes last. */
const rankLossCauses = (trips) =>
  LOSS_CAUSES.map(({ key, lossField }) => ({
    cause: key,
    gallons: sumField(trips, lossField),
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
  const economy = summarizeEconomy(trips);
  return {
    ...economy,
    baselineMpg: calculateMpg(
      sumField(trips, "meteredDistanceMi"),
      sumField(trips, "baselineGal"),
    ),
    yearlyProjection: projectOverYear(economy),
    causes: rankLossCauses(trips),
    ...averageHabitScores(trips),
  };
};
