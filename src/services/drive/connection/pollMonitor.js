export const IGNITION_OFF_TIMEOUT_MS = 10_000;
// A longer wait for one reading means that the process or the link stalled,
// which says nothing about the ignition.
const MAX_SILENCE_PER_READING_MS = 2000;

// Each burst of bus errors adds 1 and each good reading subtracts 0.1, so the
// limit is reached only while more than one request in twelve fails.
const MAX_BUS_ERROR_SCORE = 10;
const GOOD_READING_SCORE = -0.1;

/**
 * Returns `checkReading(reading)`, which returns the reason to stop polling,
 * "ignitionOff" or "busError", or else null. Bus errors while `isDriving()`
 * can mean that the adapter disturbs the car's own traffic.
 */
export const createPollMonitor = (isDriving) => {
  let previousReading = null;
  let silenceMs = 0;
  let busErrorScore = 0;

  // A car that is switched off gives bus errors too, so a burst counts only
  // once a good reading follows it.
  const checkGoodReading = () => {
    const isAfterBurst = previousReading?.status === "busError" && isDriving();
    busErrorScore = Math.max(
      busErrorScore + (isAfterBurst ? 1 : GOOD_READING_SCORE),
      0,
    );
    silenceMs = 0;
    return busErrorScore >= MAX_BUS_ERROR_SCORE ? "busError" : null;
  };

  const checkUnansweredReading = ({ status, monotonicMs }) => {
    // "failed" is a fault of the adapter, not an answer about the car.
    if (status === "failed" || previousReading === null) return null;
    silenceMs += Math.min(
      monotonicMs - previousReading.monotonicMs,
      MAX_SILENCE_PER_READING_MS,
    );
    if (silenceMs < IGNITION_OFF_TIMEOUT_MS) return null;
    return status === "busError" && isDriving() ? "busError" : "ignitionOff";
  };

  return (reading) => {
    const stopReason =
      reading.status === "ok"
        ? checkGoodReading()
        : checkUnansweredReading(reading);
    previousReading = reading;
    return stopReason;
  };
};
