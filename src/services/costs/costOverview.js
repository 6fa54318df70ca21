import { getCar } from "../../database/carRepository";
import { getRecordDateBounds } from "../../database/costRepository";
import { listExpensesSince } from "../../database/expenseRepository";
import {
  addCalendarDays,
  addCalendarMonths,
  getTodayDate,
} from "../../utils/calendarDates";
import { MONTHS_PER_YEAR } from "./accrual";
import { forecastCosts } from "./costForecast";
import {
  calculateAverageMonth,
  calculateMonthlyChange,
  calculateMonthlyCosts,
  listMonthPeriods,
} from "./monthlyCosts";
import { measurePeriodUsage } from "./periodUsage";

// Long enough to absorb a holiday, short enough to follow a new commute.
const RECENT_DAY_COUNT = 90;

const sortKnownDates = (dates) => dates.filter((date) => date !== null).sort();

/** Returns the last RECENT_DAY_COUNT days, without those before the first trip. */
const getRecentPeriod = (firstTripDate, todayDate) => ({
  fromDate: sortKnownDates([
    addCalendarDays(todayDate, 1 - RECENT_DAY_COUNT),
    firstTripDate,
  ]).at(-1),
  toDate: todayDate,
});

/**
 * Returns `{ months, trackedMonths, averageMonth, monthlyChange, forecast }` of
 * the car over the last 12 months, or null when it has neither an expense nor a
 * trip. `trackedMonths` start at the first trip or fuel expense, if there is one.
 */
export const getCostOverview = async ({ database, platform }, carId) => {
  const { firstExpenseDate, firstTripDate, firstFuelDate, lastFuelDate } =
    await getRecordDateBounds(database, carId);
  if (firstExpenseDate === null && firstTripDate === null) return null;

  const todayDate = getTodayDate(platform.clock);
  const [firstDate] = sortKnownDates([
    firstExpenseDate,
    firstTripDate,
    todayDate,
  ]);
  const [recentUsage, ...monthUsages] = await measurePeriodUsage(database, {
    carId,
    fuelSpan: { fromDate: firstFuelDate, toDate: lastFuelDate },
    periods: [
      getRecentPeriod(firstTripDate, todayDate),
      ...listMonthPeriods(firstDate, todayDate),
    ],
  });
  const expenses = await listExpensesSince(database, {
    carId,
    fromDate: addCalendarMonths(todayDate, -MONTHS_PER_YEAR),
  });
  const { fuelPriceMilli } = await getCar(database, carId);

  const [trackedFromDate = firstDate] = sortKnownDates([
    firstTripDate,
    firstFuelDate,
  ]).filter((date) => date <= todayDate);
  const months = calculateMonthlyCosts(monthUsages, {
    expenses,
    trackedFromDate,
  });
  const trackedMonths = months.filter(({ isTracked }) => isTracked);
  return {
    months,
    trackedMonths,
    averageMonth: calculateAverageMonth(trackedMonths),
    monthlyChange: calculateMonthlyChange(trackedMonths),
    forecast: forecastCosts({
      expenses,
      recentUsage,
      fuelPriceMilli,
      firstDate,
      firstFuelDate,
      todayDate,
    }),
  };
};
