import * as fc from "fast-check";
import { createDrive, parseDriveCsv } from "../../../dev/simulator/drives";
import { UserError } from "../../../src/utils/userError";

const parseLines = (...lines) => parseDriveCsv(lines.join("\n"));

describe("speed", () => {
  test("ramps between changed readings, across a stale one", () => {
    const drive = parseLines("t,speedKmh", "0,50", "1000,50", "2000,30");

    expect(drive.getStateAt(1000).speedKmh).toBe(40);
  });

  test("ramps over at most 4 s", () => {
    const drive = createDrive([
      { t: 0, speedKmh: 50 },
      { t: 10_000, speedKmh: 30 },
    ]);

    expect([6000, 8000].map((t) => drive.getStateAt(t).speedKmh)).toEqual([
      50, 40,
    ]);
  });
});

test("an empty cell holds the previous reading", () => {
  const drive = parseLines("t,speedKmh,rpm", "0,0,1200", "1000,0,", "2000,0,0");

  expect(drive.getStateAt(1999).rpm).toBe(1200);
});

test("a voltage without its current leaves the previous pair in place", () => {
  const drive = parseLines(
    "t,speedKmh,battCurrentA,battVoltageV",
    "0,0,10,220",
    "1000,0,,200",
  );

  expect(drive.getStateAt(1000)).toMatchObject({
    battCurrentA: 10,
    battVoltageV: 220,
  });
});

test("the pack voltage is the sum of the blocks", () => {
  const drive = parseLines(
    "t,speedKmh,battCurrentA,block1V,block2V",
    "0,0,5,15,16",
    "1000,0,,,",
  );

  expect(drive.getStateAt(1000)).toMatchObject({
    moduleVoltages: [15, 16],
    battVoltageV: 31,
  });
});

test("air flow gives 0.3287 L/h per g/s, and no fuel at rpm 0", () => {
  const drive = parseLines(
    "t,speedKmh,rpm,mafGps",
    "0,0,1200,10",
    "1000,0,0,10",
  );

  expect(drive.getStateAt(0).fuelRateLph).toBeCloseTo(3.287);
  expect(drive.getStateAt(1000).fuelRateLph).toBe(0);
});

test.each([
  ["the absolute sensor", 16, 46, 30],
  ["pedal travel", 0, 100, 59],
])(
  "converts %s to sensor points above rest",
  (name, releasedPct, pressedPct, expectedPct) => {
    const drive = parseLines(
      "t,speedKmh,pedalPct",
      `0,0,${pressedPct}`,
      `1000,0,${releasedPct}`,
    );

    expect(drive.getStateAt(0).pedalPct).toBeCloseTo(expectedPct);
  },
);

test("only an interval over 5 s is an outage", () => {
  const drive = parseLines("t,speedKmh", "0,10", "5000,10", "10001,10");

  expect(drive.outages).toEqual([{ startMs: 5000, endMs: 10_001 }]);
});

test("a BOM, CRLF, spaces and a trailing blank line change nothing", () => {
  const drive = parseDriveCsv("\uFEFFt, speedKmh\r\n0, 10\r\n1000, 20\r\n\r\n");

  expect(drive.getStateAt(500)).toEqual({ t: 0, speedKmh: 15 });
});

test.each([
  ["", 'no column "t"'],
  ["t;speedKmh\n0;1,5", 'no column "t"'],
  ["t,rpm\n0,0\n1,0", 'no column "speedKmh"'],
  ["t,speedKmh\n0,\n1,", "speedKmh has no value"],
  ["t,speedKmh\n0,1", "expected at least 2"],
  ["t,speedKmh\n0,1\n0,1", "t spans 0 ms"],
  ["t,speedKmh\n0,1\n1000,fast", 'Row 2: speedKmh is "fast"'],
  ["t,speedKmh\n0,1\n1000,1,5", "Row 2: Too many fields"],
  ["t,speedKmh\n1000,1\n0,1", "Row 2: t is 0"],
  ["t,speedKmh\n0,1\n1e12,1", "12 hours"],
])("refuses %j with %j", (text, expectedMessage) => {
  expect(() => parseDriveCsv(text)).toThrow(expectedMessage);
});

test("any rows give a finite speed or a UserError", () => {
  const cell = fc.constantFrom("", "0", "7", "1000", "2000", "-1", "x", '"');
  const row = fc.array(cell, { minLength: 2, maxLength: 4 });
  const readSpeed = (rows) => {
    try {
      return parseLines("t,speedKmh,block1V", ...rows).getStateAt(0).speedKmh;
    } catch (error) {
      return error;
    }
  };

  fc.assert(
    fc.property(fc.array(row, { maxLength: 3 }), (rows) => {
      const result = readSpeed(rows);
      expect(Number.isFinite(result) || result instanceof UserError).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
