import { EXPENSE_CATEGORIES } from "../../constants/expenseCategories";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatCount } from "../../utils/numberFormat";
import { ListRow } from "../common/ListRow";

export const ExpenseRow = ({ expense, onPress }) => {
  const formatter = useFormatter();
  const { label, icon, tone } = EXPENSE_CATEGORIES[expense.category];
  const details = [
    formatCalendarDate(expense.date),
    expense.note && label,
    expense.coveredMonthCount &&
      formatCount(expense.coveredMonthCount, "month"),
  ];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={expense.note || label}
      subtitle={details.filter(Boolean).join(" · ")}
      value={formatter.formatQuantity("moneyMinor", expense.amountMinor)}
      trailing={false}
      accessibilityHint="Edit or delete this expense"
      onPress={() => onPress(expense)}
    />
  );
};
