import { useWatch } from "react-hook-form";
import {
  EXPENSE_CATEGORIES,
  EXPENSE_CATEGORY_OPTIONS,
} from "../../constants/expenseCategories";
import { ChoiceField } from "../common/ChoiceField";
import { DateField } from "../common/DateField";
import { QuantityField } from "../common/QuantityField";
import { TextField } from "../common/TextField";

const COVERAGE_OPTIONS = [
  { value: 1, label: "1 month" },
  { value: 3, label: "3 months" },
  { value: 6, label: "6 months" },
  { value: 12, label: "1 year" },
  { value: 24, label: "2 years" },
  { value: null, label: "One-off" },
];

const CATEGORY_HINTS = {
  fuel: "Log every fill-up: they replace the estimate from your trips.",
  service: "A service logged with a cost in the Car tab is already counted.",
};

export const ExpenseFields = ({ todayDate }) => {
  const category = useWatch({ name: "category" });
  return (
    <>
      <QuantityField name="amountMinor" label="Amount" quantity="moneyMinor" />
      <ChoiceField
        name="category"
        label="Category"
        hint={CATEGORY_HINTS[category]}
        options={EXPENSE_CATEGORY_OPTIONS}
      />
      {EXPENSE_CATEGORIES[category].hasCoverage ? (
        <ChoiceField
          name="coveredMonthCount"
          label="This payment covers"
          options={COVERAGE_OPTIONS}
        />
      ) : null}
      <DateField name="date" label="Date" maxDate={todayDate} />
      <TextField name="note" label="Note" placeholder="Optional" multiline />
    </>
  );
};
