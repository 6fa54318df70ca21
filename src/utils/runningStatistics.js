/**
 * Accumulates numbers in constant memory. `add` ignores null and undefined,
 * and each getter returns null until a number has been added.
 */
export const createRunningStatistics = () => {
  let count = 0;
  let sum = 0;
  let min = null;
  let max = null;
  return {
    add: (value) => {
      if (!Number.isFinite(value)) return;
      count += 1;
      sum += value;
      min = Math.min(min ?? value, value);
      max = Math.max(max ?? value, value);
    },
    getMean: () => (count > 0 ? sum / count : null),
    getMin: () => min,
    getMax: () => max,
  };
};
