import { convertKmToMiles, MS_PER_SECOND } from "../../utils/units";

const WARM_COOLANT_C = 70;
const COLD_AMBIENT_C = 5;
const HIGH_SPEED_MPH = 70;

// A cold engine that moves the car does useful work with the rest of its fuel.
const MOVING_WARMUP_LOSS_SHARE = 0.3;
// Fleet Gen 3 cars lose 9% of their MPG near 0 °C and 16% near -10 °C.
const COLD_LOSS_SHARE_AT_FREEZING = 0.09;
const COLD_LOSS_SHARE_PER_DEGREE_C = 0.007;
// MPG falls by 15% from 70 to 80 mph.
const MPG_RATIO_PER_MPH = 0.85 ** (1 / 10);
// A gallon holds 121,300 kJ, of which the engine delivers about a third.
const USEFUL_KJ_PER_GALLON = 40_000;
// Mean compressor load: about 10% of the fuel of a Prius in town.
const AC_POWER_KW = 0.7;
// The share of regenerated energy that returns from the battery to the wheels.
const REGEN_ROUND_TRIP_EFFICIENCY = 0.65;

export const EMPTY_LOSS_SUMS = {
  warmupLossGal: 0,
  coldLossGal: 0,
  speedLossGal: 0,
};

export const isWarmingUp = ({ coolantC }) =>
  coolantC !== null && coolantC < WARM_COOLANT_C;

const getWarmupLossShare = (sample) => {
  if (!isWarmingUp(sample)) return 0;
  return sample.speedKmh === 0 ? 1 : MOVING_WARMUP_LOSS_SHARE;
};

const getColdLossShare = (sample) => {
  const { ambientC } = sample;
  if (ambientC === null || ambientC >= COLD_AMBIENT_C) return 0;
  // Warm-up and cold weather are the same gallons until the engine is warm.
  if (isWarmingUp(sample)) return 0;
  return COLD_LOSS_SHARE_AT_FREEZING - COLD_LOSS_SHARE_PER_DEGREE_C * ambientC;
};

const getSpeedLossShare = ({ speedKmh }) => {
  const excessMph = Math.max(convertKmToMiles(speedKmh) - HIGH_SPEED_MPH, 0);
  return 1 - MPG_RATIO_PER_MPH ** excessMph;
};

/** Returns the increments of the loss sums for `fuelGal` burned in the state of `sample`. */
export const measureFuelLosses = (sample, fuelGal) => {
  const warmupLossGal = fuelGal * getWarmupLossShare(sample);
  const coldLossGal = fuelGal * getColdLossShare(sample);
  const remainingGal = fuelGal - warmupLossGal - coldLossGal;
  return {
    warmupLossGal,
    coldLossGal,
    speedLossGal: remainingGal * getSpeedLossShare(sample),
  };
};

/**
 * Returns a trip's excess gallons per cause. A cause is null when the car did
 * not report its signal or the fuel rate. The total never exceeds `sums.fuelGal`.
 */
export const estimateLosses = (sums) => {
  const { fuelGal, warmupLossGal, coldLossGal, speedLossGal } = sums;
  const remainingGal = Math.max(
    fuelGal - warmupLossGal - coldLossGal - speedLossGal,
    0,
  );
  const brakingKj = sums.excessBrakingKj * REGEN_ROUND_TRIP_EFFICIENCY;
  const brakingLossGal = Math.min(
    brakingKj / USEFUL_KJ_PER_GALLON,
    remainingGal,
  );
  const acKj = (AC_POWER_KW * sums.acMs) / MS_PER_SECOND;
  const acLossGal = Math.min(
    acKj / USEFUL_KJ_PER_GALLON,
    remainingGal - brakingLossGal,
  );

  const hasFuel = sums.meteredMs > 0;
  return {
    warmupLossGal: hasFuel && sums.coolantKnownMs > 0 ? warmupLossGal : null,
    coldLossGal: hasFuel && sums.ambientKnownMs > 0 ? coldLossGal : null,
    acLossGal: hasFuel && sums.acKnownMs > 0 ? acLossGal : null,
    brakingLossGal: hasFuel ? brakingLossGal : null,
    speedLossGal: hasFuel ? speedLossGal : null,
  };
};
