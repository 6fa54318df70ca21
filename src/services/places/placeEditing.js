import { z } from "zod";
import { deletePlace, upsertPlace } from "../../database/placeRepository";
import { buildTextSchema } from "../../utils/fieldSchemas";
import { rematchAllTrips } from "../trips/regularTrips";

export const MIN_PLACE_RADIUS_M = 50;
export const MAX_PLACE_RADIUS_M = 500;
// Covers a parking lot plus the error of a first GPS fix.
export const DEFAULT_PLACE_RADIUS_M = 150;
const MAX_PLACE_NAME_LENGTH = 40;

/** Returns the schema of the place form. `name` must differ from the names of `otherPlaces`. */
export const buildPlaceFormSchema = (otherPlaces) => {
  const usedNames = otherPlaces.map(({ name }) => name.toLowerCase());
  return z.object({
    name: buildTextSchema({
      maxLength: MAX_PLACE_NAME_LENGTH,
      requiredMessage: "Give this place a name.",
    }).refine(
      (name) => !usedNames.includes(name.toLowerCase()),
      "You already have a place with this name.",
    ),
    radiusM: z.int().min(MIN_PLACE_RADIUS_M).max(MAX_PLACE_RADIUS_M),
  });
};

/** Saves `place`, which is new when it has no `id`, and matches all trips again. */
export const savePlace = ({ database, platform }, place) =>
  database.transact(async (transaction) => {
    const { id = platform.createId(), name, lat, lng, radiusM } = place;
    await upsertPlace(transaction, { id, name, lat, lng, radiusM });
    await rematchAllTrips({ database: transaction, platform });
  });

/** Deletes the place `placeId` and matches all trips again. No trip is deleted. */
export const removePlace = ({ database, platform }, placeId) =>
  database.transact(async (transaction) => {
    await deletePlace(transaction, placeId);
    await rematchAllTrips({ database: transaction, platform });
  });
