import { ScrollView, StyleSheet } from "react-native";
import { EXPENSE_CATEGORY_OPTIONS } from "../../constants/expenseCategories";
import { GUTTER } from "../../constants/layout";
import { ChoiceChips } from "../common/ChoiceChips";

const FILTER_OPTIONS = [
  { value: null, label: "All" },
  ...EXPENSE_CATEGORY_OPTIONS,
];

/** Picks an expense `category`, or null for all. */
export const CategoryFilter = ({ category, onChange }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.filter}
    contentContainerStyle={styles.content}
  >
    <ChoiceChips
      isSingleLine
      label="Expense category"
      options={FILTER_OPTIONS}
      value={category}
      onChange={onChange}
    />
  </ScrollView>
);

const styles = StyleSheet.create({
  filter: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
});
