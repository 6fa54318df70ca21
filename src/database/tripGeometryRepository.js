import { z } from "zod";
import { selectRow, upsertRow } from "./rowMapping";

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const routePointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  engineOn: z.boolean().nullable(),
});

const hardBrakeEventSchema = z.object({
  t: z.number(),
  cause: z.enum(["deceleration", "regenLimit"]),
  speedKmh: z.number().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

export const TRIP_GEOMETRY_TABLE = {
  name: "tripGeometries",
  jsonColumns: {
    routePoints: z.array(routePointSchema),
    events: z.array(hardBrakeEventSchema),
  },
};

/** Saves the geometry of the trip `tripId`, replacing an earlier one. */
export const saveTripGeometry = (database, tripId, { routePoints, events }) =>
  upsertRow(database, TRIP_GEOMETRY_TABLE, { tripId, routePoints, events });

/** Returns `{ routePoints, events }` of the trip `tripId`, or null. */
export const getTripGeometry = (database, tripId) =>
  selectRow(
    database,
    TRIP_GEOMETRY_TABLE,
    "SELECT routePoints, events FROM tripGeometries WHERE tripId = ?",
    [tripId],
  );
