import * as fc from "fast-check";
import {
  analyzeModuleReadings,
  findWeakModuleIndex,
} from "../../../src/services/health/moduleCheck";
import {
  buildBlockReading,
  buildBlockReadings,
} from "../../helpers/carRecords";

const LOW_THIRD_BLOCK = { 2: 15.6 };

test("flags a block that is low in 3 consecutive discharging readings", () => {
  expect(findWeakModuleIndex(buildBlockReadings(LOW_THIRD_BLOCK), 0.3)).toBe(2);
});

test("returns index 0 for a weak first block", () => {
  expect(findWeakModuleIndex(buildBlockReadings({ 0: 15.6 }), 0.3)).toBe(0);
});

test.each([
  ["no readings", []],
  ["one noisy reading", buildBlockReadings({ 2: 14 }, 1)],
  ["two low readings", buildBlockReadings(LOW_THIRD_BLOCK, 2)],
  ["a deficit of exactly 0.3 V", buildBlockReadings({ 2: 15.7 })],
  ["a block above the median", buildBlockReadings({ 2: 16.5 })],
  [
    "one low reading repeated",
    Array(5).fill(buildBlockReading(50, LOW_THIRD_BLOCK)),
  ],
  [
    "low readings while charging",
    [-20, -21, -22].map((currentA) =>
      buildBlockReading(currentA, LOW_THIRD_BLOCK),
    ),
  ],
  [
    "low readings without a current",
    [15.6, 15.5, 15.4].map((voltageV) =>
      buildBlockReading(null, { 2: voltageV }),
    ),
  ],
  [
    "low readings interrupted by a normal one",
    [
      ...buildBlockReadings(LOW_THIRD_BLOCK, 2),
      buildBlockReading(30),
      ...buildBlockReadings(LOW_THIRD_BLOCK, 2),
    ],
  ],
  ["readings without voltages", [{ battCurrentA: 50, moduleVoltages: null }]],
])("returns null for %s", (_, readings) => {
  expect(findWeakModuleIndex(readings, 0.3)).toBeNull();
});

test.each([-327.68, -16.04, 0, 0.5, NaN, null])(
  "returns null when a block keeps reading the impossible value %p",
  (voltageV) => {
    expect(
      findWeakModuleIndex(buildBlockReadings({ 9: voltageV }, 6), 0.3),
    ).toBeNull();
  },
);

test("continues the count across a charging reading", () => {
  const [first, second, third] = buildBlockReadings(LOW_THIRD_BLOCK);

  expect(
    findWeakModuleIndex([first, second, buildBlockReading(-30), third], 0.3),
  ).toBe(2);
});

test("continues the count across a truncated reading", () => {
  const [first, second, third] = buildBlockReadings(LOW_THIRD_BLOCK);
  const truncated = { battCurrentA: 40, moduleVoltages: [16, 16] };

  expect(
    findWeakModuleIndex([truncated, first, second, truncated, third], 0.3),
  ).toBe(2);
});

test("returns the block flagged most often", () => {
  const readings = [
    ...buildBlockReadings({ 1: 15 }, 3),
    ...buildBlockReadings({ 8: 15.6 }, 5),
  ];

  expect(findWeakModuleIndex(readings, 0.3)).toBe(8);
});

test("applies thresholdV", () => {
  expect(findWeakModuleIndex(buildBlockReadings({ 4: 15.85 }), 0.1)).toBe(4);
});

test("flags nothing for two arbitrary readings of a balanced pack", () => {
  const voltagesArbitrary = fc.array(fc.double(), {
    minLength: 14,
    maxLength: 14,
  });
  const property = fc.property(
    voltagesArbitrary,
    voltagesArbitrary,
    (first, second) => {
      const readings = [
        ...buildBlockReadings({}),
        buildBlockReading(60, first),
        buildBlockReading(61, second),
        ...buildBlockReadings({}),
      ];
      expect(findWeakModuleIndex(readings, 0.3)).toBeNull();
    },
  );

  fc.assert(property, { seed: 4, numRuns: 200 });
});

test("keeps the weak block's worst flagged reading for the chart", () => {
  const readings = [15.6, 15.6, 15.5, 15.1, 15.4].map((voltageV, index) =>
    buildBlockReading(50 + index, { 2: voltageV }),
  );

  expect(analyzeModuleReadings(readings, 0.3).moduleVoltages[2]).toBe(15.1);
});

test("keeps the mean voltages when no block is weak", () => {
  const readings = [
    buildBlockReading(49, { 2: 15.4 }),
    ...buildBlockReadings({}, 2),
  ];

  expect(analyzeModuleReadings(readings, 0.3).moduleVoltages[2]).toBe(15.8);
});

test("has no result for one low reading repeated", () => {
  const readings = Array(20).fill(buildBlockReading(2, LOW_THIRD_BLOCK));

  expect(analyzeModuleReadings(readings, 0.3)).toBeNull();
});

test("finds no weak block in one balanced reading repeated", () => {
  const readings = Array(20).fill(buildBlockReading(2));

  expect(analyzeModuleReadings(readings, 0.3)).toMatchObject({
    weakModuleIndex: null,
  });
});
