import { deleteRow, selectRow, updateRow, upsertRow } from "./rowMapping";

const SERVICE_RECORD_TABLE = { name: "serviceRecords" };

const NEWEST_FIRST = "ORDER BY date DESC, at DESC, rowid DESC";

export const upsertServiceRecord = (database, record) =>
  upsertRow(database, SERVICE_RECORD_TABLE, record);

/** Deletes the record and, by cascade, its expense and its odometer reading. */
export const deleteServiceRecord = (database, recordId) =>
  deleteRow(database, SERVICE_RECORD_TABLE, recordId);

export const updateServiceCost = (database, recordId, costMinor) =>
  updateRow(database, SERVICE_RECORD_TABLE, recordId, { costMinor });

export const updateServicePartName = (database, partId, partName) =>
  database.run("UPDATE serviceRecords SET partName = ? WHERE partId = ?", [
    partName,
    partId,
  ]);

/** Returns the newest `limit` records of the car, or of its part `partId`, newest first. */
export const listServiceRecords = (database, { carId, partId = null, limit }) =>
  database.all(
    `SELECT * FROM serviceRecords
     WHERE carId = ? AND (? IS NULL OR partId = ?) ${NEWEST_FIRST} LIMIT ?`,
    [carId, partId, partId, limit],
  );

export const getLastService = (database, partId) =>
  selectRow(
    database,
    SERVICE_RECORD_TABLE,
    `SELECT * FROM serviceRecords WHERE partId = ? ${NEWEST_FIRST} LIMIT 1`,
    [partId],
  );

/** Returns the newest record of each of the car's parts that has one. */
export const listLastServices = (database, carId) =>
  database.all(
    `SELECT record.* FROM wearParts AS part
     CROSS JOIN serviceRecords AS record ON record.id = (
       SELECT id FROM serviceRecords WHERE partId = part.id ${NEWEST_FIRST} LIMIT 1
     )
     WHERE part.carId = ?`,
    [carId],
  );
