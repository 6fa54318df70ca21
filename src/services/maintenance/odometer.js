import {
  deleteOdometerEntries,
  getLatestOdometerReading,
  saveOdometerReading,
} from "../../database/odometerRepository";
import { sumTripUsage } from "../../database/tripUsageRepository";
import { getClockDate } from "../../utils/calendarDates";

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
  const { distanceMi } = await sumTripUsage(database, {
    carId,
    fromAt: reading.at,
    toAt,
  });
  return {
    odometerMi: reading.odometerMi + distanceMi,
    source: reading.source,
    isEstimate: distanceMi > 0,
  };
};
