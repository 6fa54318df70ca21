import { z } from "zod";
import { deleteUnusedRoutes } from "../../database/routeRepository";
import { deleteTrip, updateTrip } from "../../database/tripRepository";
import { buildTextSchema } from "../../utils/fieldSchemas";
import { recomputeWeeklyReview } from "../review/weeklyReviews";

const MAX_TRIP_NAME_LENGTH = 60;

export const tripNameFormSchema = z.object({
  name: buildTextSchema({ maxLength: MAX_TRIP_NAME_LENGTH }),
});

/** Sets the name of the trip `tripId`. An empty `name` restores the automatic title. */
export const renameTrip = ({ database }, { tripId, name }) =>
  updateTrip(database, tripId, { name: name === "" ? null : name });

/** Deletes `trip` with its samples, and updates the review of its week. */
export const removeTrip = ({ database }, { id, carId, weekStart }) =>
  database.transact(async (transaction) => {
    await deleteTrip(transaction, id);
    await deleteUnusedRoutes(transaction);
    await recomputeWeeklyReview(transaction, { carId, weekStart });
  });
