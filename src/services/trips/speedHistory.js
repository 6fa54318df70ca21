import {
  convertKmhToMps,
  MS_PER_SECOND,
  STANDARD_GRAVITY_MPS2,
} from "../../utils/units";

// A speed history is an array of fresh `{ t, speedKmh }` readings, oldest first.

// Speed comes in whole km/h. Over 2 s that is an error of at most 0.014 g, at any poll rate.
export const SPEED_RESOLUTION_KMH = 1;
export const SPEED_WINDOW_MS = 2000;
// Speed expires after 3 s, so nothing is interpolated across a longer interval.
const MAX_READING_INTERVAL_MS = 3000;

/** Returns `history` plus the speed of `sample`, trimmed to the readings that span SPEED_WINDOW_MS. */
export const appendSpeedReading = (history, { t, speedKmh }) => {
  const isContinuous =
    history.length > 0 && t - history.at(-1).t <= MAX_READING_INTERVAL_MS;
  if (!isContinuous) return [{ t, speedKmh }];
  const readings = [...history, { t, speedKmh }];
  const firstInsideIndex = readings.findIndex(
    (reading) => reading.t > t - SPEED_WINDOW_MS,
  );
  return readings.slice(Math.max(firstInsideIndex - 1, 0));
};

/**
 * Returns `{ fromKmh, toKmh, durationMs }` for the last `durationMs` of
 * `history`, or null when the history is shorter. `fromKmh` is interpolated,
 * so that the window has the same length at every poll rate.
 */
export const getSpeedChange = (history, durationMs) => {
  const latest = history.at(-1);
  const fromT = latest.t - durationMs;
  const afterIndex = history.findIndex((reading) => reading.t > fromT);
  if (afterIndex === 0) return null;
  const before = history[afterIndex - 1];
  const after = history[afterIndex];
  const fraction = (fromT - before.t) / (after.t - before.t);
  return {
    fromKmh: before.speedKmh + fraction * (after.speedKmh - before.speedKmh),
    toKmh: latest.speedKmh,
    durationMs,
  };
};

/** Returns the mean acceleration of a speed change, negative when slowing. */
export const calculateAccelerationG = ({ fromKmh, toKmh, durationMs }) =>
  convertKmhToMps(toKmh - fromKmh) /
  (durationMs / MS_PER_SECOND) /
  STANDARD_GRAVITY_MPS2;

/** Returns the rate at which `massKg` loses kinetic energy in a speed change (J/ms equals kW). */
export const calculateBrakingPowerKw = (
  { fromKmh, toKmh, durationMs },
  massKg,
) =>
  (massKg * (convertKmhToMps(fromKmh) ** 2 - convertKmhToMps(toKmh) ** 2)) /
  2 /
  durationMs;

export const hasFreshSpeed = (sample) =>
  sample.isSpeedFresh && sample.speedKmh !== null;
