import Papa from "papaparse";
import { listAllExpenses } from "../../database/expenseRepository";
import { getTodayDate } from "../../utils/calendarDates";
import { MINOR_PER_CURRENCY_UNIT } from "../../utils/units";
import { UserError } from "../../utils/userError";
import { shareTextFile } from "../fileExport";

const CSV_FIELDS = ["date", "category", "amount", "note", "car"];
// Without it, Excel reads the file in the system's legacy encoding and garbles accents.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const buildExpenseCsv = (expenses) => {
  const rows = expenses.map((expense) => [
    expense.date,
    expense.category,
    (expense.amountMinor / MINOR_PER_CURRENCY_UNIT).toFixed(2),
    expense.note,
    expense.carNickname,
  ]);
  const csv = Papa.unparse(
    { fields: CSV_FIELDS, data: rows },
    { escapeFormulae: FORMULA_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
};

/** Offers the expenses of every car as a CSV file in the share sheet. */
export const exportExpenses = async ({ database, platform }) => {
  const expenses = await listAllExpenses(database);
  if (expenses.length === 0) {
    throw new UserError("Nothing to export yet. Add an expense first.");
  }
  await shareTextFile(platform.files, {
    name: `feathermile-expenses-${getTodayDate(platform.clock)}.csv`,
    text: buildExpenseCsv(expenses),
    mimeType: "text/csv",
    uti: "public.comma-separated-values-text",
  });
};
