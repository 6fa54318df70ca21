import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { CARD_GAP } from "../../constants/layout";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useExpenses } from "../../hooks/useExpenses";
import { Notice } from "../common/Notice";
import { PagedList } from "../common/PagedList";
import { QueryView } from "../common/QueryView";
import { SegmentedControl } from "../common/SegmentedControl";
import { CategoryFilter } from "./CategoryFilter";
import { CostOverview } from "./CostOverview";
import { ExpenseActions } from "./ExpenseActions";
import { ExpenseRow } from "./ExpenseRow";

const VIEW_OPTIONS = [
  { value: "overview", label: "Overview" },
  { value: "expenses", label: "Expenses" },
];

/**
 * Switches between the cost `overview` and the car's expenses. `onOpenExpense`
 * receives an expense to edit, or the initial fields of a new one.
 */
export const CostViews = ({ carId, overview, onOpenExpense }) => {
  const contentStyle = useContentStyle();
  const [view, setView] = useState("overview");
  const [category, setCategory] = useState(null);
  const expensesQuery = useExpenses(carId, category);
  const viewControl = (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={view}
      onChange={setView}
    />
  );

  if (view === "overview") {
    return (
      <ScrollView contentContainerStyle={contentStyle}>
        {viewControl}
        <CostOverview
          carId={carId}
          overview={overview}
          onAddExpense={() => onOpenExpense({ carId })}
        />
      </ScrollView>
    );
  }

  return (
    <PagedList
      query={expensesQuery}
      data={expensesQuery.data}
      renderItem={({ item }) => (
        <ExpenseRow expense={item} onPress={onOpenExpense} />
      )}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {viewControl}
          <ExpenseActions
            onAddExpense={() =>
              onOpenExpense(category ? { carId, category } : { carId })
            }
          />
          <CategoryFilter category={category} onChange={setCategory} />
        </>
      }
      ListEmptyComponent={
        <QueryView query={expensesQuery}>
          {() => (
            <Notice
              message={`No expenses ${category ? "in this category " : ""}yet. Tap Add expense to enter one.`}
            />
          )}
        </QueryView>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
