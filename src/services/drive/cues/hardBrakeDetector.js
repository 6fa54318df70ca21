import { appendSpeedReading, hasFreshSpeed } from "../../trips/speedHistory";
import { findHardBrakeCause } from "./hardBrakeCause";

// Detections this close together belong to one stop. The warning lasts for the
// whole episode, so the driver sees exactly one warning per counted hard brake.
const EPISODE_TIMEOUT_MS = 3000;

/**
 * Returns `{ update(sample) }`, which returns `{ isWarning, hardBrakeEvent }`.
 * `hardBrakeEvent` is the cause at the start of an episode, "escalation" when a
 * "regenLimit" episode becomes a "deceleration" one, and otherwise null.
 */
export const createHardBrakeDetector = (profile) => {
  let speedHistory = [];
  let episode = null;

  const recordDetection = (cause, t) => {
    if (episode === null) {
      episode = { cause, lastDetectionT: t };
      return cause;
    }
    episode.lastDetectionT = t;
    if (cause === "deceleration" && episode.cause === "regenLimit") {
      episode.cause = cause;
      return "escalation";
    }
    return null;
  };

  const detectEvent = (sample) => {
    speedHistory = appendSpeedReading(speedHistory, sample);
    const cause = findHardBrakeCause(sample, speedHistory, profile);
    return cause && recordDetection(cause, sample.t);
  };

  const update = (sample) => {
    const hardBrakeEvent = hasFreshSpeed(sample) ? detectEvent(sample) : null;
    if (episode && sample.t - episode.lastDetectionT > EPISODE_TIMEOUT_MS) {
      episode = null;
    }
    return { isWarning: episode !== null, hardBrakeEvent };
  };

  return { update };
};
