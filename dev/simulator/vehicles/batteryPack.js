import { mean } from "simple-statistics";

// A weak block is low at rest and sags further under discharge.
const WEAK_BLOCK_REST_DEFICIT_V = 0.4;
const WEAK_BLOCK_EXTRA_RESISTANCE_OHM = 0.01;

const getRelativeVoltages = (state, blockCount) => {
  if (state.moduleVoltages?.length === blockCount) return state.moduleVoltages;
  const deficitV =
    WEAK_BLOCK_REST_DEFICIT_V +
    WEAK_BLOCK_EXTRA_RESISTANCE_OHM * Math.max(state.battCurrentA, 0);
  return Array.from({ length: blockCount }, (_, index) =>
    index === state.weakBlockIndex ? -deficitV : 0,
  );
};

/**
 * Returns `blockCount` voltages whose sum is the pack voltage, or null if that is
 * unknown. Some cars report the pack voltage only this way. The blocks differ as
 * in the latest recorded reading; without one, only a weak block differs.
 */
export const distributePackVoltage = (state, blockCount) => {
  if (state.battVoltageV === null) return null;
  const relativeVoltages = getRelativeVoltages(state, blockCount);
  const offsetV = state.battVoltageV / blockCount - mean(relativeVoltages);
  return relativeVoltages.map((voltageV) => voltageV + offsetV);
};
