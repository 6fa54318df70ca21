import { createFakePlatform } from "../../../dev/fakes/fakePlatform";
import { listWeeklyReviews } from "../../../src/database/weeklyReviewRepository";
import { reconcileWeeklyReviews } from "../../../src/services/review/weeklyReviews";
import { createServicesWithCar, insertTripAt } from "../../helpers/carRecords";

/** Returns services that hold the car "car-1", with shorthands that take ISO instants. */
export const createReviewScenario = async (platformOverrides) => {
  const services = await createServicesWithCar(
    createFakePlatform(platformOverrides),
  );
  const { database, platform } = services;

  const addTrip = (startInstant, overrides) =>
    insertTripAt(services, startInstant, {
      id: platform.createId(),
      utcOffsetMin: platform.clock.getUtcOffsetMin(Date.parse(startInstant)),
      ...overrides,
    });

  const reconcileAt = (instant) => {
    platform.clock.jumpWallTime(
      Date.parse(instant) - platform.clock.getTimeMs(),
    );
    return reconcileWeeklyReviews(services);
  };

  const listReviews = (carId = "car-1") =>
    listWeeklyReviews(database, { carId, limit: 100 });

  return { ...services, addTrip, reconcileAt, listReviews };
};
