import {
  KM_PER_MILE,
  LITERS_PER_GALLON,
  MS_PER_HOUR,
  MS_PER_SECOND,
} from "../../src/utils/units";
import { VEHICLE_FINGERPRINTS } from "./faultEnvironment";
import { GENTLE_BRAKING_KMH } from "./randomDrive";

const MAX_DATA_INTERVAL_MS = 5000;
const MAX_KILL_LOSS_MS = 5000;
const HARD_STOP_AGES_MS = [0, 1000, 2000, 3000, 4000];
const INTEGRATION_STEP_MS = 100;
// Holding a value until the next reading errs both ways. This allows for 2% of
// a trip, plus one 5 s hold while the car brakes hard.
const RELATIVE_TOLERANCE = 0.02;
const DISTANCE_TOLERANCE_KM = 0.06;
const FUEL_TOLERANCE_L = 0.004;

const isOutage = (previous, next) =>
  next.linkLossCount !== previous.linkLossCount ||
  next.monotonicMs - previous.monotonicMs > MAX_DATA_INTERVAL_MS;

/** Returns the outages between `readings`, and what the car really did outside them. */
const measureTruth = (readings, getTrueState) => {
  const truth = { outageCount: 0, distanceKm: 0, fuelL: 0 };
  readings.slice(1).forEach((next, index) => {
    const previous = readings[index];
    if (isOutage(previous, next)) {
      truth.outageCount += 1;
      return;
    }
    for (
      let atMs = previous.atMs;
      atMs < next.atMs;
      atMs += INTEGRATION_STEP_MS
    ) {
      const stepHours =
        Math.min(INTEGRATION_STEP_MS, next.atMs - atMs) / MS_PER_HOUR;
      const { speedKmh, fuelRateLph } = getTrueState(atMs);
      truth.distanceKm += speedKmh * stepHours;
      truth.fuelL += fuelRateLph * stepHours;
    }
  });
  return truth;
};

const checkRange = (name, actual, min, max) =>
  actual >= min && actual <= max
    ? []
    : [`${name}: is ${actual}, expected ${min} to ${max}`];

const checkCar = ({ observedTrip, samples, carVehicleIndex }) => {
  const { coolantC } = VEHICLE_FINGERPRINTS[carVehicleIndex];
  const foreignCount =
    observedTrip.readings.filter(
      ({ vehicleIndex }) => vehicleIndex !== carVehicleIndex,
    ).length +
    samples.filter((sample) => (sample.coolantC ?? coolantC) !== coolantC)
      .length;
  return checkRange("wrongCar", foreignCount, 0, 0);
};

const checkTotals = ({ savedTrip }, { allTruth, savedTruth }) => [
  ...checkRange(
    "distanceKm",
    savedTrip.distanceMi * KM_PER_MILE,
    savedTruth.distanceKm / 2 - DISTANCE_TOLERANCE_KM,
    allTruth.distanceKm * (1 + RELATIVE_TOLERANCE) + DISTANCE_TOLERANCE_KM,
  ),
  ...checkRange(
    "fuelL",
    savedTrip.fuelGal * LITERS_PER_GALLON,
    savedTruth.fuelL / 2 - FUEL_TOLERANCE_L,
    allTruth.fuelL * (1 + RELATIVE_TOLERANCE) + FUEL_TOLERANCE_L,
  ),
];

const checkCounts = ({ observedTrip, savedTrip }, { allTruth, savedTruth }) => {
  const { warningCount, wasKilled, hasEndedNormally } = observedTrip;
  // A trip that a fault ended may count that last outage too.
  const maxGapCount = allTruth.outageCount + (hasEndedNormally ? 0 : 1);
  return [
    ...checkRange(
      "gapCount",
      savedTrip.gapCount,
      savedTruth.outageCount,
      maxGapCount,
    ),
    ...checkRange(
      "hardBrakeCount",
      savedTrip.hardBrakeCount,
      wasKilled ? 0 : warningCount,
      warningCount,
    ),
  ];
};

/** Each stored 0.3 g event needs a hard stop in the seconds before it. */
const checkHardBrakes = ({ observedTrip, samples }, getTrueState) => {
  const { readings, startAppMs } = observedTrip;
  const getSpeedLossKmh = (atMs) =>
    getTrueState(atMs - MS_PER_SECOND).speedKmh - getTrueState(atMs).speedKmh;
  return samples
    .filter(({ hardBrakeEvent }) =>
      ["deceleration", "escalation"].includes(hardBrakeEvent),
    )
    .map(
      ({ t }) =>
        readings.findLast(
          ({ monotonicMs }) => monotonicMs <= startAppMs + t + 1,
        ).atMs,
    )
    .filter((atMs) =>
      HARD_STOP_AGES_MS.every(
        (ageMs) => getSpeedLossKmh(atMs - ageMs) < GENTLE_BRAKING_KMH + 1,
      ),
    )
    .map((atMs) => `falseHardBrake: at ${atMs} ms`);
};

/** Returns the readings that must have been saved: all but the last 5 s before a kill. */
const listSavedReadings = ({ observedTrip, savedTrip }) => {
  const { readings, wasKilled, hadWriteFailed, hasClosingFailed } =
    observedTrip;
  const wasKilledBeforeRetry =
    hasClosingFailed && savedTrip?.state === "interrupted";
  if (!wasKilled && !wasKilledBeforeRetry) return readings;
  if (hadWriteFailed) return [];
  return readings.filter(
    ({ atMs }) => atMs < readings.at(-1).atMs - MAX_KILL_LOSS_MS,
  );
};

/**
 * Returns the violations of one trip. `record` is `{ observedTrip, savedTrip,
 * samples, carVehicleIndex }`, where `savedTrip` is null if nothing was saved.
 */
export const checkTrip = (record, getTrueState) => {
  const { observedTrip, savedTrip } = record;
  const savedReadings = listSavedReadings(record);
  const truths = {
    allTruth: measureTruth(observedTrip.readings, getTrueState),
    savedTruth: measureTruth(savedReadings, getTrueState),
  };
  if (savedTrip === null) {
    return checkRange(
      "lostTripKm",
      truths.savedTruth.distanceKm,
      0,
      DISTANCE_TOLERANCE_KM,
    );
  }
  const lastSavedMs =
    savedReadings.at(-1)?.monotonicMs ?? observedTrip.startAppMs;
  const minDurationMs = Math.floor(lastSavedMs - observedTrip.startAppMs);
  return [
    ...checkCar(record),
    ...checkHardBrakes(record, getTrueState),
    ...checkTotals(record, truths),
    ...checkCounts(record, truths),
    ...checkRange(
      "durationMs",
      savedTrip.endAt - savedTrip.startAt,
      minDurationMs,
      Infinity,
    ),
  ];
};
