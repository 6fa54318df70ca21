import { sum } from "simple-statistics";
import { createRunningStatistics } from "../../utils/runningStatistics";
import { CONDITION_SERIES } from "./conditionSeries";

/** Returns pressures by series key: by wheel when `positions` names a different one for every sensor. */
const buildTireValues = (pressuresKpa, positions) => {
  const wheelKeys = pressuresKpa.map((_, index) => `tire${positions[index]}`);
  const hasPositions =
    new Set(wheelKeys).size === wheelKeys.length &&
    wheelKeys.every((key) => key in CONDITION_SERIES);
  return Object.fromEntries(
    pressuresKpa.map((pressureKpa, index) => [
      hasPositions ? wheelKeys[index] : `tire${index + 1}`,
      pressureKpa,
    ]),
  );
};

/**
 * Reduces the signal `values` of a trip's readings to one value, or null, per
 * key of CONDITION_SERIES.
 */
export const createConditionCollector = () => {
  const misfireCount = createRunningStatistics();
  const fuelTrimPct = createRunningStatistics();
  const catalystC = createRunningStatistics();
  const brakeSensorV = createRunningStatistics();
  const coolantC = createRunningStatistics();
  // Driving warms a tire and raises its pressure, so each sensor's first value is kept.
  const firstPressuresKpa = [];
  let tirePositions = [];

  const addValues = (values) => {
    if (values.misfireCounts) misfireCount.add(sum(values.misfireCounts));
    fuelTrimPct.add(values.longFuelTrimPct);
    catalystC.add(values.catalystC);
    brakeSensorV.add(values.wheelCylinderSensorV);
    coolantC.add(values.coolantC);
    values.tirePressuresKpa?.forEach((pressureKpa, index) => {
      firstPressuresKpa[index] ??= pressureKpa;
    });
    tirePositions = values.tirePositions ?? tirePositions;
  };

  const getResult = () => ({
    misfireCount: misfireCount.getMax(),
    fuelTrim: fuelTrimPct.getMean(),
    catalystTemperature: catalystC.getMax(),
    brakeSensorRest: brakeSensorV.getMin(),
    coolantTemperature: coolantC.getMax(),
    ...buildTireValues(firstPressuresKpa, tirePositions),
  });

  return { addValues, getResult };
};
