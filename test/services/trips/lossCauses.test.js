import * as fc from "fast-check";
import { sum } from "simple-statistics";
import { LOSS_CAUSES } from "../../../src/constants/lossCauses";
import { buildSpeedChangePhases } from "../../helpers/sampleTraces";
import { KMH_PER_MPH, ONE_MILE, summarizeTrace } from "./summarizeTrace";

const summarizeMile = (fields) => summarizeTrace([{ ...ONE_MILE, ...fields }]);

const sumLosses = (trip) =>
  sum(LOSS_CAUSES.map(({ lossField }) => trip[lossField]));

test("nothing is lost at 70 °C coolant, 5 °C ambient and 70 mph", () => {
  expect(
    sumLosses(summarizeMile({ coolantC: 70, ambientC: 5, speedKmh: 112 })),
  ).toBe(0);
});

test.each([
  ["warmupLossGal", 1, { coolantC: 40, speedKmh: 0 }],
  ["warmupLossGal", 0.3, { coolantC: 69 }],
  ["coldLossGal", 0.09, { ambientC: 0 }],
  ["coldLossGal", 0.16, { ambientC: -10 }],
  ["speedLossGal", 0.15, { speedKmh: 80 * KMH_PER_MPH }],
])("%s is %d of the fuel burned at %j", (lossField, share, fields) => {
  expect(summarizeMile(fields)[lossField]).toBeCloseTo(0.02 * share, 6);
});

test("fuel burned during warm-up is not also a cold loss", () => {
  expect(summarizeMile({ coolantC: 40, ambientC: -10 }).coldLossGal).toBe(0);
});

test("A/C costs 0.063 gal an hour", () => {
  expect(summarizeMile({ acOn: true }).acLossGal).toBeCloseTo(0.063 / 30, 6);
});

test("only braking beyond regenLimitKw loses fuel", () => {
  const getLossGal = (magnitudeG) =>
    summarizeTrace(buildSpeedChangePhases(50, 0, magnitudeG)).brakingLossGal;

  expect(getLossGal(0.09)).toBe(0);
  expect(getLossGal(0.4)).toBeGreaterThan(0);
});

test.each([
  ["coolantC", "warmupLossGal"],
  ["ambientC", "coldLossGal"],
  ["acOn", "acLossGal"],
  ["fuelRateLph", "brakingLossGal"],
  ["fuelRateLph", "speedLossGal"],
])("without %s, %s is null", (signal, lossField) => {
  expect(summarizeMile({ [signal]: null })[lossField]).toBeNull();
});

test("the losses never exceed fuelGal", () => {
  const phaseArbitrary = fc.record({
    durationSec: fc.integer({ min: 1, max: 10 }),
    speedKmh: fc.nat(200),
    toSpeedKmh: fc.nat(200),
    fuelRateLph: fc.nat(5),
    coolantC: fc.integer({ min: -20, max: 100 }),
    ambientC: fc.integer({ min: -39, max: 45 }),
    acOn: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(phaseArbitrary, { minLength: 1 }), (phases) => {
      const trip = summarizeTrace(phases, { rateHz: 1 });
      expect(sumLosses(trip)).toBeLessThanOrEqual(trip.fuelGal + 1e-12);
    }),
    { seed: 1 },
  );
});
