import { median, modeFast } from "simple-statistics";
import {
  getDrivingCheckAt,
  getLatestModuleReading,
  listBandResistances,
  listRecentResistances,
  listTemperatureBands,
  listWeakModuleReadings,
} from "../../database/batteryReadingRepository";
import { listDiagnosticSnapshots } from "../../database/diagnosticSnapshotRepository";
import { MS_PER_DAY } from "../../utils/units";
import { COMPARED_READING_COUNT, compareResistances } from "./resistanceTrend";
import { buildTrendPoints } from "./trendPoints";
import { PACK_CODE_GROUP } from "./troubleCodes/hybridCodeGroups";

// The most common band among this many trips stands for the current season.
const RECENT_READING_COUNT = 20;
// A weak module shows only under a sustained load, so a finding expires after both limits.
const WEAK_FINDING_DAYS = 30;
const WEAK_FINDING_TRIP_COUNT = 10;
// Bounds the search for an ECU's latest answer.
const SEARCHED_SCAN_COUNT = 10;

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

/** Returns the instant before which weak module findings have expired. */
const getFindingCutoffAt = async (
  database,
  { carId, drivingReading, stoppedReading },
) => {
  const maxAgeMs = WEAK_FINDING_DAYS * MS_PER_DAY;
  // A stopped check misses most weak modules, so it counts only on a car without a check while driving.
  if (drivingReading === null) return (stoppedReading?.at ?? 0) - maxAgeMs;
  const oldestRecentAt = await getDrivingCheckAt(database, {
    carId,
    offset: WEAK_FINDING_TRIP_COUNT - 1,
  });
  return Math.min(drivingReading.at - maxAgeMs, oldestRecentAt ?? 0);
};

/** Returns the newest `reading` of the module flagged most often since `fromAt`, with its `flagCount`, or null. */
const getWeakFinding = async (database, { carId, fromAt }) => {
  const readings = await listWeakModuleReadings(database, { carId, fromAt });
  if (readings.length === 0) return null;
  const index = modeFast(readings.map((reading) => reading.weakModuleIndex));
  const matches = readings.filter(
    (reading) => reading.weakModuleIndex === index,
  );
  return { reading: matches[0], flagCount: matches.length };
};

/** Returns a code that concerns the pack, from the latest scan that its ECU answered, or null. */
const findPackCode = async (database, carId) => {
  const snapshots = await listDiagnosticSnapshots(database, {
    carId,
    limit: SEARCHED_SCAN_COUNT,
  });
  const currentEntries = snapshots.flatMap(({ codes }, index) => {
    const laterSnapshots = snapshots.slice(0, index);
    return codes.filter(({ ecu }) =>
      laterSnapshots.every(({ failedEcus }) => failedEcus.includes(ecu)),
    );
  });
  const entry = currentEntries.find(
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
  const fromAt = await getFindingCutoffAt(database, {
    carId,
    drivingReading,
    stoppedReading,
  });
  const weakFinding = await getWeakFinding(database, { carId, fromAt });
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
