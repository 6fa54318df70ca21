import { sum } from "simple-statistics";
import { EXPENSE_CATEGORY_KEYS } from "../../constants/expenseCategories";

/**
 * Returns `{ amountsMinor, totalMinor }`, where `amountsMinor` holds the
 * rounded `getAmountMinor(category)` of every category.
 */
export const buildCategoryAmounts = (getAmountMinor) => {
  const amountsMinor = Object.fromEntries(
    EXPENSE_CATEGORY_KEYS.map((category) => [
      category,
      Math.round(getAmountMinor(category)),
    ]),
  );
  return { amountsMinor, totalMinor: sum(Object.values(amountsMinor)) };
};
