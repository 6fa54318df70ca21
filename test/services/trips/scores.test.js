import * as fc from "fast-check";
import { calculateScores } from "../../../src/services/trips/scores";

const calculateForShares = (
  gentleAccelShare,
  glideShare,
  regenShare,
  family = "gen3",
) => calculateScores({ gentleAccelShare, glideShare, regenShare }, family);

test.each([
  ["accelScore", 35, [1, 0, 0]],
  ["glideScore", 35, [0, 1, 0]],
  ["brakeScore", 30, [0, 0, 1]],
])("%s of 100 contributes %d to score", (scoreField, score, shares) => {
  expect(calculateForShares(...shares)).toMatchObject({
    [scoreField]: 100,
    score,
  });
});

test("the weights are renormalized without an unrated habit", () => {
  expect(calculateForShares(1, null, 0)).toMatchObject({
    glideScore: null,
    score: Math.round(35 / 0.65),
  });
});

test.each([
  ["gen2", 0.25],
  ["gen3", 0.39],
  ["standard", 0.33],
])("the %s median glideShare of %d scores 70", (family, glideShare) => {
  expect(calculateForShares(null, glideShare, null, family).glideScore).toBe(
    70,
  );
});

test("a larger share never lowers the score", () => {
  const shareArbitrary = fc
    .integer({ min: 0, max: 1000 })
    .map((value) => value / 1000);
  const getScore = (share) => calculateForShares(share, share, share).score;

  fc.assert(
    fc.property(shareArbitrary, shareArbitrary, (first, second) => {
      expect(getScore(Math.max(first, second))).toBeGreaterThanOrEqual(
        getScore(Math.min(first, second)),
      );
    }),
    { seed: 1 },
  );
});
