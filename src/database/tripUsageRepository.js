import {
  MAX_HALF_TRIP_MS,
  USAGE_PERIOD_MS,
} from "./migrations/version1/usageTables";

/** Selects the trips whose midpoint is at or after the parameter `from` and before the parameter `to`. */
const buildTripSelect = (from, to) => `
  SELECT distanceMi, frictionEnergyKj FROM trips
  WHERE carId = ?1 AND startAt BETWEEN ${from} - ${MAX_HALF_TRIP_MS} AND ${to}
    AND (startAt + endAt) / 2 BETWEEN ${from} AND ${to} - 1`;

const SUM_USAGE_SQL = `
  SELECT TOTAL(distanceMi) AS distanceMi,
         TOTAL(frictionEnergyKj) AS frictionEnergyKj
  FROM (
    ${buildTripSelect("?2", "?3")}
    UNION ALL
    SELECT distanceMi, frictionEnergyKj FROM usagePeriods
    WHERE carId = ?1 AND startAt >= ?3 AND startAt < ?4
    UNION ALL
    ${buildTripSelect("?4", "?5")}
  )`;

const getPeriodStartAt = (at) => at - (at % USAGE_PERIOD_MS);

/**
 * Returns the `distanceMi` and `frictionEnergyKj` of the finished trips whose
 * midpoint lies after `fromAt` and at or before `toAt`. The midpoint decides
 * because drivers type an odometer value in a parked car, while the trip that
 * is about to begin, or has just arrived, is recording.
 */
export const sumTripUsage = (
  database,
  { carId, fromAt, toAt = Number.MAX_SAFE_INTEGER },
) => {
  // The range is split in three: trips, whole periods, trips. Any part may be empty.
  const periodsStartAt = Math.min(
    getPeriodStartAt(fromAt) + USAGE_PERIOD_MS,
    toAt + 1,
  );
  const periodsEndAt = Math.max(getPeriodStartAt(toAt), periodsStartAt);
  return database.get(SUM_USAGE_SQL, [
    carId,
    fromAt + 1,
    periodsStartAt,
    periodsEndAt,
    toAt + 1,
  ]);
};
