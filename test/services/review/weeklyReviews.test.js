import { insertCar, updateCar } from "../../../src/database/carRepository";
import { deleteTrip } from "../../../src/database/tripRepository";
import { recomputeWeeklyReview } from "../../../src/services/review/weeklyReviews";
import { saveReferenceMpg } from "../../../src/services/trips/baseline";
import { completeTrip } from "../../../src/services/trips/tripCompletion";
import { buildCar } from "../../helpers/builders";
import { buildTrace, reduceSamples } from "../../helpers/sampleTraces";
import { createReviewScenario } from "./reviewScenario";

const TUESDAY = "2027-01-05T13:00Z";
const SUNDAY_18_00 = "2027-01-10T18:00Z";

let scenario;

beforeEach(async () => {
  scenario = await createReviewScenario();
});

test("a week is not reviewed before Sunday 18:00", async () => {
  await scenario.addTrip(TUESDAY);

  await scenario.reconcileAt("2027-01-10T17:59Z");

  expect(await scenario.listReviews()).toEqual([]);
});

test("a week without trips produces no review", async () => {
  await scenario.reconcileAt(SUNDAY_18_00);

  expect(await scenario.listReviews()).toEqual([]);
});

test("a second reconciliation changes nothing", async () => {
  await scenario.addTrip(TUESDAY);
  await scenario.reconcileAt(SUNDAY_18_00);
  const [review] = await scenario.listReviews();

  await scenario.reconcileAt("2027-01-11T08:00Z");

  expect(await scenario.listReviews()).toEqual([review]);
});

test("a trip that starts on Sunday after 18:00 belongs to the next week", async () => {
  await scenario.addTrip("2027-01-10T17:55Z", { distanceMi: 3 });
  await scenario.addTrip("2027-01-10T19:00Z", { distanceMi: 7 });

  await scenario.reconcileAt("2027-01-17T18:00Z");

  expect(await scenario.listReviews()).toMatchObject([
    { weekStart: "2027-01-10", distanceMi: 7 },
    { weekStart: "2027-01-03", distanceMi: 3 },
  ]);
});

test("a trip that completes after its week was reviewed joins that review", async () => {
  await scenario.addTrip(TUESDAY);
  const trip = await scenario.addTrip("2027-01-10T17:55Z", {
    state: "recording",
  });
  await scenario.reconcileAt(SUNDAY_18_00);
  const samples = buildTrace([{ durationSec: 600 }], 1);

  await completeTrip(scenario, {
    trip,
    car: buildCar(),
    totals: reduceSamples(samples),
    samples,
    endAt: trip.startAt + 600_000,
    state: "ended",
  });
  await scenario.reconcileAt("2027-01-10T18:05Z");

  expect(await scenario.listReviews()).toMatchObject([{ tripCount: 2 }]);
});

test("after three weeks unopened, each week with a trip gets its review", async () => {
  await scenario.addTrip(TUESDAY);
  await scenario.addTrip("2027-01-19T13:00Z");

  await scenario.reconcileAt("2027-01-26T09:00Z");

  expect(await scenario.listReviews()).toMatchObject([
    { weekStart: "2027-01-17" },
    { weekStart: "2027-01-03" },
  ]);
});

test("a trip stays in its week after a time zone change", async () => {
  await scenario.addTrip("2027-01-10T17:00Z");
  scenario.platform.clock.setUtcOffsetMin(540);

  await scenario.reconcileAt("2027-01-20T12:00Z");

  expect(await scenario.listReviews()).toMatchObject([
    { weekStart: "2027-01-03" },
  ]);
});

test("savings use the price of each trip, not the current price", async () => {
  await scenario.addTrip(TUESDAY, { fuelPriceMilli: 4000 });
  await scenario.addTrip("2027-01-06T13:00Z", { fuelPriceMilli: 5000 });
  await updateCar(scenario.database, "car-1", { fuelPriceMilli: 9000 });

  await scenario.reconcileAt(SUNDAY_18_00);

  // Each trip saves 0.05 gal.
  expect(await scenario.listReviews()).toMatchObject([
    { moneySavedMinor: 20 + 25 },
  ]);
});

test("each car is reviewed from its own trips", async () => {
  await insertCar(scenario.database, buildCar({ id: "car-2" }));
  await scenario.addTrip(TUESDAY, { distanceMi: 3 });
  await scenario.addTrip(TUESDAY, { distanceMi: 7, carId: "car-2" });

  await scenario.reconcileAt(SUNDAY_18_00);

  expect(await scenario.listReviews("car-1")).toMatchObject([
    { distanceMi: 3 },
  ]);
  expect(await scenario.listReviews("car-2")).toMatchObject([
    { distanceMi: 7 },
  ]);
});

test("a new referenceMpg applies to existing reviews", async () => {
  await scenario.addTrip(TUESDAY, { avgSpeedMph: 25 });
  await scenario.reconcileAt(SUNDAY_18_00);

  await saveReferenceMpg(scenario.database, buildCar(), 25);
  await scenario.reconcileAt(SUNDAY_18_00);

  expect(await scenario.listReviews()).toMatchObject([
    { baselineMpg: expect.closeTo(26) },
  ]);
});

describe("recomputeWeeklyReview", () => {
  const deleteReviewedTrip = async (trip) => {
    await scenario.reconcileAt(SUNDAY_18_00);
    await deleteTrip(scenario.database, trip.id);
    await recomputeWeeklyReview(scenario.database, trip);
  };

  test("removes a deleted trip from the review", async () => {
    await scenario.addTrip(TUESDAY, { distanceMi: 3 });

    await deleteReviewedTrip(await scenario.addTrip("2027-01-06T13:00Z"));

    expect(await scenario.listReviews()).toMatchObject([
      { tripCount: 1, distanceMi: 3 },
    ]);
  });

  test("deletes the review with its last trip", async () => {
    await deleteReviewedTrip(await scenario.addTrip(TUESDAY));

    expect(await scenario.listReviews()).toEqual([]);
  });
});
