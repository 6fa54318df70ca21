const MIN_STOP_DURATION_MS = 3000;

/**
 * Returns `updateStopSummary({ t, speedKmh, isGap, motion }, liveTotals)`. From
 * 3 s into a stop until the car moves or a gap starts, it returns the totals of
 * that moment as one unchanging object. Otherwise it returns null.
 */
export const createStopSummaryTracker = () => {
  let stopStartT = null;
  let stopSummary = null;

  return ({ t, speedKmh, isGap, motion }, liveTotals) => {
    stopStartT = speedKmh === 0 ? (stopStartT ?? t) : null;
    const isLongStop =
      stopStartT !== null && t - stopStartT >= MIN_STOP_DURATION_MS;
    if (isGap || motion === "moving") {
      stopSummary = null;
    } else if (isLongStop && liveTotals.distanceMi > 0) {
      stopSummary ??= liveTotals;
    }
    return stopSummary;
  };
};
