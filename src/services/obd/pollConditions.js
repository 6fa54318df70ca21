// Longer than the 3 s after which the stop summary appears, which must not be delayed.
const MIN_STOP_DURATION_MS = 4000;
// Speed has 1 km/h steps, so any braking lowers it within this time.
const DECELERATION_HOLD_MS = 1000;
// At this round trip, five commands still leave less than 0.3 s between speed readings.
const MAX_FAST_ROUND_TRIP_MS = 60;

/** Follows the readings and tells which of the queries' conditions hold. */
export const createPollConditions = () => {
  let speedKmh = null;
  let rpm = null;
  let stopStartMs = null;
  let lastDecelerationMs = -Infinity;
  let roundTripMs = Infinity;

  const updateSpeed = (newSpeedKmh, nowMs) => {
    if (speedKmh !== null && newSpeedKmh < speedKmh) {
      lastDecelerationMs = nowMs;
    }
    speedKmh = newSpeedKmh;
    stopStartMs = speedKmh === 0 ? (stopStartMs ?? nowMs) : null;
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
      notDecelerating: !isDecelerating,
      deceleratingOnFastLink: isDecelerating && isLinkFast,
      spareCapacity: isStopped || (isLinkFast && !isDecelerating),
    };
  };

  return { addReading, evaluateConditions };
};
