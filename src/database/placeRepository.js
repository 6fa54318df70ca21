import { deleteRow, selectRows, upsertRow } from "./rowMapping";

const PLACE_TABLE = { name: "places" };

export const upsertPlace = (database, place) =>
  upsertRow(database, PLACE_TABLE, place);

/** Deletes the place and, by cascade, its routes. Their trips remain. */
export const deletePlace = (database, placeId) =>
  deleteRow(database, PLACE_TABLE, placeId);

export const listPlaces = (database) =>
  selectRows(
    database,
    PLACE_TABLE,
    "SELECT * FROM places ORDER BY name COLLATE NOCASE, id",
  );
