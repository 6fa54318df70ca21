import { useDataMutation } from "../../hooks/useDataMutation";
import { exportExpenses } from "../../services/costs/expenseExport";
import { ButtonPair } from "../common/ButtonPair";

export const ExpenseActions = ({ onAddExpense }) => {
  const csvExport = useDataMutation(exportExpenses);
  return (
    <ButtonPair
      left={{
        label: "Add expense",
        icon: "plus",
        variant: "filled",
        onPress: onAddExpense,
      }}
      right={{
        label: "Export CSV",
        icon: "export-variant",
        isLoading: csvExport.isPending,
        onPress: csvExport.mutate,
      }}
    />
  );
};
