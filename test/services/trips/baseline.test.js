import { calculateBaselineGal } from "../../../src/services/trips/baseline";
import { ONE_MILE, summarizeTrace } from "./summarizeTrace";

test.each([
  [10, 43],
  [15, 48.5],
  [25, 52],
  [35, 51.5],
  [65, 48.5],
])(
  "a 50 MPG model at %d mph has a baseline of %d MPG",
  (avgSpeedMph, baselineMpg) => {
    const trip = { avgSpeedMph, meteredDistanceMi: 10, fuelGal: 0.2 };

    expect(calculateBaselineGal(trip, 50)).toBeCloseTo(10 / baselineMpg, 6);
  },
);

test("the car's referenceMpg overrides the model's combinedMpg", () => {
  const overridden = summarizeTrace([ONE_MILE], { car: { referenceMpg: 25 } });

  expect(
    overridden.baselineGal / summarizeTrace([ONE_MILE]).baselineGal,
  ).toBeCloseTo(2);
});

test("baselineGal is null for a model without a rating", () => {
  expect(
    summarizeTrace([ONE_MILE], { profile: { combinedMpg: null } }).baselineGal,
  ).toBeNull();
});

test("baselineGal is null without a fuel rate, so that nothing counts as saved", () => {
  expect(
    summarizeTrace([{ ...ONE_MILE, fuelRateLph: null }]).baselineGal,
  ).toBeNull();
});
