import { listCars } from "../../database/carRepository";
import {
  listTripsOfWeek,
  listTripWeekStarts,
} from "../../database/tripRepository";
import {
  deleteWeeklyReview,
  getWeeklyReview,
  listWeeklyReviews,
  saveWeeklyReview,
} from "../../database/weeklyReviewRepository";
import { reconcileReviewReminders } from "./reviewReminders";
import { getCurrentWeekStart } from "./reviewWeek";
import { summarizeWeek } from "./weekSummary";

/** Reviews each finished week with a trip that follows the latest stored review of `carId`. */
const generateMissingReviews = async ({ database, platform }, carId) => {
  const currentWeekStart = getCurrentWeekStart(platform.clock);
  const [latestReview] = await listWeeklyReviews(database, { carId, limit: 1 });
  const weekStarts = await listTripWeekStarts(database, {
    carId,
    afterWeekStart: latestReview?.weekStart,
  });
  for (const weekStart of weekStarts) {
    if (weekStart >= currentWeekStart) break;
    const trips = await listTripsOfWeek(database, { carId, weekStart });
    await saveWeeklyReview(database, {
      id: platform.createId(),
      carId,
      weekStart,
      ...summarizeWeek(trips),
    });
  }
};

/** Generates the missing reviews of every car, and schedules or cancels the Sunday notifications. */
export const reconcileWeeklyReviews = async (services) => {
  const { database, platform } = services;
  const cars = await listCars(database);
  for (const car of cars) {
    await database.transact((transaction) =>
      generateMissingReviews({ database: transaction, platform }, car.id),
    );
  }
  await reconcileReviewReminders(services, cars);
};

/**
 * Updates the stored review of `week`, a `{ carId, weekStart }`, from its
 * trips, or deletes it when none is left. A week without a review is left to
 * `reconcileWeeklyReviews`.
 */
export const recomputeWeeklyReview = (database, week) =>
  database.transact(async (transaction) => {
    const review = await getWeeklyReview(transaction, week);
    if (review === null) return;
    const trips = await listTripsOfWeek(transaction, week);
    if (trips.length === 0) {
      await deleteWeeklyReview(transaction, week);
    } else {
      await saveWeeklyReview(transaction, {
        ...review,
        ...summarizeWeek(trips),
      });
    }
  });
