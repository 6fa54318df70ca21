import { median, modeFast } from "simple-statistics";
import {
  getLatestModuleReading,
  listBandResistances,
  listRecentResistances,
  listTemperatureBands,
  listWeakModuleReadings,
} from "../../database/batteryReadingRepository";
import { MS_PER_DAY } from "../../utils/units";
import { getLatestSnapshot } from "./diagnostics";
import { COMPARED_READING_COUNT, compareResistances } from "./resistanceTrend";
import { buildTrendPoints } from "./trendPoints";
import { PACK_CODE_GROUP } from "./troubleCodes/hybridCodeGroups";

// The most common band among this many trips stands for the current season.
const RECENT_READING_COUNT = 20;
// A weak module shows only under a sustained load, so one gentle trip does not clear it.
const WEAK_FINDING_DAYS = 30;

const compareWithinBand = async (database, { carId, temperatureBandC }) => {
  if (temperatureBandC === null) return null;
  const query = { carId, temperatureBandC, limit: COMPARED_READING_COUNT };
  return compareResistances(
    await listBandResistances(database, query),
    await listBandResistances(database, { ...query, isNewestFirst: true }),
  );
};

const getResistanceSummary = async (database, carId) => {
  const readings = await listRecentResistances(database, {
    carId,
    limit: RECENT_READING_COUNT,
  });
  if (readings.length === 0) return null;
  const temperatureBandC = modeFast(
    readings.map((reading) => reading.temperatureBandC),
  );
  return {
    latestReading: readings[0],
    temperatureBandC,
    comparison: await compareWithinBand(database, { carId, temperatureBandC }),
  };
};

/** Returns the newest `reading` of the module flagged most often shortly before `lastCheckAt`, with its `flagCount`, or null. */
const getWeakFinding = async (database, { carId, lastCheckAt }) => {
  const readings = await listWeakModuleReadings(database, {
    carId,
    fromAt: lastCheckAt - WEAK_FINDING_DAYS * MS_PER_DAY,
  });
  if (readings.length === 0) return null;
  const index = modeFast(readings.map((reading) => reading.weakModuleIndex));
  const matches = readings.filter(
    (reading) => reading.weakModuleIndex === index,
  );
  return { reading: matches[0], flagCount: matches.length };
};

/** Returns a code of the latest scan that concerns the pack, or null. */
const findPackCode = async (database, carId) => {
  const snapshot = await getLatestSnapshot(database, carId);
  const entry = snapshot?.codes.find(
    ({ code }) => code in PACK_CODE_GROUP.descriptions,
  );
  return entry?.code ?? null;
};

/**
 * Returns the car's `resistance` summary, `weakFinding` and `packCode`, and its
 * latest module voltages as `drivingReading` and `stoppedReading`. Each may be null.
 */
export const getBatteryHealth = async (database, carId) => {
  const [resistance, drivingReading, stoppedReading] = await Promise.all([
    getResistanceSummary(database, carId),
    getLatestModuleReading(database, { carId, source: "trip" }),
    getLatestModuleReading(database, { carId, source: "moduleCheck" }),
  ]);
  // A stopped check misses most weak modules, so it never ages out a finding from a drive.
  const lastCheckAt = (drivingReading ?? stoppedReading)?.at ?? 0;
  const weakFinding = await getWeakFinding(database, { carId, lastCheckAt });
  const packCode = await findPackCode(database, carId);
  return { resistance, weakFinding, packCode, drivingReading, stoppedReading };
};

/** Returns the chart `points` and the `comparison` of one temperature band, and all `bands` that have readings. */
export const getResistanceHistory = async (database, query) => {
  const readings = await listBandResistances(database, query);
  return {
    bands: await listTemperatureBands(database, query.carId),
    comparison: await compareWithinBand(database, query),
    points: buildTrendPoints(
      readings.map(({ at, resistanceMOhm }) => ({ at, value: resistanceMOhm })),
      median,
    ),
  };
};
