import { createReviewScenario } from "./reviewScenario";

/** Returns the review of one trip per element of `tripOverrides`: by default 10 mi on 0.2 gal against 0.25 gal. */
const reviewTrips = async (...tripOverrides) => {
  const scenario = await createReviewScenario();
  for (const overrides of tripOverrides) {
    await scenario.addTrip("2027-01-05T13:00Z", overrides);
  }
  await scenario.reconcileAt("2027-01-10T18:00Z");
  return (await scenario.listReviews())[0];
};

test("mpg and baselineMpg are total miles over total gallons", async () => {
  const review = await reviewTrips(
    {},
    { distanceMi: 30, fuelGal: 0.8, baselineGal: 0.55 },
  );

  expect(review).toMatchObject({
    mpg: expect.closeTo(40),
    baselineMpg: expect.closeTo(50),
  });
});

test("yearlyProjection is 52 times the savings of the week", async () => {
  expect((await reviewTrips({})).yearlyProjection).toEqual({
    gallonsSaved: expect.closeTo(2.6),
    moneySavedMinor: 1040,
  });
});

test("savings are negative when fuelGal exceeds baselineGal", async () => {
  expect(await reviewTrips({ fuelGal: 0.35 })).toMatchObject({
    gallonsSaved: expect.closeTo(-0.1),
    moneySavedMinor: -40,
  });
});

test("an all-electric week has no mpg and saves its whole baseline", async () => {
  expect(await reviewTrips({ fuelGal: 0, mpg: null })).toMatchObject({
    mpg: null,
    gallonsSaved: 0.25,
  });
});

test("an all-electric trip adds its miles to mpg", async () => {
  expect(
    (await reviewTrips({}, { distanceMi: 2, fuelGal: 0 })).mpg,
  ).toBeCloseTo(60);
});

test("a trip without fuel data changes neither mpg nor savings", async () => {
  const review = await reviewTrips(
    {},
    { meteredDistanceMi: 0, fuelGal: null, baselineGal: null },
  );

  expect(review).toMatchObject({
    distanceMi: 20,
    mpg: 50,
    moneySavedMinor: 20,
  });
});

test("savings are null without a baseline", async () => {
  expect(await reviewTrips({ baselineGal: null })).toMatchObject({
    baselineMpg: null,
    gallonsSaved: null,
    yearlyProjection: null,
  });
});

test("causes are ranked by gallons, with an unreported cause last", async () => {
  const losses = {
    warmupLossGal: 0.01,
    coldLossGal: 0,
    acLossGal: null,
    brakingLossGal: 0.005,
    speedLossGal: 0.02,
  };

  expect((await reviewTrips(losses, losses)).causes).toEqual([
    { cause: "speed", gallons: 0.04 },
    { cause: "warmup", gallons: 0.02 },
    { cause: "braking", gallons: 0.01 },
    { cause: "cold", gallons: 0 },
    { cause: "ac", gallons: null },
  ]);
});

test("a habit score is the mean of the rated trips, weighted by distance", async () => {
  const review = await reviewTrips(
    { distanceMi: 30, glideScore: 80 },
    { distanceMi: 10, glideScore: 40 },
    { distanceMi: 99, glideScore: null },
  );

  expect(review.glideScore).toBe(70);
});
