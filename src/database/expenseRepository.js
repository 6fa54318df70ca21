import { deleteRow, upsertRow } from "./rowMapping";

export const EXPENSE_TABLE = { name: "expenses" };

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
