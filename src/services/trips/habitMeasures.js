import { convertMphToKmh, MS_PER_SECOND } from "../../utils/units";
import { canEngineStop } from "./engineStop";
import {
  calculateAccelerationG,
  calculateBrakingPowerKw,
  getSpeedChange,
  SPEED_WINDOW_MS,
} from "./speedHistory";

const MAX_GENTLE_ACCELERATION_G = 0.15;
// Regeneration fades out below this speed, and the pads finish every stop.
const MIN_REGEN_SPEED_KMH = 10;
// Newer cars can stop the engine on a highway, but cannot hold that speed without it.
const MAX_RATED_GLIDE_SPEED_KMH = convertMphToKmh(45);

// Below these amounts, about one start and stop in town, a share is noise.
const MIN_RATED_SPEED_GAIN_KMH = 20;
const MIN_RATED_GLIDE_DISTANCE_MI = 0.1;
const MIN_RATED_BRAKING_KJ = 20;

export const EMPTY_HABIT_SUMS = {
  speedGainKmh: 0,
  gentleSpeedGainKmh: 0,
  glideOpportunityMi: 0,
  glideMi: 0,
  brakingKj: 0,
  excessBrakingKj: 0,
  lowSpeedBrakingKj: 0,
};

const measureAcceleration = (change, intervalMs) => {
  const speedGainKmh =
    ((change.toKmh - change.fromKmh) * intervalMs) / change.durationMs;
  const isGentle = calculateAccelerationG(change) <= MAX_GENTLE_ACCELERATION_G;
  return { speedGainKmh, gentleSpeedGainKmh: isGentle ? speedGainKmh : 0 };
};

const measureBraking = (change, intervalMs, profile) => {
  const intervalSec = intervalMs / MS_PER_SECOND;
  const powerKw = calculateBrakingPowerKw(change, profile.massKg);
  if ((change.fromKmh + change.toKmh) / 2 <= MIN_REGEN_SPEED_KMH) {
    return { lowSpeedBrakingKj: powerKw * intervalSec };
  }
  return {
    brakingKj: powerKw * intervalSec,
    excessBrakingKj: Math.max(powerKw - profile.regenLimitKw, 0) * intervalSec,
  };
};

/** Returns the increments of the habit sums for the latest reading of `speedHistory`. */
export const measureSpeedChange = (speedHistory, profile) => {
  const change = getSpeedChange(speedHistory, SPEED_WINDOW_MS);
  if (change === null) return {};
  const intervalMs = speedHistory.at(-1).t - speedHistory.at(-2).t;
  return change.toKmh >= change.fromKmh
    ? measureAcceleration(change, intervalMs)
    : measureBraking(change, intervalMs, profile);
};

/** Returns the increments of the habit sums for `distanceMi` driven in the state of `sample`. */
export const measureGlide = (sample, distanceMi, profile) => {
  const isRated =
    sample.engineOn !== null &&
    sample.speedKmh <= MAX_RATED_GLIDE_SPEED_KMH &&
    canEngineStop(sample, profile);
  if (!isRated) return {};
  return {
    glideOpportunityMi: distanceMi,
    glideMi: sample.engineOn ? 0 : distanceMi,
  };
};

const calculateShare = (part, total, minTotal) =>
  total >= minTotal ? part / total : null;

/** Returns each habit's share from 0 to 1, or null when the trip gave no opportunity for it. */
export const getHabitShares = (sums) => ({
  gentleAccelShare: calculateShare(
    sums.gentleSpeedGainKmh,
    sums.speedGainKmh,
    MIN_RATED_SPEED_GAIN_KMH,
  ),
  glideShare: calculateShare(
    sums.glideMi,
    sums.glideOpportunityMi,
    MIN_RATED_GLIDE_DISTANCE_MI,
  ),
  regenShare: calculateShare(
    sums.brakingKj - sums.excessBrakingKj,
    sums.brakingKj,
    MIN_RATED_BRAKING_KJ,
  ),
});

/** Returns the braking energy that went to the pads. */
export const getFrictionEnergyKj = (sums) =>
  sums.excessBrakingKj + sums.lowSpeedBrakingKj;
