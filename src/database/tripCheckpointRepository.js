import { z } from "zod";
import { selectRow, upsertRow } from "./rowMapping";

const TRIP_CHECKPOINT_TABLE = {
  name: "tripCheckpoints",
  jsonColumns: { totals: z.json(), healthResult: z.json() },
};

export const saveTripCheckpoint = (database, checkpoint) =>
  upsertRow(database, TRIP_CHECKPOINT_TABLE, checkpoint);

export const getTripCheckpoint = (database, tripId) =>
  selectRow(
    database,
    TRIP_CHECKPOINT_TABLE,
    "SELECT * FROM tripCheckpoints WHERE tripId = ?",
    [tripId],
  );

export const deleteTripCheckpoint = (database, tripId) =>
  database.run("DELETE FROM tripCheckpoints WHERE tripId = ?", [tripId]);
