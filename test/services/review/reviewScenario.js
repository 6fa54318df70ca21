import { createFakePlatform } from "../../../dev/fakes/fakePlatform";
import { insertCar } from "../../../src/database/carRepository";
import { insertTrip } from "../../../src/database/tripRepository";
import { listWeeklyReviews } from "../../../src/database/weeklyReviewRepository";
import { reconcileWeeklyReviews } from "../../../src/services/review/weeklyReviews";
import { buildCar, buildTrip } from "../../helpers/builders";
import { createTestServices } from "../../helpers/testDatabase";

/** Returns services that hold the car "car-1", with shorthands that take ISO instants. */
export const createReviewScenario = async (platformOverrides) => {
  const services = await createTestServices(
    createFakePlatform(platformOverrides),
  );
  const { database, platform } = services;
  await insertCar(database, buildCar());

  const addTrip = (startInstant, overrides) => {
    const startAt = Date.parse(startInstant);
    return insertTrip(
      database,
      buildTrip({
        id: platform.createId(),
        startAt,
        utcOffsetMin: platform.clock.getUtcOffsetMin(startAt),
        ...overrides,
      }),
    );
  };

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
