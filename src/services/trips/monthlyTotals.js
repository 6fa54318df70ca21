import {
  findLatestTripMonth,
  findNextTripMonth,
  findPreviousTripMonth,
  listTripsOfMonth,
  sumTripsByMonth,
} from "../../database/tripListRepository";
import { addCalendarMonths, getMonthEnd } from "../../utils/calendarDates";
import { sumField } from "../../utils/fieldStatistics";
import { calculateMpg, summarizeEconomy } from "./economy";

// More rows than one screen shows.
const MIN_TRIPS_PER_PAGE = 15;
const CHARTED_MONTH_COUNT = 12;

/** Returns the totals of `trips`. The fuel and money fields are null when no trip has fuel data. */
export const summarizeMonth = (trips) => ({
  ...summarizeEconomy(trips),
  costMinor: sumField(trips, "costMinor"),
});

const loadMonth = async (database, month) => {
  const trips = await listTripsOfMonth(database, month);
  return { ...month, trips, totals: summarizeMonth(trips) };
};

/**
 * Returns one page of the Trips list as `{ months, nextPageMonth }`. It holds
 * whole months, latest first, from `firstMonth` or else the latest month.
 * `nextPageMonth` is null on the last page.
 */
export const loadTripPage = async (database, { carId, firstMonth }) => {
  const months = [];
  let tripCount = 0;
  let monthStart = firstMonth ?? (await findLatestTripMonth(database, carId));
  while (monthStart !== null && tripCount < MIN_TRIPS_PER_PAGE) {
    const month = await loadMonth(database, { carId, monthStart });
    months.push(month);
    tripCount += month.trips.length;
    monthStart = await findPreviousTripMonth(database, month);
  }
  return { months, nextPageMonth: monthStart };
};

const loadMonthlyHistory = async (database, { carId, monthStart }) => {
  const monthlySums = await sumTripsByMonth(database, {
    carId,
    fromDate: addCalendarMonths(monthStart, 1 - CHARTED_MONTH_COUNT),
    toDate: getMonthEnd(monthStart),
  });
  return monthlySums.map((sums) => ({
    monthStart: sums.monthStart,
    distanceMi: sums.distanceMi,
    costMinor: sums.costMinor,
    mpg: calculateMpg(sums.meteredDistanceMi, sums.fuelGal),
  }));
};

/**
 * Returns the trips and totals of `month`, a `{ carId, monthStart }`, its
 * nearest neighbours with trips, and the `history` of the year that ends with it.
 */
export const loadMonthReport = async (database, month) => ({
  ...(await loadMonth(database, month)),
  history: await loadMonthlyHistory(database, month),
  previousMonth: await findPreviousTripMonth(database, month),
  nextMonth: await findNextTripMonth(database, month),
});
