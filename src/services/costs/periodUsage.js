import {
  interpolateOdometer,
  sumTripsByPeriod,
} from "../../database/costRepository";
import { addCalendarDays, countDaysBetween } from "../../utils/calendarDates";

// A larger daily mean, like a negative one, comes from a mistyped odometer reading.
const MAX_DAILY_DISTANCE_MI = 1000;

/** Returns `{ distanceMi, odometerDistanceMi }`: the period's distance and its part from the odometer. */
const selectDistance = (tripSums, odometerDistanceMi, dayCount) =>
  odometerDistanceMi > 0 &&
  odometerDistanceMi <= MAX_DAILY_DISTANCE_MI * dayCount
    ? {
        distanceMi: odometerDistanceMi + tripSums.distanceOutsideOdometerMi,
        odometerDistanceMi,
      }
    : { distanceMi: tripSums.recordedDistanceMi, odometerDistanceMi: 0 };

/**
 * Returns each of `periods` with its `dayCount`, the sums of sumTripsByPeriod,
 * and its distance: by odometer where that is known, else by recorded trips.
 */
export const measurePeriodUsage = async (
  database,
  { carId, periods, bounds },
) => {
  const previousDates = periods.map(({ fromDate }) =>
    addCalendarDays(fromDate, -1),
  );
  const odometerMiByDate = await interpolateOdometer(database, {
    carId,
    dates: [
      ...new Set([...previousDates, ...periods.map(({ toDate }) => toDate)]),
    ],
  });
  const tripSums = await sumTripsByPeriod(database, { carId, periods, bounds });

  return periods.map((period, index) => {
    const dayCount = countDaysBetween(previousDates[index], period.toDate);
    const startMi = odometerMiByDate[previousDates[index]];
    const odometerDistanceMi =
      startMi === null ? 0 : odometerMiByDate[period.toDate] - startMi;
    return {
      ...period,
      dayCount,
      ...tripSums[index],
      ...selectDistance(tripSums[index], odometerDistanceMi, dayCount),
    };
  });
};
