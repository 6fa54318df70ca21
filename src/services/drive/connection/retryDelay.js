const FIRST_DELAY_MS = 1000;
// Below the native connect timeout of 10 s, so that an attempt which timed out
// is followed by the next one without a JavaScript timer.
const MAX_TRIP_INTERVAL_MS = 8000;
// Short enough to notice ignition-on before the car pulls away.
const MAX_WAITING_DELAY_MS = 5000;
// Each attempt wakes the adapter and the bus of a parked car, so a long wait slows down.
const MAX_QUICK_RETRY_COUNT = 75;
const SLOW_DELAY_MS = 30_000;
// An adapter that disturbs the bus stays silent this long, or until the car stops.
const BUS_ERROR_DELAY_MS = 5 * 60_000;

const ADAPTER_SETUP_OUTCOMES = ["bondingRequired", "unsupportedDevice"];
// A saved car whose ECUs are still starting can cause these once.
const IDENTIFICATION_OUTCOMES = ["unknownCar", "unsupportedVehicle"];

const needsUserAction = (outcome, previousOutcome) =>
  ADAPTER_SETUP_OUTCOMES.includes(outcome) ||
  (IDENTIFICATION_OUTCOMES.includes(outcome) && outcome === previousOutcome);

/**
 * Returns how long to wait after the `failureCount`th consecutive connection
 * attempt, which ended with `outcome` after `attemptDurationMs`.
 */
export const getRetryDelayMs = ({
  outcome,
  previousOutcome,
  failureCount,
  attemptDurationMs,
  isRecording,
}) => {
  if (outcome === "busError") return BUS_ERROR_DELAY_MS;
  const backoffMs = FIRST_DELAY_MS * 2 ** (failureCount - 1);
  if (isRecording) {
    const intervalMs = Math.min(backoffMs, MAX_TRIP_INTERVAL_MS);
    return Math.max(intervalMs - attemptDurationMs, 0);
  }
  if (
    failureCount > MAX_QUICK_RETRY_COUNT ||
    needsUserAction(outcome, previousOutcome)
  ) {
    return SLOW_DELAY_MS;
  }
  return outcome === "ignitionOff"
    ? MAX_WAITING_DELAY_MS
    : Math.min(backoffMs, MAX_WAITING_DELAY_MS);
};
