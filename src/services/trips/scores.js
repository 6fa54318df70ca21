import { sum } from "simple-statistics";

// Integers, so that a total of exactly x.5 rounds up without floating-point error.
const SCORE_WEIGHTS_PCT = { accelScore: 35, glideScore: 35, brakeScore: 30 };

// A scale lists the shares that earn these scores. Its three middle values are
// the 10th, 50th and 90th percentiles of the recorded fleet (docs/scoring.md).
const SCALE_SCORES = [0, 40, 70, 95, 100];
const ACCEL_SCALE = [0.3, 0.76, 0.87, 0.975, 1];
const BRAKE_SCALE = [0.5, 0.87, 0.96, 0.995, 1];
const FLEET_GLIDE_SCALE = [0, 0.15, 0.33, 0.52, 0.65];
const FLEET_MEDIAN_GLIDE_SHARE = FLEET_GLIDE_SCALE[2];
// Generations differ in how readily they stop the engine, whoever drives.
const MEDIAN_GLIDE_SHARE_BY_FAMILY = { gen2: 0.25, gen3: 0.39, tnga: 0.39 };

const getGlideScale = (family) => {
  const medianShare =
    MEDIAN_GLIDE_SHARE_BY_FAMILY[family] ?? FLEET_MEDIAN_GLIDE_SHARE;
  return FLEET_GLIDE_SCALE.map(
    (share) => (share * medianShare) / FLEET_MEDIAN_GLIDE_SHARE,
  );
};

/** Interpolates the score of `share` linearly between the values of `scale`. */
const convertShareToScore = (share, scale) => {
  if (share === null) return null;
  if (share <= scale[0]) return SCALE_SCORES[0];
  if (share >= scale.at(-1)) return SCALE_SCORES.at(-1);
  const upperIndex = scale.findIndex((limit) => limit > share);
  const lowerIndex = upperIndex - 1;
  const fraction =
    (share - scale[lowerIndex]) / (scale[upperIndex] - scale[lowerIndex]);
  return Math.round(
    SCALE_SCORES[lowerIndex] +
      fraction * (SCALE_SCORES[upperIndex] - SCALE_SCORES[lowerIndex]),
  );
};

/** Returns the rounded weighted mean of `[{ score, weight }]` without its null scores, or null. */
export const averageScores = (entries) => {
  const ratedEntries = entries.filter(({ score }) => score !== null);
  const totalWeight = sum(ratedEntries.map(({ weight }) => weight));
  if (totalWeight === 0) return null;
  return Math.round(
    sum(ratedEntries.map(({ score, weight }) => score * weight)) / totalWeight,
  );
};

/** Returns `{ score, accelScore, glideScore, brakeScore }` for a car of the protocol `family`. */
export const calculateScores = (
  { gentleAccelShare, glideShare, regenShare },
  family,
) => {
  const habitScores = {
    accelScore: convertShareToScore(gentleAccelShare, ACCEL_SCALE),
    glideScore: convertShareToScore(glideShare, getGlideScale(family)),
    brakeScore: convertShareToScore(regenShare, BRAKE_SCALE),
  };
  const score = averageScores(
    Object.entries(SCORE_WEIGHTS_PCT).map(([scoreField, weight]) => ({
      score: habitScores[scoreField],
      weight,
    })),
  );
  return { score, ...habitScores };
};
