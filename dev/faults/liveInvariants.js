import { PEDAL_SENSOR_REST_PCT } from "../../src/services/demo/mode01Responder";
import { VEHICLE_FINGERPRINTS } from "./faultEnvironment";

// How long a condition lasts before the app can know it. Silence is a gap
// above 5 s and is checked each second; a revoked permission raises no event.
const DETECTION_MS_BY_CONDITION = {
  linkLost: 0,
  writeFailed: 0,
  noSpeed: 6001,
  locationRevoked: 4000,
};

// The resolution of each signal's encoding.
const TOLERANCES_BY_SIGNAL = {
  speedKmh: 1,
  rpm: 1,
  fuelRateLph: 0.15,
  pedalSensorPct: 1,
  coolantC: 1,
  ambientC: 1,
  socPct: 1,
  battCurrentA: 0.2,
  battVoltageV: 1,
  battTempC: 1,
};
// A reply that takes longer has timed out.
const REPLY_AGES_MS = [0, 500, 1000, 1500, 2000, 2500];

/** Returns a violation for each impairment that the app's last event should have shown. */
export const checkImpairmentShown = (environment) => {
  const { clock, observer } = environment;
  const state = environment.getServices()?.drive.liveStore.getState();
  if (!state?.isRecording || state.impairment !== null) return [];
  const lastEventMs = environment.areTimersRunning()
    ? clock.getMonotonicMs()
    : observer.getLastEventMs();
  return Object.entries(observer.conditionStartsMs)
    .filter(
      ([name, startMs]) =>
        lastEventMs >= startMs + DETECTION_MS_BY_CONDITION[name],
    )
    .map(
      ([name, startMs]) =>
        `impairment: ${name} from ${startMs} ms is not shown`,
    );
};

/** Returns a violation for each value of `reading` that its signal did not just have in the car. */
export const checkReadingValues = (reading, getTrueState) => {
  const trueStates = REPLY_AGES_MS.map((ageMs) => {
    const state = getTrueState(reading.atMs - ageMs);
    const pedalSensorPct = state.pedalPct + PEDAL_SENSOR_REST_PCT;
    return {
      ...state,
      pedalSensorPct,
      ...VEHICLE_FINGERPRINTS[reading.vehicleIndex],
    };
  });
  return Object.entries(TOLERANCES_BY_SIGNAL).flatMap(([signal, tolerance]) => {
    const value = reading.values[signal] ?? null;
    if (value === null) return [];
    const trueValues = trueStates.map((state) => state[signal]);
    const [min, max] = [Math.min(...trueValues), Math.max(...trueValues)];
    return value >= min - tolerance && value <= max + tolerance
      ? []
      : [
          `wrongSignal: ${signal} is ${value} at ${reading.atMs} ms, expected ${min} to ${max}`,
        ];
  });
};
