import { useServices } from "../../contexts/ServicesContext";
import { useDataMutation } from "../../hooks/useDataMutation";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import {
  buildExpenseFormSchema,
  removeExpense,
  saveExpense,
} from "../../services/costs/expenseEditing";
import { formatCalendarDate, getTodayDate } from "../../utils/calendarDates";
import { FormModal } from "../common/FormModal";
import { Notice } from "../common/Notice";
import { QuantityField } from "../common/QuantityField";
import { ExpenseFields } from "./ExpenseFields";

const NEW_EXPENSE_VALUES = {
  category: "fuel",
  coveredMonthCount: 12,
  note: "",
};

/** Edits `expense`, or adds one when it holds only a `carId`. */
export const ExpenseFormModal = ({ expense, onClose }) => {
  const formatter = useFormatter();
  const todayDate = getTodayDate(useServices().platform.clock);
  const saving = useDataMutation(saveExpense, {
    successMessage: "Expense saved",
  });
  const removal = useDataMutation(removeExpense, {
    successMessage: "Expense deleted",
  });
  const form = useSchemaForm(buildExpenseFormSchema(formatter, expense), {
    ...NEW_EXPENSE_VALUES,
    date: todayDate,
    ...expense,
    amountMinor: formatter.formatFieldText(
      "moneyMinor",
      expense.amountMinor ?? null,
    ),
  });

  const deletion = {
    label: "Delete expense",
    title: "Delete this expense?",
    message: expense.serviceRecordId
      ? "The service stays in your service history, without a cost."
      : "This can’t be undone.",
    onDelete: () => removal.mutateAsync(expense),
  };

  return (
    <FormModal
      title={expense.id ? "Edit expense" : "New expense"}
      form={form}
      onSubmit={(values) => saving.mutateAsync({ ...expense, ...values })}
      onClose={onClose}
      deletion={expense.id ? deletion : null}
    >
      {expense.serviceRecordId ? (
        <>
          <QuantityField
            name="amountMinor"
            label="Amount"
            quantity="moneyMinor"
          />
          <Notice
            title={expense.note}
            message={`This is the cost of your service on ${formatCalendarDate(expense.date)}. To change its date or note, open Maintenance in the Car tab.`}
          />
        </>
      ) : (
        <ExpenseFields todayDate={todayDate} />
      )}
    </FormModal>
  );
};
