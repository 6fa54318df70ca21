import { EXPENSE_CATEGORIES } from "../../constants/expenseCategories";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatCount } from "../../utils/numberFormat";
import { ListRow } from "../common/ListRow";

export const ExpenseRow = ({ expense, onPress }) => {
  const formatter = useFormatter();
  const { label, icon, tone } = EXPENSE_CATEGORIES[expense.category];
  const dateText = formatCalendarDate(expense.date);
  const subtitleLines = [expense.note ? `${dateText} · ${label}` : dateText];
  if (expense.coveredMonthCount) {
    subtitleLines.push(
      `Covers ${formatCount(expense.coveredMonthCount, "month")}`,
    );
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={expense.note || label}
      subtitle={subtitleLines.join("\n")}
      value={formatter.formatQuantity("moneyMinor", expense.amountMinor)}
      trailing={false}
      accessibilityHint="Edit or delete this expense"
      onPress={() => onPress(expense)}
    />
  );
};
