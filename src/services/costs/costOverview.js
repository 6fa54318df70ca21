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
 * Returns `{ months, averageMonth, monthlyChange, forecast }` of the car over the
 * last 12 months, or null when it has neither an expense nor a trip.
 */
export const getCostOverview = async ({ database, platform }, carId) => {
  const bounds = await getRecordDateBounds(database, carId);
  const { firstExpenseDate, firstTripDate } = bounds;
  if (firstExpenseDate === null && firstTripDate === null) return null;

  const todayDate = getTodayDate(platform.clock);
  const [firstDate] = sortKnownDates([
    firstExpenseDate,
    firstTripDate,
    todayDate,
  ]);
  const [recentUsage, ...monthUsages] = await measurePeriodUsage(database, {
    carId,
    bounds,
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

  const months = calculateMonthlyCosts(monthUsages, expenses);
  return {
    months,
    averageMonth: calculateAverageMonth(months),
    monthlyChange: calculateMonthlyChange(months),
    forecast: forecastCosts({
      expenses,
      recentUsage,
      fuelPriceMilli,
      firstDate,
      todayDate,
    }),
  };
};
