const MIN_CURRENT_STEP_A = 20;
// Over a longer interval the voltage also drifts with the state of charge, which inflates the result.
const MAX_STEP_INTERVAL_MS = 2000;
// The standard error of the fit is 8% with 10 steps and 4.5% with 30.
export const MIN_STEP_COUNT = 10;
const MILLIOHMS_PER_OHM = 1000;

/**
 * Fits the pack's resistance, -ΔV/ΔI by least squares, over the current steps
 * between consecutive `{ monotonicMs, battVoltageV, battCurrentA }` readings.
 * In `getResult()`, `stepCount` is null without any reading, and
 * `resistanceMOhm` is null with too few steps or a fit that is not positive.
 */
export const createResistanceEstimator = () => {
  let previousReading = null;
  let stepCount = 0;
  let productSum = 0;
  let squaredCurrentSum = 0;

  const addStep = (from, to) => {
    const currentStepA = to.battCurrentA - from.battCurrentA;
    if (Math.abs(currentStepA) <= MIN_CURRENT_STEP_A) return;
    if (to.monotonicMs - from.monotonicMs > MAX_STEP_INTERVAL_MS) return;
    stepCount += 1;
    productSum += (to.battVoltageV - from.battVoltageV) * currentStepA;
    squaredCurrentSum += currentStepA ** 2;
  };

  const addReading = (reading) => {
    if (previousReading) addStep(previousReading, reading);
    previousReading = reading;
  };

  const getResult = () => ({
    stepCount: previousReading ? stepCount : null,
    resistanceMOhm:
      stepCount >= MIN_STEP_COUNT && productSum < 0
        ? (-productSum / squaredCurrentSum) * MILLIOHMS_PER_OHM
        : null,
  });

  return { addReading, getResult };
};
