import { sum } from "simple-statistics";
import {
  addCalendarDays,
  addCalendarMonths,
  getMonthStart,
} from "../../utils/calendarDates";
import {
  buildAccrual,
  getMonthIndex,
  MONTHS_PER_YEAR,
  sumAccruals,
} from "./accrual";
import { buildCategoryAmounts } from "./categoryAmounts";

const calculateCostPerMile = (costMinor, distanceMi) =>
  distanceMi > 0 ? costMinor / distanceMi : null;

const sumField = (months, field) => sum(months.map((month) => month[field]));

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
    toDate:
      index < monthCount - 1
        ? addCalendarDays(monthStarts[index + 1], -1)
        : todayDate,
  }));
};

/** Returns the true cost of each month in `monthUsages`, from measurePeriodUsage. */
export const calculateMonthlyCosts = (monthUsages, expenses) => {
  const accruals = expenses.map(buildAccrual);
  return monthUsages.map(
    ({ fromDate, distanceMi, odometerDistanceMi, estimatedFuelMinor }) => {
      const amounts = buildCategoryAmounts(
        (category) =>
          sumAccruals(
            accruals.filter((accrual) => accrual.category === category),
            getMonthIndex(fromDate),
          ) + (category === "fuel" ? estimatedFuelMinor : 0),
      );
      return {
        monthStart: fromDate,
        ...amounts,
        estimatedFuelMinor,
        distanceMi,
        odometerDistanceMi,
        costPerMileMinor: calculateCostPerMile(amounts.totalMinor, distanceMi),
      };
    },
  );
};

/** Returns the mean month of `months`, with their total distance and their cost per mile. */
export const calculateAverageMonth = (months) => {
  // Expenses entered for the time before the first known mile would inflate the cost per mile.
  const firstDrivenIndex = months.findIndex(({ distanceMi }) => distanceMi > 0);
  const distanceMi = sumField(months, "distanceMi");
  return {
    ...buildCategoryAmounts(
      (category) =>
        sum(months.map(({ amountsMinor }) => amountsMinor[category])) /
        months.length,
    ),
    hasEstimatedFuel: sumField(months, "estimatedFuelMinor") > 0,
    distanceMi,
    odometerDistanceMi: sumField(months, "odometerDistanceMi"),
    costPerMileMinor: calculateCostPerMile(
      sumField(months.slice(firstDrivenIndex), "totalMinor"),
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
