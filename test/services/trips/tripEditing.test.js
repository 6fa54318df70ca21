import { insertSamples } from "../../../src/database/sampleRepository";
import { getTrip } from "../../../src/database/tripRepository";
import { getWeeklyReview } from "../../../src/database/weeklyReviewRepository";
import { reconcileWeeklyReviews } from "../../../src/services/review/weeklyReviews";
import {
  removeTrip,
  renameTrip,
  tripNameFormSchema,
} from "../../../src/services/trips/tripEditing";
import {
  buildDatedTrip,
  createServicesWithTrips,
} from "../../helpers/tripRecords";

const TRIP = buildDatedTrip("2026-12-29", { name: "Airport", fuelGal: 0.4 });
const OTHER_TRIP = buildDatedTrip("2026-12-30");

test.each([
  ["  Mom's house; 100% ", "Mom's house; 100%"],
  ["   ", null],
])("renaming to %j stores %j", async (name, expectedName) => {
  const services = await createServicesWithTrips([TRIP]);

  await renameTrip(services, {
    tripId: TRIP.id,
    ...tripNameFormSchema.parse({ name }),
  });

  expect((await getTrip(services.database, TRIP.id)).name).toBe(expectedName);
});

test("tripNameFormSchema refuses 61 characters", () => {
  const { error } = tripNameFormSchema.safeParse({ name: "x".repeat(61) });

  expect(error.issues[0].message).toBe("Keep it to 60 characters or fewer.");
});

test("removeTrip deletes the samples", async () => {
  const services = await createServicesWithTrips([TRIP]);
  await insertSamples(services.database, TRIP.id, [{ t: 0, isGap: false }]);

  await removeTrip(services, TRIP);

  expect(await services.database.all("SELECT * FROM samples")).toEqual([]);
});

test("removeTrip recomputes the weekly review from the remaining trips", async () => {
  const services = await createServicesWithTrips([TRIP, OTHER_TRIP]);
  await reconcileWeeklyReviews(services);

  await removeTrip(services, TRIP);

  expect(await getWeeklyReview(services.database, TRIP)).toMatchObject({
    tripCount: 1,
    mpg: 50,
  });
});
