import SPEED_BANDS from "../../assets/data/baselineSpeedBands.json";
import { updateCar } from "../../database/carRepository";
import {
  listTripsOfWeek,
  listTripWeekStarts,
  updateTrip,
} from "../../database/tripRepository";
import { deleteWeeklyReview } from "../../database/weeklyReviewRepository";
import { getModelProfile } from "../vehicle/modelTable";

/** Returns the driver's reference MPG for `car`, else the model's rating, else null. */
export const getReferenceMpg = (car, profile = getModelProfile(car)) =>
  car.referenceMpg ?? profile.combinedMpg;

/** Returns the fuel that an average driver would use on `trip`, or null when it cannot be compared. */
export const calculateBaselineGal = (trip, referenceMpg) => {
  if (referenceMpg === null || trip.fuelGal === null) return null;
  const { mpgFactor } = SPEED_BANDS.findLast(
    (band) => trip.avgSpeedMph >= band.fromSpeedMph,
  );
  return trip.meteredDistanceMi / (referenceMpg * mpgFactor);
};

/**
 * Saves the driver's `referenceMpg`, or null for the model's rating, and applies
 * it to all trips of `car`. Their weekly reviews are deleted, and the next
 * `reconcileWeeklyReviews` generates them again.
 */
export const saveReferenceMpg = (database, car, referenceMpg) =>
  database.transact(async (transaction) => {
    const carId = car.id;
    const effectiveMpg = getReferenceMpg({ ...car, referenceMpg });
    await updateCar(transaction, carId, { referenceMpg });
    for (const weekStart of await listTripWeekStarts(transaction, { carId })) {
      const week = { carId, weekStart };
      for (const trip of await listTripsOfWeek(transaction, week)) {
        await updateTrip(transaction, trip.id, {
          baselineGal: calculateBaselineGal(trip, effectiveMpg),
        });
      }
      await deleteWeeklyReview(transaction, week);
    }
  });
