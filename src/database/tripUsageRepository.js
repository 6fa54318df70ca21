import { MS_PER_DAY } from "../utils/units";

/**
 * Returns the `distanceMi` and `frictionEnergyKj` of the finished trips whose
 * midpoint lies after `fromAt` and at or before `toAt`. The midpoint decides
 * because drivers type an odometer value in a parked car, while the trip that
 * is about to begin, or has just arrived, is recording.
 */
export const sumTripUsage = (
  database,
  { carId, fromAt, toAt = Number.MAX_SAFE_INTEGER },
) =>
  database.get(
    `SELECT TOTAL(distanceMi) AS distanceMi,
            TOTAL(frictionEnergyKj) AS frictionEnergyKj
     FROM trips
     WHERE carId = ? AND startAt BETWEEN ? AND ?
       AND (startAt + endAt) / 2 BETWEEN ? AND ?`,
    [carId, fromAt - MS_PER_DAY, toAt, fromAt + 1, toAt],
  );
