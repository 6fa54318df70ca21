import { useState } from "react";
import { FlatList, ScrollView, StyleSheet } from "react-native";
import { EXPENSE_CATEGORY_OPTIONS } from "../../constants/expenseCategories";
import { CARD_GAP, GUTTER } from "../../constants/layout";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useExpenses } from "../../hooks/useExpenses";
import { ChoiceChips } from "../common/ChoiceChips";
import { Notice } from "../common/Notice";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";
import { CostOverview } from "./CostOverview";
import { ExpenseRow } from "./ExpenseRow";

const FILTER_OPTIONS = [
  { value: null, label: "All" },
  ...EXPENSE_CATEGORY_OPTIONS,
];

/**
 * The cost `overview` above the car's paged expenses. `onOpenExpense` receives
 * an expense to edit, or the initial fields of a new one.
 */
export const CostList = ({ carId, overview, onOpenExpense }) => {
  const contentStyle = useContentStyle();
  const [category, setCategory] = useState(null);
  const expensesQuery = useExpenses(carId, category);

  const handleAddExpense = () =>
    onOpenExpense(category ? { carId, category } : { carId });

  const handleEndReached = () => {
    if (expensesQuery.hasNextPage && !expensesQuery.isFetching) {
      expensesQuery.fetchNextPage();
    }
  };

  return (
    <FlatList
      data={expensesQuery.data}
      renderItem={({ item }) => (
        <ExpenseRow expense={item} onPress={onOpenExpense} />
      )}
      onEndReached={handleEndReached}
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <CostOverview
            carId={carId}
            overview={overview}
            onAddExpense={handleAddExpense}
          />
          <SectionHeader
            title="Expenses"
            actionLabel="Add"
            onAction={handleAddExpense}
          />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.filter}
            contentContainerStyle={styles.filterContent}
          >
            <ChoiceChips
              label="Expense category"
              options={FILTER_OPTIONS}
              value={category}
              onChange={setCategory}
            />
          </ScrollView>
        </>
      }
      ListEmptyComponent={
        <QueryView query={expensesQuery}>
          {() => (
            <Notice
              message={`No expenses ${category ? "in this category " : ""}yet. Tap Add to enter one.`}
            />
          )}
        </QueryView>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  filter: { marginHorizontal: -GUTTER },
  filterContent: { paddingHorizontal: GUTTER },
});
