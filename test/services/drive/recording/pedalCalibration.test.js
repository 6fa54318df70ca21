import { createPedalCalibration } from "../../../../src/services/drive/recording/pedalCalibration";

test.each([
  ["assumes a rest value of 16 before any release", [30, 30, 30], 14],
  ["learns a higher rest value", [18, 18, 18, 30], 12],
  [
    "learns a lower rest value after a light touch",
    [19, 19, 19, 14, 14, 14, 30],
    16,
  ],
  ["ignores one low outlier", [16, 16, 16, 10, 30], 14],
  ["ignores all-zero replies", [0, 0, 0, 30], 14],
  [
    "reads 0 one sensor step above the rest value",
    [15.69, 15.69, 15.69, 16.08],
    0,
  ],
  ["keeps an unknown value null", [null], null],
])("%s", (_, sensorValuesPct, expectedPct) => {
  expect(sensorValuesPct.map(createPedalCalibration()).at(-1)).toBe(
    expectedPct,
  );
});
