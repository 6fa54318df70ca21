import { sum } from "simple-statistics";
import { addCalendarMonths, countDaysBetween } from "../../utils/calendarDates";

export const MONTHS_PER_YEAR = 12;
// An annual renewal notice arrives up to 60 days ahead, and a monthly debit moves by a few days.
const RENEWAL_LEAD_DAYS_PER_MONTH = 5;

/** Returns the month of `calendarDate` as an integer that rises by 1 each month. */
export const getMonthIndex = (calendarDate) =>
  Number(calendarDate.slice(0, 4)) * MONTHS_PER_YEAR +
  Number(calendarDate.slice(5, 7));

/** Spreads an expense evenly over the months that it covers, from the month of its `date` or, if later, `minMonthIndex`. */
const buildAccrual = (
  { date, amountMinor, coveredMonthCount },
  minMonthIndex = 0,
) => {
  const monthCount = coveredMonthCount ?? 1;
  const firstMonthIndex = Math.max(getMonthIndex(date), minMonthIndex);
  return {
    date,
    monthCount,
    firstMonthIndex,
    lastMonthIndex: firstMonthIndex + monthCount - 1,
    monthlyMinor: amountMinor / monthCount,
  };
};

/** Returns true when a payment on `paymentDate` is late enough to renew an accrual. */
const canRenewAccrual = ({ date, monthCount, lastMonthIndex }, paymentDate) =>
  getMonthIndex(paymentDate) > lastMonthIndex ||
  countDaysBetween(paymentDate, addCalendarMonths(date, monthCount)) <=
    RENEWAL_LEAD_DAYS_PER_MONTH * monthCount;

/** Returns the one of `policies` that `premium` can renew and that is nearest in price, or undefined. */
const findRenewedPolicy = (policies, premium) => {
  const { monthlyMinor } = buildAccrual(premium);
  const getPriceDifference = (policy) =>
    Math.abs(policy.at(-1).monthlyMinor - monthlyMinor);
  const [nearestPolicy] = policies
    .filter((policy) => canRenewAccrual(policy.at(-1), premium.date))
    .sort(
      (first, second) => getPriceDifference(first) - getPriceDifference(second),
    );
  return nearestPolicy;
};

export const isPremium = ({ coveredMonthCount }) => coveredMonthCount !== null;

/**
 * Groups the premiums among `expenses`, of one category and oldest first, into
 * policies. A policy is an array of accruals, each renewing the one before and
 * starting after it, so an early payment does not count twice.
 */
export const listPolicies = (expenses) => {
  const policies = [];
  for (const premium of expenses.filter(isPremium)) {
    const policy = findRenewedPolicy(policies, premium);
    if (policy) {
      policy.push(buildAccrual(premium, policy.at(-1).lastMonthIndex + 1));
    } else {
      policies.push([buildAccrual(premium)]);
    }
  }
  return policies;
};

/** Returns the accruals of `expenses`, of one category and oldest first. */
export const listAccruals = (expenses) => [
  ...listPolicies(expenses).flat(),
  ...expenses
    .filter((expense) => !isPremium(expense))
    .map((expense) => buildAccrual(expense)),
];

/** Returns the unrounded cost that `accruals` put in the month `monthIndex`. */
export const sumAccruals = (accruals, monthIndex) =>
  sum(
    accruals
      .filter(
        ({ firstMonthIndex, lastMonthIndex }) =>
          firstMonthIndex <= monthIndex && monthIndex <= lastMonthIndex,
      )
      .map(({ monthlyMinor }) => monthlyMinor),
  );
