import {
  addSampleToTotals,
  getLiveTotals,
} from "../../../src/services/trips/tripTotals";
import {
  buildCruiseSample,
  buildTrace,
  POLL_RATES_HZ,
  reduceSamples,
  TEST_PROFILE,
} from "../../helpers/sampleTraces";
import { ONE_MILE, summarizeTrace } from "./summarizeTrace";

const ELECTRIC_MILE = { ...ONE_MILE, engineOn: false, fuelRateLph: 0 };
const OUTAGE = { ...ONE_MILE, durationSec: 30, isGap: true };

test.each(POLL_RATES_HZ)(
  "10 mi on 0.2 gal at 4.00 is 50 MPG and 0.80 at %d Hz",
  (rateHz) => {
    expect(summarizeTrace(Array(10).fill(ONE_MILE), { rateHz })).toMatchObject({
      distanceMi: expect.closeTo(10, 6),
      fuelGal: expect.closeTo(0.2, 6),
      mpg: expect.closeTo(50, 6),
      costMinor: 80,
    });
  },
);

test("evShare is by distance, so a stop with the engine off adds nothing", () => {
  const stop = { ...ELECTRIC_MILE, speedKmh: 0 };

  expect(summarizeTrace([ONE_MILE, ELECTRIC_MILE, stop]).evShare).toBeCloseTo(
    0.5,
  );
});

test("avgSpeedMph includes stops", () => {
  const stop = { ...ONE_MILE, speedKmh: 0 };

  expect(summarizeTrace([ONE_MILE, stop]).avgSpeedMph).toBeCloseTo(15, 1);
});

test("an all-electric trip has fuelGal 0 and mpg null", () => {
  expect(summarizeTrace([ELECTRIC_MILE])).toMatchObject({
    fuelGal: 0,
    mpg: null,
    costMinor: 0,
    evShare: 1,
  });
});

test("mpg uses only the intervals that have a fuel rate", () => {
  const trip = summarizeTrace([ONE_MILE, { ...ONE_MILE, fuelRateLph: null }]);

  expect(trip).toMatchObject({
    distanceMi: expect.closeTo(2),
    mpg: expect.closeTo(50),
  });
});

test.each([
  ["fuelRateLph", "fuelGal"],
  ["fuelRateLph", "costMinor"],
  ["engineOn", "evShare"],
  ["coolantC", "warmupSec"],
  ["ambientC", "avgAmbientC"],
  ["acOn", "acSec"],
])("without %s, %s is null", (signal, column) => {
  expect(summarizeTrace([{ ...ONE_MILE, [signal]: null }])[column]).toBeNull();
});

test("conditions are weighted by time", () => {
  const coldStart = { durationSec: 30, coolantC: 69, ambientC: 0, acOn: true };

  expect(
    summarizeTrace([coldStart, { durationSec: 90, coolantC: 70 }]),
  ).toMatchObject({
    warmupSec: 30,
    acSec: 30,
    avgAmbientC: expect.closeTo(15, 1),
  });
});

test("each outage adds 1 to gapCount", () => {
  expect(
    summarizeTrace([ONE_MILE, OUTAGE, ONE_MILE, OUTAGE, ONE_MILE]).gapCount,
  ).toBe(2);
});

test("an outage adds neither distance nor fuel", () => {
  expect(summarizeTrace([ONE_MILE, OUTAGE, ONE_MILE])).toMatchObject({
    distanceMi: expect.closeTo(2, 2),
    fuelGal: expect.closeTo(0.04, 3),
  });
});

test("an interval over 5 s adds no distance", () => {
  const samples = [0, 5001].map((t) => buildCruiseSample({ t }));

  expect(getLiveTotals(reduceSamples(samples)).distanceMi).toBe(0);
});

test("fuel is the trapezoid between fresh readings, whatever lies between them", () => {
  const samples = [
    { t: 0, fuelRateLph: 0 },
    { t: 900, fuelRateLph: 0, isSpeedFresh: false },
    { t: 1000, fuelRateLph: 7.2 * 3.785411784 },
  ].map(buildCruiseSample);

  expect(getLiveTotals(reduceSamples(samples)).fuelGal).toBeCloseTo(0.001, 9);
});

test("an escalation changes the cause of a hard brake, not the count", () => {
  const phases = [
    "deceleration",
    "regenLimit",
    "escalation",
    "regenLimit",
    null,
  ].map((hardBrakeEvent) => ({ durationSec: 1, hardBrakeEvent }));

  expect(summarizeTrace(phases, { rateHz: 1 })).toMatchObject({
    hardBrakeCount: 3,
    decelerationBrakeCount: 2,
  });
});

test("addSampleToTotals does not modify its totals argument", () => {
  const totals = reduceSamples(buildTrace([{ durationSec: 5 }]));
  const totalsJson = JSON.stringify(totals);

  addSampleToTotals(totals, buildCruiseSample({ t: 6000 }), TEST_PROFILE);

  expect(JSON.stringify(totals)).toBe(totalsJson);
});

test("speedHistory holds 2 s of readings after 10 minutes", () => {
  const totals = reduceSamples(buildTrace([{ durationSec: 600 }], 4));

  expect(totals.speedHistory).toHaveLength(9);
});
