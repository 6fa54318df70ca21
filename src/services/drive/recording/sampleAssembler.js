import { MAX_SAMPLE_INTERVAL_MS } from "../../trips/tripTotals";
import {
  convertTravelToSensorPoints,
  createPedalCalibration,
} from "./pedalCalibration";

// How long a value holds without a new reading: a few of its poll intervals.
const EXPIRY_MS_BY_SIGNAL = {
  speedKmh: 3000,
  // A slow adapter without batching reads these only every 4 s.
  rpm: MAX_SAMPLE_INTERVAL_MS,
  fuelRateLph: MAX_SAMPLE_INTERVAL_MS,
  pedalPct: MAX_SAMPLE_INTERVAL_MS,
  brakeDemandNm: 1500,
  regenOperationNm: 1500,
  battCurrentA: 5000,
  battVoltageV: 5000,
  coolantC: 45_000,
  socPct: 45_000,
  acOn: 90_000,
  ambientC: 180_000,
  battTempC: 180_000,
};
const SIGNALS = Object.keys(EXPIRY_MS_BY_SIGNAL);

const collectSignals = (getValue) => {
  // No car is known to report brake pressure in physical units.
  const signals = { brakePressure: null };
  for (const signal of SIGNALS) signals[signal] = getValue(signal);
  signals.engineOn = signals.rpm === null ? null : signals.rpm > 0;
  return signals;
};

export const UNKNOWN_SIGNALS = collectSignals(() => null);

/** Merges the readings of one car, each with a few signals, into the signals of a sample. */
export const createSampleAssembler = () => {
  const calibratePedal = createPedalCalibration();
  const failedSignals = new Set();
  let latestBySignal = {};

  const addValue = (signal, value, monotonicMs) => {
    if (value !== null) {
      const expiresMs = monotonicMs + EXPIRY_MS_BY_SIGNAL[signal];
      latestBySignal[signal] = { value, expiresMs };
      failedSignals.delete(signal);
    } else if (signal in latestBySignal) {
      failedSignals.add(signal);
    }
  };

  const getValue = (signal, nowMs) => {
    const latest = latestBySignal[signal];
    return latest && nowMs < latest.expiresMs ? latest.value : null;
  };

  return {
    addReading: ({ values, monotonicMs }) => {
      for (const signal in values) {
        const value = values[signal];
        if (signal === "pedalSensorPct") {
          addValue("pedalPct", calibratePedal(value), monotonicMs);
        } else if (signal === "pedalTravelPct") {
          addValue("pedalPct", convertTravelToSensorPoints(value), monotonicMs);
        } else if (signal in EXPIRY_MS_BY_SIGNAL) {
          addValue(signal, value, monotonicMs);
        }
      }
    },
    /** Discards the values and keeps the pedal's learned rest value. */
    clearValues: () => {
      latestBySignal = {};
      failedSignals.clear();
    },
    /** Holds each value until it expires, so that one lost reply blanks no tile and loses no distance. */
    getLiveSignals: (nowMs) =>
      collectSignals((signal) => getValue(signal, nowMs)),
    /** Returns `sample` with null for each signal whose latest request was refused or timed out. */
    maskFailedSignals: (sample) => {
      if (failedSignals.size === 0) return sample;
      const maskedSignals = collectSignals((signal) =>
        failedSignals.has(signal) ? null : sample[signal],
      );
      return { ...sample, ...maskedSignals };
    },
  };
};
