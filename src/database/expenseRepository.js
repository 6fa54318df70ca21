import { MAX_COVERED_MONTH_COUNT } from "../constants/expenseCategories";
import { deleteRow, upsertRow } from "./rowMapping";

const EXPENSE_TABLE = { name: "expenses" };

export const upsertExpense = (database, expense) =>
  upsertRow(database, EXPENSE_TABLE, expense);

export const deleteExpense = (database, expenseId) =>
  deleteRow(database, EXPENSE_TABLE, expenseId);

/**
 * Inserts the expense that `serviceRecordId` owns, or updates the existing
 * one, which keeps its `id`.
 */
export const saveServiceExpense = (
  database,
  { id, carId, serviceRecordId, date, amountMinor, note },
) =>
  database.run(
    `INSERT INTO expenses (id, carId, serviceRecordId, category, date, amountMinor, note)
     VALUES (?, ?, ?, 'service', ?, ?, ?)
     ON CONFLICT (serviceRecordId) DO UPDATE SET
       date = excluded.date, amountMinor = excluded.amountMinor, note = excluded.note`,
    [id, carId, serviceRecordId, date, amountMinor, note],
  );

export const deleteServiceExpense = (database, serviceRecordId) =>
  database.run("DELETE FROM expenses WHERE serviceRecordId = ?", [
    serviceRecordId,
  ]);

/** Returns a page of the car's expenses, newest first. A null `category` selects all. */
export const listExpensePage = (database, { carId, category, offset, limit }) =>
  database.all(
    `SELECT * FROM expenses WHERE carId = ? ${category ? "AND category = ?" : ""}
     ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?`,
    [carId, ...(category ? [category] : []), limit, offset],
  );

/**
 * Returns the car's expenses on or after `fromDate`, and the earlier premiums
 * that may still cover it, oldest first.
 */
export const listExpensesSince = (database, { carId, fromDate }) =>
  database.all(
    `SELECT category, date, amountMinor, coveredMonthCount FROM expenses
     WHERE carId = ?1 AND date >= date(?2, ?3)
       AND (date >= ?2 OR coveredMonthCount > 1)
     ORDER BY date`,
    [carId, fromDate, `-${MAX_COVERED_MONTH_COUNT} months`],
  );

/** Returns the expenses of every car with its `carNickname`, oldest first. */
export const listAllExpenses = (database) =>
  database.all(
    `SELECT expenses.*, cars.nickname AS carNickname
     FROM expenses JOIN cars ON cars.id = expenses.carId
     ORDER BY date, expenses.rowid`,
  );
