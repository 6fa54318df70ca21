import { z } from "zod";
import {
  EXPENSE_CATEGORIES,
  EXPENSE_CATEGORY_KEYS,
  MAX_AMOUNT_MINOR,
  MAX_COVERED_MONTH_COUNT,
} from "../../constants/expenseCategories";
import { deleteExpense, upsertExpense } from "../../database/expenseRepository";
import { updateServiceCost } from "../../database/serviceRecordRepository";
import {
  buildQuantitySchema,
  buildTextSchema,
  formDateSchema,
} from "../../utils/fieldSchemas";

/** Of an expense that a service record owns, only the amount can be edited. */
export const buildExpenseFormSchema = (formatter, { serviceRecordId }) => {
  const amountMinor = buildQuantitySchema(formatter, "moneyMinor", {
    min: 1,
    max: MAX_AMOUNT_MINOR,
  });
  if (serviceRecordId) return z.object({ amountMinor });
  return z.object({
    amountMinor,
    category: z.enum(EXPENSE_CATEGORY_KEYS),
    coveredMonthCount: z.int().min(1).max(MAX_COVERED_MONTH_COUNT).nullable(),
    date: formDateSchema,
    note: buildTextSchema({ maxLength: 500 }),
  });
};

/**
 * Adds `expense`, or updates it when it has an `id`. The service record that
 * owns it, if any, takes the new amount in the same transaction.
 */
export const saveExpense = ({ database, platform }, expense) =>
  database.transact(async (transaction) => {
    const { hasCoverage } = EXPENSE_CATEGORIES[expense.category];
    await upsertExpense(transaction, {
      ...expense,
      id: expense.id ?? platform.createId(),
      coveredMonthCount: hasCoverage ? expense.coveredMonthCount : null,
    });
    if (expense.serviceRecordId) {
      await updateServiceCost(
        transaction,
        expense.serviceRecordId,
        expense.amountMinor,
      );
    }
  });

/** Deletes `expense`. The service record that owns it, if any, remains without a cost. */
export const removeExpense = ({ database }, expense) =>
  database.transact(async (transaction) => {
    await deleteExpense(transaction, expense.id);
    if (expense.serviceRecordId) {
      await updateServiceCost(transaction, expense.serviceRecordId, null);
    }
  });
