import { z } from "zod";
import {
  EXPENSE_CATEGORIES,
  EXPENSE_CATEGORY_KEYS,
  MAX_COVERED_MONTH_COUNT,
} from "../../constants/expenseCategories";
import {
  deleteExpense,
  updateServiceCost,
  upsertExpense,
} from "../../database/expenseRepository";
import { buildQuantitySchema, buildTextSchema } from "../../utils/fieldSchemas";

// Admits currencies in which a repair costs hundreds of millions.
const MAX_AMOUNT_MINOR = 1e11;

export const buildExpenseFormSchema = (formatter) =>
  z.object({
    category: z.enum(EXPENSE_CATEGORY_KEYS),
    amountMinor: buildQuantitySchema(formatter, "moneyMinor", {
      min: 1,
      max: MAX_AMOUNT_MINOR,
    }),
    date: z.iso.date("Choose a date."),
    coveredMonthCount: z.int().min(1).max(MAX_COVERED_MONTH_COUNT).nullable(),
    note: buildTextSchema({ maxLength: 500 }),
  });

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
