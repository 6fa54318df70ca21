import {
  findLargestLoss,
  loadTripDetail,
} from "../../../src/services/trips/tripDetail";
import { buildTrip } from "../../helpers/builders";
import {
  buildRun,
  createServicesWithTrips,
  HOME,
} from "../../helpers/tripRecords";

test("loadTripDetail returns null for an unknown tripId", async () => {
  const { database } = await createServicesWithTrips();

  expect(await loadTripDetail(database, "unknown")).toBeNull();
});

test("loadTripDetail finds the place at one end of a trip that is not regular", async () => {
  const trip = buildRun("2027-01-05");
  const { database } = await createServicesWithTrips([trip], [HOME]);

  expect(await loadTripDetail(database, trip.id)).toMatchObject({
    fromPlace: HOME,
    toPlace: null,
    regularTrip: null,
  });
});

test("findLargestLoss returns the cause with the most gallons", () => {
  const trip = buildTrip({
    warmupLossGal: 0.01,
    acLossGal: null,
    speedLossGal: 0.03,
  });

  expect(findLargestLoss(trip)).toMatchObject({ key: "speed", gallons: 0.03 });
});

test("findLargestLoss ignores a loss that rounds to 0.00 gal", () => {
  expect(findLargestLoss(buildTrip({ warmupLossGal: 0.004 }))).toBeNull();
});
