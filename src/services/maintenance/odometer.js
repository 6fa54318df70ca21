import {
  deleteOdometerEntries,
  getLatestOdometerReading,
  getNextOdometerReading,
  saveOdometerReading,
} from "../../database/odometerRepository";
import { sumTripUsage } from "../../database/tripUsageRepository";
import { getClockDate } from "../../utils/calendarDates";
import { MS_PER_DAY } from "../../utils/units";

const MAX_DAILY_DISTANCE_MI = 1000;
// Drivers round, and copy a service's value from an invoice written hours earlier.
const MAX_DECREASE_MI = 100;

/** Returns false when the `earlier` or the `later` reading must be mistyped. */
export const areReadingsConsistent = (earlier, later) => {
  const distanceMi = later.odometerMi - earlier.odometerMi;
  const dayCount = Math.max((later.at - earlier.at) / MS_PER_DAY, 1);
  return (
    distanceMi >= -MAX_DECREASE_MI &&
    distanceMi <= MAX_DAILY_DISTANCE_MI * dayCount
  );
};

/** Stores `reading`: `{ carId, at, odometerMi, source }` and an optional `serviceRecordId`. */
export const recordOdometer = ({ database, platform }, reading) =>
  saveOdometerReading(database, {
    id: platform.createId(),
    date: getClockDate(platform.clock, reading.at),
    ...reading,
  });

/** Stores the `odometerMi` that the driver reads from the dashboard now. It corrects an earlier entry of the same day. */
export const enterOdometer = ({ database, platform }, { carId, odometerMi }) =>
  database.transact(async (transaction) => {
    const at = platform.clock.getTimeMs();
    const date = getClockDate(platform.clock, at);
    await deleteOdometerEntries(transaction, { carId, date });
    await recordOdometer(
      { database: transaction, platform },
      { carId, at, odometerMi, source: "driver" },
    );
  });

/** Returns a reading's `odometerMi` plus the trips from its `at` until `toAt`. */
const addTripsToReading = async (database, { carId, at, odometerMi }, toAt) => {
  const usage = await sumTripUsage(database, { carId, fromAt: at, toAt });
  return odometerMi + usage.distanceMi;
};

/**
 * Returns `{ odometerMi, source, isEstimate }` at the instant `toAt`, by
 * default after every record: the latest reading plus the trips since.
 * Returns null without a reading.
 */
export const getOdometer = async (
  database,
  { carId, toAt = Number.MAX_SAFE_INTEGER },
) => {
  const reading = await getLatestOdometerReading(database, { carId, toAt });
  if (!reading) return null;
  const odometerMi = await addTripsToReading(database, reading, toAt);
  return {
    odometerMi,
    source: reading.source,
    isEstimate: odometerMi > reading.odometerMi,
  };
};

/**
 * Estimates the odometer at the instant `at`. The distance between the adjacent
 * readings that no trip recorded is spread evenly over their time span. Returns
 * null without an earlier reading, or when the two readings are inconsistent.
 */
export const estimatePastOdometerMi = async (database, { carId, at }) => {
  const earlier = await getLatestOdometerReading(database, { carId, toAt: at });
  if (earlier === null) return null;
  const recordedMi = await addTripsToReading(database, earlier, at);
  const later = await getNextOdometerReading(database, { carId, afterAt: at });
  if (later === null) return recordedMi;
  if (!areReadingsConsistent(earlier, later)) return null;
  const unrecordedMi =
    later.odometerMi - (await addTripsToReading(database, earlier, later.at));
  return (
    recordedMi + (unrecordedMi * (at - earlier.at)) / (later.at - earlier.at)
  );
};
