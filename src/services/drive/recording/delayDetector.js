// Over a 1 s window, a speed that arrives this late makes 0.24 g look like 0.3 g.
const MAX_EXTRA_DELAY_MS = 250;
// The mean follows about the last 20 round trips.
const SMOOTHING_FACTOR = 0.05;

/**
 * Returns `isSpeedDelayed(reading)`, to be called with every reading. It is
 * true for a speed whose reply took unusually long, and which was therefore
 * measured well before its timestamp.
 */
export const createDelayDetector = () => {
  let previousReadingMs = null;
  let meanRoundTripMs = null;

  return ({ monotonicMs, values }) => {
    const requestMs = previousReadingMs;
    previousReadingMs = monotonicMs;
    if (requestMs === null || !Number.isFinite(values.speedKmh)) return false;
    const roundTripMs = monotonicMs - requestMs;
    meanRoundTripMs ??= roundTripMs;
    const extraDelayMs = roundTripMs - meanRoundTripMs;
    // Capped, so that one outage does not raise the mean.
    meanRoundTripMs +=
      SMOOTHING_FACTOR * Math.min(extraDelayMs, MAX_EXTRA_DELAY_MS);
    return extraDelayMs > MAX_EXTRA_DELAY_MS;
  };
};
