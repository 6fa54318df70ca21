const MIN_STOP_DURATION_MS = 3000;

/**
 * Returns `updateStopSummary({ t, speedKmh, motion }, liveTotals)`. From 3 s
 * into a stop until the car moves, it returns the totals as they were at that
 * point, as one unchanging object. Otherwise it returns null.
 */
export const createStopSummaryTracker = () => {
  let stopStartT = null;
  let stopSummary = null;

  return ({ t, speedKmh, motion }, liveTotals) => {
    stopStartT = speedKmh === 0 ? (stopStartT ?? t) : null;
    const isLongStop =
      stopStartT !== null && t - stopStartT >= MIN_STOP_DURATION_MS;
    if (motion !== "stopped") {
      stopSummary = null;
    } else if (isLongStop && liveTotals.distanceMi > 0) {
      stopSummary ??= liveTotals;
    }
    return stopSummary;
  };
};
