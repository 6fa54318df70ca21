import { createSampleAssembler } from "../../../../src/services/drive/recording/sampleAssembler";

/** Returns an assembler that received each of `valuesList`, 100 ms apart from 0. */
const assembleReadings = (...valuesList) => {
  const assembler = createSampleAssembler();
  valuesList.forEach((values, index) =>
    assembler.addReading({ values, monotonicMs: index * 100 }),
  );
  return assembler;
};

test("merges the signals of separate readings", () => {
  const assembler = assembleReadings({ speedKmh: 50 }, { coolantC: 80 });

  expect(assembler.getLiveSignals(100)).toMatchObject({
    speedKmh: 50,
    coolantC: 80,
    socPct: null,
  });
});

test.each([
  [2999, 50],
  [3000, null],
])("at %i ms after its reading, speedKmh is %s", (nowMs, expected) => {
  const assembler = assembleReadings({ speedKmh: 50 });

  expect(assembler.getLiveSignals(nowMs).speedKmh).toBe(expected);
});

test.each([
  [1200, true],
  [0, false],
  [null, null],
])("rpm %s gives engineOn %s", (rpm, expected) => {
  expect(assembleReadings({ rpm }).getLiveSignals(0).engineOn).toBe(expected);
});

describe("after a refused request", () => {
  const assembler = assembleReadings({ speedKmh: 50 }, { speedKmh: null });

  test("the live signal holds its value", () => {
    expect(assembler.getLiveSignals(100).speedKmh).toBe(50);
  });

  test("the stored signal is null", () => {
    expect(
      assembler.maskFailedSignals(assembler.getLiveSignals(100)).speedKmh,
    ).toBeNull();
  });
});
