import {
  calculateAccelerationG,
  SPEED_RESOLUTION_KMH,
} from "../../trips/speedHistory";

// Longer than the 3 s after which the stop summary appears, which must not be delayed.
const MIN_STOP_DURATION_MS = 4000;
// Any braking lowers speed by at least one step within this time.
const DECELERATION_HOLD_MS = 1000;
// Braking near the warning's 0.3 g pauses header changes until the warning is
// decided. The pause is rate-limited, so that erratic speed starves nothing.
const MIN_HARD_BRAKING_G = 0.25;
const BRAKING_PAUSE_MS = 1000;
const MIN_BRAKING_PAUSE_INTERVAL_MS = 5000;
// At this round trip, five commands still leave less than 0.3 s between speed readings.
const MAX_FAST_ROUND_TRIP_MS = 60;

const isHardBraking = (change) =>
  change.fromKmh - change.toKmh > SPEED_RESOLUTION_KMH &&
  -calculateAccelerationG(change) > MIN_HARD_BRAKING_G;

/** Follows the readings and tells which of the queries' conditions hold. */
export const createPollConditions = () => {
  let lastSpeed = { speedKmh: 0, atMs: -Infinity };
  let rpm = null;
  let stopStartMs = null;
  let lastDecelerationMs = -Infinity;
  let brakingPauseStartMs = -Infinity;
  let roundTripMs = Infinity;

  const updateSpeed = (speedKmh, atMs) => {
    const change = {
      fromKmh: lastSpeed.speedKmh,
      toKmh: speedKmh,
      durationMs: atMs - lastSpeed.atMs,
    };
    if (change.toKmh < change.fromKmh) {
      lastDecelerationMs = atMs;
    }
    if (
      isHardBraking(change) &&
      atMs - brakingPauseStartMs >= MIN_BRAKING_PAUSE_INTERVAL_MS
    ) {
      brakingPauseStartMs = atMs;
    }
    lastSpeed = { speedKmh, atMs };
    stopStartMs = speedKmh === 0 ? (stopStartMs ?? atMs) : null;
  };

  const addReading = ({ monotonicMs, values }, durationMs) => {
    roundTripMs = durationMs;
    rpm = values.rpm ?? rpm;
    if (Number.isFinite(values.speedKmh)) {
      updateSpeed(values.speedKmh, monotonicMs);
    }
  };

  const evaluateConditions = (nowMs) => {
    const isDecelerating = nowMs - lastDecelerationMs < DECELERATION_HOLD_MS;
    const isLinkFast = roundTripMs <= MAX_FAST_ROUND_TRIP_MS;
    const isStopped =
      stopStartMs !== null && nowMs - stopStartMs >= MIN_STOP_DURATION_MS;
    return {
      always: true,
      stopped: isStopped,
      engineRunning: rpm > 0,
      engineUnderLoad: rpm > 0 && !isDecelerating,
      outsideBrakingPause: nowMs - brakingPauseStartMs >= BRAKING_PAUSE_MS,
      notDecelerating: !isDecelerating,
      deceleratingOnFastLink: isDecelerating && isLinkFast,
      deceleratingOnSlowLink: isDecelerating && !isLinkFast,
      spareCapacity: isStopped || (isLinkFast && !isDecelerating),
    };
  };

  return { addReading, evaluateConditions };
};
