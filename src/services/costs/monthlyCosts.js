import { EXPENSE_CATEGORY_KEYS } from "../../constants/expenseCategories";
import {
  addCalendarMonths,
  getMonthEnd,
  getMonthStart,
} from "../../utils/calendarDates";
import { averageField, sumField } from "../../utils/fieldStatistics";
import {
  getMonthIndex,
  listAccruals,
  MONTHS_PER_YEAR,
  sumAccruals,
} from "./accrual";
import { buildCategoryAmounts } from "./categoryAmounts";

const calculateCostPerMile = (costMinor, distanceMi) =>
  distanceMi > 0 ? costMinor / distanceMi : null;

/** Returns `{ fromDate, toDate }` of the last 12 calendar months, or fewer when `firstDate` is later. */
export const listMonthPeriods = (firstDate, todayDate) => {
  const monthCount = Math.min(
    getMonthIndex(todayDate) - getMonthIndex(firstDate) + 1,
    MONTHS_PER_YEAR,
  );
  const monthStarts = Array.from({ length: monthCount }, (_, index) =>
    addCalendarMonths(getMonthStart(todayDate), index + 1 - monthCount),
  );
  return monthStarts.map((fromDate, index) => ({
    fromDate,
    toDate: index < monthCount - 1 ? getMonthEnd(fromDate) : todayDate,
  }));
};

/**
 * Returns the true cost of each month in `monthUsages`, from measurePeriodUsage.
 * A month that ends before `trackedFromDate` holds only back-dated bills, so its
 * `isTracked` is false and it has no cost per mile.
 */
export const calculateMonthlyCosts = (
  monthUsages,
  { expenses, trackedFromDate },
) => {
  const accrualsByCategory = Object.fromEntries(
    EXPENSE_CATEGORY_KEYS.map((category) => [
      category,
      listAccruals(expenses.filter((expense) => expense.category === category)),
    ]),
  );
  return monthUsages.map((usage) => {
    const { fromDate, distanceMi, estimatedFuelMinor } = usage;
    const isTracked = usage.toDate >= trackedFromDate;
    const amounts = buildCategoryAmounts(
      (category) =>
        sumAccruals(accrualsByCategory[category], getMonthIndex(fromDate)) +
        (category === "fuel" ? estimatedFuelMinor : 0),
    );
    return {
      monthStart: fromDate,
      isTracked,
      ...amounts,
      estimatedFuelMinor,
      distanceMi,
      odometerDistanceMi: usage.odometerDistanceMi,
      costPerMileMinor: isTracked
        ? calculateCostPerMile(amounts.totalMinor, distanceMi)
        : null,
    };
  });
};

const hasDistance = ({ distanceMi }) => distanceMi > 0;

/** Returns the mean month of `months`, with their total distance and their cost per mile. */
export const calculateAverageMonth = (months) => {
  // Expenses from before the first or after the last known mile would inflate the cost per mile.
  const drivenMonths = months.slice(
    months.findIndex(hasDistance),
    months.findLastIndex(hasDistance) + 1,
  );
  const monthlyAmounts = months.map(({ amountsMinor }) => amountsMinor);
  const distanceMi = sumField(months, "distanceMi");
  return {
    ...buildCategoryAmounts((category) =>
      averageField(monthlyAmounts, category),
    ),
    hasEstimatedFuel: sumField(months, "estimatedFuelMinor") > 0,
    distanceMi,
    odometerDistanceMi: sumField(months, "odometerDistanceMi"),
    costPerMileMinor: calculateCostPerMile(
      sumField(drivenMonths, "totalMinor"),
      distanceMi,
    ),
  };
};

/** Compares the last complete month of `months` with the one before, or returns null without both. */
export const calculateMonthlyChange = (months) => {
  if (months.length < 3) return null;
  const [previousMonth, lastCompleteMonth] = months.slice(-3);
  return {
    monthStart: lastCompleteMonth.monthStart,
    previousMonthStart: previousMonth.monthStart,
    differenceMinor: lastCompleteMonth.totalMinor - previousMonth.totalMinor,
  };
};
