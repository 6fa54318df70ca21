import { z } from "zod";
import { selectRow, selectRows, upsertRow } from "./rowMapping";

export const BATTERY_READING_TABLE = {
  name: "batteryReadings",
  jsonColumns: { moduleVoltages: z.array(z.number()).min(1) },
};

const selectReading = (database, sql, params) =>
  selectRow(database, BATTERY_READING_TABLE, sql, params);

/** Inserts `reading`, or replaces the reading of the same trip. */
export const saveBatteryReading = (database, reading) =>
  upsertRow(database, BATTERY_READING_TABLE, reading);

export const getTripBatteryReading = (database, tripId) =>
  selectReading(database, "SELECT * FROM batteryReadings WHERE tripId = ?", [
    tripId,
  ]);

/** Returns the newest `limit` resistance readings, newest first. */
export const listRecentResistances = (database, { carId, limit }) =>
  database.all(
    `SELECT at, resistanceMOhm, battTempC, temperatureBandC FROM batteryReadings
     WHERE carId = ? AND resistanceMOhm IS NOT NULL ORDER BY at DESC LIMIT ?`,
    [carId, limit],
  );

/** Returns the resistance readings of one band, oldest first unless `isNewestFirst`. */
export const listBandResistances = (
  database,
  { carId, temperatureBandC, limit = -1, isNewestFirst = false },
) =>
  database.all(
    `SELECT at, resistanceMOhm FROM batteryReadings
     WHERE carId = ? AND temperatureBandC IS ? AND resistanceMOhm IS NOT NULL
     ORDER BY at ${isNewestFirst ? "DESC" : "ASC"} LIMIT ?`,
    [carId, temperatureBandC, limit],
  );

/** Returns `{ temperatureBandC, readingCount }` for each band that has a resistance, coldest first. */
export const listTemperatureBands = (database, carId) =>
  database.all(
    `SELECT temperatureBandC, COUNT(*) AS readingCount FROM batteryReadings
     WHERE carId = ? AND resistanceMOhm IS NOT NULL
     GROUP BY temperatureBandC ORDER BY temperatureBandC`,
    [carId],
  );

export const getLatestModuleReading = (database, { carId, source }) =>
  selectReading(
    database,
    `SELECT * FROM batteryReadings
     WHERE carId = ? AND source = ? AND moduleVoltages IS NOT NULL
     ORDER BY at DESC LIMIT 1`,
    [carId, source],
  );

/** Returns the `at` of the trip reading with module voltages at `offset` from the newest, or null. */
export const getDrivingCheckAt = async (database, { carId, offset }) => {
  const row = await database.get(
    `SELECT at FROM batteryReadings
     WHERE carId = ? AND source = 'trip' AND moduleVoltages IS NOT NULL
     ORDER BY at DESC LIMIT 1 OFFSET ?`,
    [carId, offset],
  );
  return row?.at ?? null;
};

/** Returns the readings since `fromAt` that flagged a module, newest first. */
export const listWeakModuleReadings = (database, { carId, fromAt }) =>
  selectRows(
    database,
    BATTERY_READING_TABLE,
    `SELECT * FROM batteryReadings
     WHERE carId = ? AND at >= ? AND weakModuleIndex IS NOT NULL
     ORDER BY at DESC`,
    [carId, fromAt],
  );
