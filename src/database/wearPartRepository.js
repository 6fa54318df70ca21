import { deleteRow, insertRow, selectRow, updateRow } from "./rowMapping";

const WEAR_PART_TABLE = { name: "wearParts" };

export const insertWearPart = (database, part) =>
  insertRow(database, WEAR_PART_TABLE, part);

export const updateWearPart = (database, partId, changes) =>
  updateRow(database, WEAR_PART_TABLE, partId, changes);

/** Deletes the part. Its service records stay, with `partId` null. */
export const deleteWearPart = (database, partId) =>
  deleteRow(database, WEAR_PART_TABLE, partId);

export const getWearPart = (database, partId) =>
  selectRow(database, WEAR_PART_TABLE, "SELECT * FROM wearParts WHERE id = ?", [
    partId,
  ]);

export const listWearParts = (database, carId) =>
  database.all("SELECT * FROM wearParts WHERE carId = ? ORDER BY rowid", [
    carId,
  ]);
