// Over a 1 s window, a speed that arrives this late makes 0.24 g look like 0.3 g.
const MAX_EXTRA_DELAY_MS = 250;
// The mean follows about the last 20 round trips.
const SMOOTHING_FACTOR = 0.05;

/**
 * Returns `isSpeedFresh(reading)`, to be called with every reading. A speed
 * whose reply took unusually long was measured well before its timestamp, so
 * it counts for distance but not for acceleration or braking.
 */
export const createSpeedFreshnessCheck = () => {
  let previousReadingMs = null;
  let meanRoundTripMs = null;

  return ({ monotonicMs, values }) => {
    const roundTripMs =
      previousReadingMs === null ? null : monotonicMs - previousReadingMs;
    previousReadingMs = monotonicMs;
    if (!Number.isFinite(values.speedKmh)) return false;
    if (roundTripMs === null) return true;
    meanRoundTripMs ??= roundTripMs;
    const extraDelayMs = roundTripMs - meanRoundTripMs;
    // Capped, so that one outage does not raise the mean.
    meanRoundTripMs +=
      SMOOTHING_FACTOR * Math.min(extraDelayMs, MAX_EXTRA_DELAY_MS);
    return extraDelayMs <= MAX_EXTRA_DELAY_MS;
  };
};
