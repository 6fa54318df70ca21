import { sumTripsByPeriod } from "../../database/costRepository";
import { listDailyOdometerReadings } from "../../database/odometerRepository";
import { addCalendarDays, countDaysBetween } from "../../utils/calendarDates";
import { areReadingsConsistent } from "../maintenance/odometer";

/** Drops both readings of each inconsistent pair, since either may be the mistyped one. */
const dropInconsistentReadings = (readings) =>
  readings.filter(
    (reading, index) =>
      areReadingsConsistent(readings[index - 1] ?? reading, reading) &&
      areReadingsConsistent(reading, readings[index + 1] ?? reading),
  );

/** Returns the odometer at the end of `date`: linear between two of `readings`, and constant outside them. */
const interpolateOdometerMi = (readings, date) => {
  const earlier = readings.findLast((reading) => reading.date <= date);
  const later = readings.find((reading) => reading.date > date);
  if (!earlier || !later) return (earlier ?? later).odometerMi;
  const dailyDistanceMi =
    (later.odometerMi - earlier.odometerMi) /
    countDaysBetween(earlier.date, later.date);
  return (
    earlier.odometerMi + dailyDistanceMi * countDaysBetween(earlier.date, date)
  );
};

const measureOdometerDistanceMi = (readings, { fromDate, toDate }) => {
  if (readings.length === 0) return 0;
  const startMi = interpolateOdometerMi(
    readings,
    addCalendarDays(fromDate, -1),
  );
  return Math.max(interpolateOdometerMi(readings, toDate) - startMi, 0);
};

/**
 * Returns each of `periods` with its `dayCount`, the sums of sumTripsByPeriod,
 * and its `distanceMi`: the `odometerDistanceMi` plus the trips that the
 * odometer readings do not span.
 */
export const measurePeriodUsage = async (
  database,
  { carId, periods, fuelSpan },
) => {
  const [fromDate] = periods.map((period) => period.fromDate).sort();
  const readings = dropInconsistentReadings(
    await listDailyOdometerReadings(database, { carId, fromDate }),
  );
  const odometerSpan = {
    fromDate: readings[0]?.date ?? null,
    toDate: readings.at(-1)?.date ?? null,
  };
  const periodSums = await sumTripsByPeriod(database, {
    carId,
    periods,
    fuelSpan,
    odometerSpan,
  });

  return periods.map((period, index) => {
    const tripSums = periodSums[index];
    const odometerDistanceMi = measureOdometerDistanceMi(readings, period);
    return {
      ...period,
      ...tripSums,
      dayCount: countDaysBetween(period.fromDate, period.toDate) + 1,
      odometerDistanceMi,
      distanceMi:
        odometerDistanceMi > 0
          ? odometerDistanceMi + tripSums.distanceOutsideOdometerMi
          : tripSums.recordedDistanceMi,
    };
  });
};
