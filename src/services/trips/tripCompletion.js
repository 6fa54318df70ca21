import { saveTripGeometry } from "../../database/tripGeometryRepository";
import { updateTrip } from "../../database/tripRepository";
import { deleteWeeklyReviewsFrom } from "../../database/weeklyReviewRepository";
import { getModelProfile } from "../vehicle/modelTable";
import { matchTripToRoute } from "./regularTrips";
import { buildTripGeometry } from "./tripGeometry";
import { summarizeTrip } from "./tripSummary";

const getEndpoints = (routePoints) => ({
  startLat: routePoints[0]?.lat ?? null,
  startLng: routePoints[0]?.lng ?? null,
  endLat: routePoints.at(-1)?.lat ?? null,
  endLng: routePoints.at(-1)?.lng ?? null,
});

/**
 * Saves the results, geometry and route of the inserted `trip` in one
 * transaction, and returns the completed Trip. `samples` are its stored
 * samples, and `state` is "ended" or "interrupted".
 */
export const completeTrip = (
  { database, platform },
  { trip, car, totals, samples, endAt, state },
) => {
  const geometry = buildTripGeometry(samples);
  const changes = {
    ...summarizeTrip({ totals, car, profile: getModelProfile(car) }),
    ...getEndpoints(geometry.routePoints),
    endAt,
    state,
  };
  return database.transact(async (transaction) => {
    await updateTrip(transaction, trip.id, changes);
    await saveTripGeometry(transaction, trip.id, geometry);
    // A trip can complete after its week was reviewed. reconcileWeeklyReviews
    // resumes after the latest stored review, so it generates these again.
    await deleteWeeklyReviewsFrom(transaction, trip);
    const completedTrip = { ...trip, ...changes };
    const routeId = await matchTripToRoute(
      { database: transaction, platform },
      completedTrip,
    );
    return { ...completedTrip, routeId };
  });
};
