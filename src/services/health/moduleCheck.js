import { median } from "simple-statistics";

/**
 * Deficit below the pack's median at which a module is low, by module type.
 * The lithium cell value is provisional: healthy cells stay within 0.04 V, and
 * no recording of a failing lithium pack is known.
 */
export const WEAK_THRESHOLDS_V = { block: 0.3, cell: 0.1 };

// The ECU samples modules one after another, so a single reading under a changing load is noisy.
const MIN_CONSECUTIVE_LOW_COUNT = 3;
// A dead cell takes a twelfth off its block. Half the median is a sensing fault.
const MAX_PLAUSIBLE_DEVIATION_SHARE = 0.5;

/** Returns each module's voltage minus the median, rounded to 1 mV so that 16 - 15.7 is exactly 0.3. */
export const calculateDeviationsV = (moduleVoltages) => {
  const medianV = median(moduleVoltages);
  return moduleVoltages.map(
    (voltageV) => Math.round((voltageV - medianV) * 1000) / 1000,
  );
};

const areVoltagesPlausible = (moduleVoltages) => {
  if (!moduleVoltages?.length || !moduleVoltages.every(Number.isFinite))
    return false;
  const medianV = median(moduleVoltages);
  return moduleVoltages.every(
    (voltageV) =>
      Math.abs(voltageV - medianV) < medianV * MAX_PLAUSIBLE_DEVIATION_SHARE,
  );
};

/** Returns true when `reading` can show a weak module. Charging lifts a weak module's voltage and hides it. */
const isUsableModuleReading = ({ battCurrentA, moduleVoltages }) =>
  battCurrentA > 0 && areVoltagesPlausible(moduleVoltages);

const areReadingsIdentical = (first, second) =>
  first.battCurrentA === second.battCurrentA &&
  first.moduleVoltages.every(
    (voltageV, index) => voltageV === second.moduleVoltages[index],
  );

const createModuleState = () => ({
  voltageSumV: 0,
  consecutiveLowCount: 0,
  flagCount: 0,
  worstDeviationV: 0,
  worstVoltages: null,
});

/**
 * Follows `{ battCurrentA, moduleVoltages }` readings in constant memory. A
 * module is flagged at each usable reading that is at least its third in a row
 * more than `thresholdV` below the median. A repeated reading counts once.
 *
 * `getResult()` is null with too few readings to flag a module. Otherwise it has the
 * `weakModuleIndex` flagged most often, or null, and the `moduleVoltages` to
 * chart: that module's worst flagged reading, or else the mean of all readings.
 */
export const createWeakModuleTracker = (thresholdV) => {
  let modules = [];
  let previousReading = null;
  let readingCount = 0;
  let repeatCount = 0;

  const addReading = (reading) => {
    if (!isUsableModuleReading(reading)) return;
    const { moduleVoltages } = reading;
    // A shorter list is a truncated reply; a longer one shows that the earlier replies were.
    if (moduleVoltages.length < modules.length) return;
    if (moduleVoltages.length > modules.length) {
      modules = moduleVoltages.map(createModuleState);
      readingCount = 0;
      repeatCount = 0;
    } else if (areReadingsIdentical(reading, previousReading)) {
      repeatCount += 1;
      return;
    }

    previousReading = reading;
    readingCount += 1;
    calculateDeviationsV(moduleVoltages).forEach((deviationV, index) => {
      const state = modules[index];
      state.voltageSumV += moduleVoltages[index];
      state.consecutiveLowCount =
        deviationV < -thresholdV ? state.consecutiveLowCount + 1 : 0;
      if (state.consecutiveLowCount < MIN_CONSECUTIVE_LOW_COUNT) return;
      state.flagCount += 1;
      if (deviationV < state.worstDeviationV) {
        state.worstDeviationV = deviationV;
        state.worstVoltages = moduleVoltages;
      }
    });
  };

  const getResult = () => {
    // A parked pack repeats its readings, which can confirm only that no module is low.
    const hasLowModule = modules.some((state) => state.consecutiveLowCount > 0);
    const effectiveCount = readingCount + (hasLowModule ? 0 : repeatCount);
    if (effectiveCount < MIN_CONSECUTIVE_LOW_COUNT) return null;
    const flagCounts = modules.map(({ flagCount }) => flagCount);
    const index = flagCounts.indexOf(Math.max(...flagCounts));
    return flagCounts[index] > 0
      ? { weakModuleIndex: index, moduleVoltages: modules[index].worstVoltages }
      : {
          weakModuleIndex: null,
          moduleVoltages: modules.map(({ voltageSumV }) =>
            Number((voltageSumV / readingCount).toFixed(3)),
          ),
        };
  };

  return { addReading, getResult };
};

/** Returns the result of a weak module tracker after all of `readings`. */
export const analyzeModuleReadings = (readings, thresholdV) => {
  const tracker = createWeakModuleTracker(thresholdV);
  readings.forEach(tracker.addReading);
  return tracker.getResult();
};

/**
 * Returns the zero-based index of the module flagged most often in a drive's
 * `{ battCurrentA, moduleVoltages }` `readings`, given in time order, or null.
 */
export const findWeakModuleIndex = (
  readings,
  thresholdV = WEAK_THRESHOLDS_V.block,
) => analyzeModuleReadings(readings, thresholdV)?.weakModuleIndex ?? null;
