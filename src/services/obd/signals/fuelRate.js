import { STANDARD_PIDS } from "./standardSignals";

const GASOLINE_GRAMS_PER_LITER = 745;
const STOICHIOMETRIC_AIR_FUEL_RATIO = 14.7;
const SECONDS_PER_HOUR = 3600;
// The sensor saturates at 1.23 when the engine turns without fuel.
const MIN_FUEL_CUT_LAMBDA = 1.2;
// Covers the requests between rpm and fuel on a slow adapter without batching.
const MAX_INPUT_AGE_MS = 1500;

/** Keys of STANDARD_PIDS from which the fuel rate can be derived, best first. */
export const FUEL_SOURCES = ["fuelMassRate", "fuelVolumeRate", "airFlow"];
export const MEASURED_LAMBDA_PIDS = [
  STANDARD_PIDS.lambdaFromCurrent,
  STANDARD_PIDS.lambdaFromVoltage,
];

const SOURCE_SIGNALS = ["fuelRateGps", "fuelRateLph", "mafGps"];
const LAMBDA_SIGNALS = ["measuredLambda", "commandedLambda"];
const RETAINED_SIGNALS = ["rpm", ...LAMBDA_SIGNALS];

/** Returns true for a signal that is read only to derive `fuelRateLph`. */
export const isFuelInputSignal = (signal) =>
  SOURCE_SIGNALS.includes(signal) || LAMBDA_SIGNALS.includes(signal);

const convertGpsToLph = (fuelRateGps) =>
  (fuelRateGps * SECONDS_PER_HOUR) / GASOLINE_GRAMS_PER_LITER;

const estimateFromAirFlow = ({
  mafGps,
  rpm,
  measuredLambda,
  commandedLambda,
}) => {
  if (!Number.isFinite(mafGps) || !Number.isFinite(rpm)) {
    return null;
  }
  if (measuredLambda > MIN_FUEL_CUT_LAMBDA) {
    return 0;
  }
  const airFuelRatio = STOICHIOMETRIC_AIR_FUEL_RATIO * (commandedLambda ?? 1);
  return convertGpsToLph(mafGps / airFuelRatio);
};

/** Returns the fuel rate from the best source in `inputs`, or null without one. */
export const calculateFuelRateLph = (inputs) => {
  const fuelRateLph = Number.isFinite(inputs.fuelRateGps)
    ? convertGpsToLph(inputs.fuelRateGps)
    : (inputs.fuelRateLph ?? estimateFromAirFlow(inputs));
  // The air flow sensor still reads up to 0.46 g/s with the engine stopped.
  return fuelRateLph !== null && inputs.rpm === 0 ? 0 : fuelRateLph;
};

/**
 * Returns `deriveFuelRate(values, nowMs)`, which replaces the fuel input
 * signals in a reading's `values` with `fuelRateLph`. It takes rpm and lambda
 * from recent readings when `values` lacks them.
 */
export const createFuelRateDeriver = () => {
  const retainedInputs = {};

  return (values, nowMs) => {
    const inputs = { ...values };
    for (const signal of RETAINED_SIGNALS) {
      if (signal in values) {
        retainedInputs[signal] = { value: values[signal], atMs: nowMs };
      } else if (nowMs - retainedInputs[signal]?.atMs <= MAX_INPUT_AGE_MS) {
        inputs[signal] = retainedInputs[signal].value;
      }
    }
    const outputs = {};
    for (const signal in values) {
      if (!isFuelInputSignal(signal)) outputs[signal] = values[signal];
    }
    if (SOURCE_SIGNALS.some((signal) => signal in values)) {
      outputs.fuelRateLph = calculateFuelRateLph(inputs);
    }
    return outputs;
  };
};
