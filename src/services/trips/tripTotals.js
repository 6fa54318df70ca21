import {
  convertKmToMiles,
  convertLitersToGallons,
  MS_PER_HOUR,
} from "../../utils/units";
import { calculateMpg } from "./economy";
import {
  EMPTY_HABIT_SUMS,
  measureGlide,
  measureSpeedChange,
} from "./habitMeasures";
import { EMPTY_LOSS_SUMS, isWarmingUp, measureFuelLosses } from "./lossCauses";
import { appendSpeedReading, hasFreshSpeed } from "./speedHistory";

// A longer interval between speed readings is a gap: what the car did in it is unknown.
export const MAX_SAMPLE_INTERVAL_MS = 5000;

const EMPTY_SUMS = {
  distanceMi: 0,
  speedKnownMs: 0,
  engineKnownMi: 0,
  engineOffMi: 0,
  // "Metered" intervals are those with both a speed and a fuel rate.
  meteredMs: 0,
  meteredDistanceMi: 0,
  fuelGal: 0,
  coolantKnownMs: 0,
  warmupMs: 0,
  ambientKnownMs: 0,
  ambientIntegralCMs: 0,
  acKnownMs: 0,
  acMs: 0,
  gapCount: 0,
  hardBrakeCount: 0,
  decelerationBrakeCount: 0,
  ...EMPTY_HABIT_SUMS,
  ...EMPTY_LOSS_SUMS,
};

const measureConditions = (sample, intervalMs) => ({
  coolantKnownMs: sample.coolantC === null ? 0 : intervalMs,
  warmupMs: isWarmingUp(sample) ? intervalMs : 0,
  ambientKnownMs: sample.ambientC === null ? 0 : intervalMs,
  ambientIntegralCMs: (sample.ambientC ?? 0) * intervalMs,
  acKnownMs: sample.acOn === null ? 0 : intervalMs,
  acMs: sample.acOn ? intervalMs : 0,
});

const measureFuel = (sample, intervalMs, distanceMi) => {
  if (sample.fuelRateLph === null) return {};
  const fuelGal = convertLitersToGallons(
    (sample.fuelRateLph * intervalMs) / MS_PER_HOUR,
  );
  return {
    meteredMs: intervalMs,
    meteredDistanceMi: distanceMi,
    fuelGal,
    ...measureFuelLosses(sample, fuelGal),
  };
};

/** Returns a list of increments for `intervalMs` during which the values of `sample` held. */
const measureInterval = (sample, intervalMs, profile) => {
  if (sample.speedKmh === null) return [];
  const distanceMi = convertKmToMiles(
    (sample.speedKmh * intervalMs) / MS_PER_HOUR,
  );
  return [
    {
      distanceMi,
      speedKnownMs: intervalMs,
      engineKnownMi: sample.engineOn === null ? 0 : distanceMi,
      engineOffMi: sample.engineOn === false ? distanceMi : 0,
    },
    measureFuel(sample, intervalMs, distanceMi),
    measureGlide(sample, distanceMi, profile),
    measureConditions(sample, intervalMs),
  ];
};

/** Returns a list of increments for the time from `previousSample`, which may be null, to `sample`. */
const measureTransition = (previousSample, sample, profile) => {
  if (previousSample === null) return [{ gapCount: sample.isGap ? 1 : 0 }];
  if (previousSample.isGap) return [];
  const intervalMs = sample.t - previousSample.t;
  if (sample.isGap || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
    return [{ gapCount: 1 }];
  }
  // The trapezoidal rule: a value changed at an unknown time within the interval.
  return [
    ...measureInterval(previousSample, intervalMs / 2, profile),
    ...measureInterval(sample, intervalMs / 2, profile),
  ];
};

const INCREMENTS_BY_HARD_BRAKE_EVENT = {
  deceleration: { hardBrakeCount: 1, decelerationBrakeCount: 1 },
  regenLimit: { hardBrakeCount: 1 },
  escalation: { decelerationBrakeCount: 1 },
};

const addIncrements = (sums, incrementList) => {
  const result = { ...sums };
  for (const increments of incrementList) {
    for (const name in increments) result[name] += increments[name];
  }
  return result;
};

export const createTripTotals = () => ({
  sums: EMPTY_SUMS,
  previousSample: null,
  speedHistory: [],
});

/** Returns totals that include `sample`, in constant time and size. `totals` is not modified. */
export const addSampleToTotals = (totals, sample, profile) => {
  // A reading of other signals repeats the last speed and fuel rate at a later time.
  if (sample.speedKmh !== null && !sample.isSpeedFresh) return totals;

  const incrementList = measureTransition(
    totals.previousSample,
    sample,
    profile,
  );
  let { speedHistory } = totals;
  if (hasFreshSpeed(sample)) {
    speedHistory = appendSpeedReading(speedHistory, sample);
    incrementList.push(measureSpeedChange(speedHistory, profile));
  }
  if (sample.hardBrakeEvent) {
    incrementList.push(INCREMENTS_BY_HARD_BRAKE_EVENT[sample.hardBrakeEvent]);
  }
  return {
    sums: addIncrements(totals.sums, incrementList),
    previousSample: sample,
    speedHistory,
  };
};

/** Returns `{ distanceMi, fuelGal, mpg, evShare }`. A value whose signal never arrived is null. */
export const getLiveTotals = ({ sums }) => ({
  distanceMi: sums.distanceMi,
  fuelGal: sums.meteredMs > 0 ? sums.fuelGal : null,
  mpg: calculateMpg(sums.meteredDistanceMi, sums.fuelGal),
  evShare:
    sums.engineKnownMi > 0 ? sums.engineOffMi / sums.engineKnownMi : null,
});
