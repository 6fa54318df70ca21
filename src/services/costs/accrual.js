import { sum } from "simple-statistics";

export const MONTHS_PER_YEAR = 12;

/** Returns the month of `calendarDate` as an integer that rises by 1 each month. */
export const getMonthIndex = (calendarDate) =>
  Number(calendarDate.slice(0, 4)) * MONTHS_PER_YEAR +
  Number(calendarDate.slice(5, 7));

/** Spreads `expense` evenly over the months that it covers, from the month of its date. */
export const buildAccrual = ({
  category,
  date,
  amountMinor,
  coveredMonthCount,
}) => {
  const monthCount = coveredMonthCount ?? 1;
  const firstMonthIndex = getMonthIndex(date);
  return {
    category,
    firstMonthIndex,
    lastMonthIndex: firstMonthIndex + monthCount - 1,
    monthlyMinor: amountMinor / monthCount,
  };
};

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
