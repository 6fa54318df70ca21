import { convertKmhToMps } from "../../../utils/units";
import {
  calculateAccelerationG,
  calculateBrakingPowerKw,
  getSpeedChange,
  SPEED_RESOLUTION_KMH,
  SPEED_WINDOW_MS,
} from "../../trips/speedHistory";

const HARD_DECELERATION_G = 0.3;

const SHORT_WINDOW_MS = 1000;
// The history holds this many readings from about 1.5 Hz up. At lower rates,
// reply latency is too large a part of the short window.
const MIN_SHORT_WINDOW_READING_COUNT = 5;

// Below this speed the pads take over anyway, and a held pedal reports a large demand.
const MIN_REGEN_LIMIT_SPEED_KMH = 15;
// 40 kW for a 25 kW pack. Ordinary drivers pass the limit itself once a mile.
const REGEN_LIMIT_EXCESS_RATIO = 0.6;
// At highway speed, air drag and a gradient alone can reach the power limit, but not this.
const MAX_COASTING_DECELERATION_G = 0.1;
const WHEEL_RADIUS_M = 0.32;
const WATTS_PER_KILOWATT = 1000;

/**
 * Returns the speed changes to test. The short window warns early; rounding
 * alone could add 0.03 g to it, so it counts only the drop that is certain.
 */
const listSpeedChanges = (speedHistory) => {
  const shortChange =
    speedHistory.length >= MIN_SHORT_WINDOW_READING_COUNT
      ? getSpeedChange(speedHistory, SHORT_WINDOW_MS)
      : null;
  return [
    getSpeedChange(speedHistory, SPEED_WINDOW_MS),
    shortChange && {
      ...shortChange,
      fromKmh: shortChange.fromKmh - SPEED_RESOLUTION_KMH,
    },
  ].filter((change) => change !== null);
};

const isSlowingFasterThan = (change, decelerationG) =>
  -calculateAccelerationG(change) > decelerationG;

const estimateFrictionPowerKw = (change, profile) =>
  isSlowingFasterThan(change, MAX_COASTING_DECELERATION_G)
    ? calculateBrakingPowerKw(change, profile.massKg) - profile.regenLimitKw
    : 0;

const getReportedFrictionPowerKw = (sample) => {
  const { brakeDemandNm, regenOperationNm, speedKmh } = sample;
  if (brakeDemandNm === null || regenOperationNm === null) return 0;
  const forceN = (brakeDemandNm - regenOperationNm) / WHEEL_RADIUS_M;
  return (forceN * convertKmhToMps(speedKmh)) / WATTS_PER_KILOWATT;
};

/** Returns "deceleration", "regenLimit" or null for `sample`, the latest reading of `speedHistory`. */
export const findHardBrakeCause = (sample, speedHistory, profile) => {
  const changes = listSpeedChanges(speedHistory);
  if (
    changes.some((change) => isSlowingFasterThan(change, HARD_DECELERATION_G))
  ) {
    return "deceleration";
  }
  if (sample.speedKmh <= MIN_REGEN_LIMIT_SPEED_KMH) return null;
  const frictionPowerKw = Math.max(
    getReportedFrictionPowerKw(sample),
    ...changes.map((change) => estimateFrictionPowerKw(change, profile)),
  );
  return frictionPowerKw > REGEN_LIMIT_EXCESS_RATIO * profile.regenLimitKw
    ? "regenLimit"
    : null;
};
