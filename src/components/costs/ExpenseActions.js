import { StyleSheet } from "react-native";
import { useDataMutation } from "../../hooks/useDataMutation";
import { exportExpenses } from "../../services/costs/expenseExport";
import { Button } from "../common/Button";
import { Row } from "../common/Row";

export const ExpenseActions = ({ onAddExpense }) => {
  const csvExport = useDataMutation(exportExpenses);
  return (
    <Row style={styles.row}>
      <Button
        label="Add expense"
        icon="plus"
        onPress={onAddExpense}
        style={styles.button}
      />
      <Button
        variant="outline"
        label="Export CSV"
        icon="export-variant"
        isLoading={csvExport.isPending}
        onPress={csvExport.mutate}
        style={styles.button}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
