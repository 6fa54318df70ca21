import { mean, sum } from "simple-statistics";
import { addCalendarMonths } from "../../utils/calendarDates";
import { calculateFuelCostMinor, calculateMpg } from "../trips/economy";
import {
  getMonthIndex,
  isPremium,
  listPolicies,
  MONTHS_PER_YEAR,
  sumAccruals,
} from "./accrual";
import { buildCategoryAmounts } from "./categoryAmounts";

const DAYS_PER_YEAR = 365;
// Without this floor, one long first trip would be projected onto every day of the year.
const MIN_MILEAGE_DAY_COUNT = 7;

/** Returns the months begun from `firstDate` to `todayDate`, from 1 to 12. */
const countObservedMonths = (firstDate, todayDate) => {
  const monthDifference = getMonthIndex(todayDate) - getMonthIndex(firstDate);
  const hasBegunAnotherMonth =
    addCalendarMonths(firstDate, monthDifference) <= todayDate;
  const monthCount = monthDifference + Number(hasBegunAnotherMonth);
  return Math.min(Math.max(monthCount, 1), MONTHS_PER_YEAR);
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
 * Returns the summed monthly means of `policies` over the last 12 months. A
 * policy's mean starts at its first month. It omits the months that no policy
 * covers, and the current month until that is paid.
 */
const calculatePremiumMean = (policies, todayDate) => {
  const currentMonthIndex = getMonthIndex(todayDate);
  const coveredMonthIndexes = Array.from(
    { length: MONTHS_PER_YEAR },
    (_, offset) => currentMonthIndex - offset,
  ).filter((monthIndex) => sumAccruals(policies.flat(), monthIndex) > 0);

  const calculatePolicyMean = (policy) => {
    const lastMonthIndex = Math.max(
      policy.at(-1).lastMonthIndex,
      currentMonthIndex - 1,
    );
    const monthlyCostsMinor = coveredMonthIndexes
      .filter(
        (index) =>
          index >= policy[0].firstMonthIndex && index <= lastMonthIndex,
      )
      .map((index) => sumAccruals(policy, index));
    return monthlyCostsMinor.length > 0 ? mean(monthlyCostsMinor) : 0;
  };
  return sum(policies.map(calculatePolicyMean));
};

/** Returns the trailing-12-month monthly mean of `expenses`, all of one category. */
const calculateMonthlyMean = (expenses, { firstDate, todayDate }) => {
  const yearAgoDate = addCalendarMonths(todayDate, -MONTHS_PER_YEAR);
  const oneOffAmountsMinor = expenses
    .filter((expense) => !isPremium(expense) && expense.date > yearAgoDate)
    .map(({ amountMinor }) => amountMinor);
  return (
    sum(oneOffAmountsMinor) / countObservedMonths(firstDate, todayDate) +
    calculatePremiumMean(listPolicies(expenses), todayDate)
  );
};

/**
 * Returns the cost of the next 12 months as `{ amountsMinor, totalMinor,
 * observedMonthCount, fuelProjection }`. `firstDate` is the car's first record.
 * Without a `fuelProjection`, fuel is averaged from `firstFuelDate`, if any.
 */
export const forecastCosts = ({
  expenses,
  recentUsage,
  fuelPriceMilli,
  firstDate,
  firstFuelDate,
  todayDate,
}) => {
  const observedMonthCount = countObservedMonths(firstDate, todayDate);
  const fuelProjection = projectFuel(recentUsage, fuelPriceMilli);
  const amounts = buildCategoryAmounts((category) => {
    if (category === "fuel" && fuelProjection)
      return fuelProjection.amountMinor;
    const monthlyMeanMinor = calculateMonthlyMean(
      expenses.filter((expense) => expense.category === category),
      {
        firstDate:
          category === "fuel" ? (firstFuelDate ?? firstDate) : firstDate,
        todayDate,
      },
    );
    return monthlyMeanMinor * MONTHS_PER_YEAR;
  });
  return { ...amounts, observedMonthCount, fuelProjection };
};
