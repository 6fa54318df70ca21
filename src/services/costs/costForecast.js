import { mean, sum } from "simple-statistics";
import { addCalendarMonths } from "../../utils/calendarDates";
import { calculateFuelCostMinor, calculateMpg } from "../trips/economy";
import {
  buildAccrual,
  getMonthIndex,
  MONTHS_PER_YEAR,
  sumAccruals,
} from "./accrual";
import { buildCategoryAmounts } from "./categoryAmounts";

const DAYS_PER_YEAR = 365;
// Without this floor, one long first trip would be projected onto every day of the year.
const MIN_MILEAGE_DAY_COUNT = 7;

/** Returns the months begun from `firstDate` to `todayDate`, at most 12. */
const countObservedMonths = (firstDate, todayDate) => {
  const monthDifference = getMonthIndex(todayDate) - getMonthIndex(firstDate);
  const hasBegunAnotherMonth =
    addCalendarMonths(firstDate, monthDifference) <= todayDate;
  return Math.min(
    monthDifference + Number(hasBegunAnotherMonth),
    MONTHS_PER_YEAR,
  );
};

/** Returns `{ yearlyDistanceMi, mpg, fuelPriceMilli, amountMinor }`, or null without a recent MPG. */
const projectFuel = (recentUsage, fuelPriceMilli) => {
  const mpg = calculateMpg(recentUsage.meteredDistanceMi, recentUsage.fuelGal);
  if (!mpg) return null;
  const dayCount = Math.max(recentUsage.dayCount, MIN_MILEAGE_DAY_COUNT);
  const yearlyDistanceMi = (recentUsage.distanceMi / dayCount) * DAYS_PER_YEAR;
  const amountMinor = calculateFuelCostMinor(
    yearlyDistanceMi / mpg,
    fuelPriceMilli,
  );
  return { yearlyDistanceMi, mpg, fuelPriceMilli, amountMinor };
};

/**
 * Moves the start of each of `accruals`, oldest first, that renews no earlier
 * one back to the first covered month, by less than its own length. A second
 * annual tax is then forecast in full from the day it is entered. An accrual
 * can be renewed once, from its last month on.
 */
const backdateAdditionalAccruals = (accruals) => {
  let renewalCount = 0;
  return accruals.map((accrual) => {
    const renewableCount = accruals.filter(
      ({ firstMonthIndex, lastMonthIndex }) =>
        firstMonthIndex < accrual.firstMonthIndex &&
        lastMonthIndex <= accrual.firstMonthIndex,
    ).length;
    if (renewalCount === renewableCount) {
      const { firstMonthIndex, lastMonthIndex } = accrual;
      const earliestMonthIndex =
        firstMonthIndex - (lastMonthIndex - firstMonthIndex);
      return {
        ...accrual,
        firstMonthIndex: Math.max(
          earliestMonthIndex,
          accruals[0].firstMonthIndex,
        ),
      };
    }
    renewalCount += 1;
    return accrual;
  });
};

/** Returns the monthly mean of `premiums` over those of the last 12 months that they cover. */
const calculatePremiumMean = (premiums, todayDate) => {
  const accruals = backdateAdditionalAccruals(premiums.map(buildAccrual));
  const monthlyCostsMinor = Array.from({ length: MONTHS_PER_YEAR }, (_, age) =>
    sumAccruals(accruals, getMonthIndex(todayDate) - age),
  ).filter((costMinor) => costMinor > 0);
  return monthlyCostsMinor.length > 0 ? mean(monthlyCostsMinor) : 0;
};

/** Returns the trailing-12-month monthly mean of `expenses`, all of one category. */
const calculateMonthlyMean = (expenses, { todayDate, observedMonthCount }) => {
  const yearAgoDate = addCalendarMonths(todayDate, -MONTHS_PER_YEAR);
  const oneOffAmountsMinor = expenses
    .filter(
      ({ coveredMonthCount, date }) => !coveredMonthCount && date > yearAgoDate,
    )
    .map(({ amountMinor }) => amountMinor);
  const premiums = expenses.filter(
    ({ coveredMonthCount }) => coveredMonthCount,
  );
  return (
    sum(oneOffAmountsMinor) / observedMonthCount +
    calculatePremiumMean(premiums, todayDate)
  );
};

/**
 * Returns the cost of the next 12 months as `{ amountsMinor, totalMinor,
 * observedMonthCount, fuelProjection }`. `firstDate` is the car's first record.
 * Without a `fuelProjection`, fuel is forecast like any other category.
 */
export const forecastCosts = ({
  expenses,
  recentUsage,
  fuelPriceMilli,
  firstDate,
  todayDate,
}) => {
  const observedMonthCount = countObservedMonths(firstDate, todayDate);
  const fuelProjection = projectFuel(recentUsage, fuelPriceMilli);
  const amounts = buildCategoryAmounts((category) => {
    if (category === "fuel" && fuelProjection)
      return fuelProjection.amountMinor;
    const monthlyMeanMinor = calculateMonthlyMean(
      expenses.filter((expense) => expense.category === category),
      { todayDate, observedMonthCount },
    );
    return monthlyMeanMinor * MONTHS_PER_YEAR;
  });
  return { ...amounts, observedMonthCount, fuelProjection };
};
