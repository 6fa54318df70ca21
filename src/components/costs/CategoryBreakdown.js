import { StyleSheet, View } from "react-native";
import { EXPENSE_CATEGORIES } from "../../constants/expenseCategories";
import { usePalette } from "../../contexts/PaletteContext";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

const BAR_HEIGHT = 12;

/** A stacked bar of `amountsMinor` by category, with a row for each amount above 0. */
export const CategoryBreakdown = ({ amountsMinor }) => {
  const palette = usePalette();
  const formatter = useFormatter();
  const categories = Object.entries(amountsMinor)
    .filter(([, amountMinor]) => amountMinor > 0)
    .map(([category, amountMinor]) => ({
      ...EXPENSE_CATEGORIES[category],
      amountMinor,
      amountText: formatter.formatQuantity("moneyMinor", amountMinor),
    }));
  if (categories.length === 0) return null;

  return (
    <View style={styles.container}>
      <Row aria-hidden gap={2} alignItems="stretch" style={styles.bar}>
        {categories.map(({ label, tone, amountMinor }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { flexGrow: amountMinor, backgroundColor: palette[tone] },
            ]}
          />
        ))}
      </Row>
      {categories.map(({ label, icon, tone, amountText }) => (
        <Row
          key={label}
          accessible
          aria-label={`${label}: ${amountText}`}
          gap={10}
        >
          <Icon name={icon} size={20} color={tone} />
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="strong" style={styles.amount}>
            {amountText}
          </AppText>
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: {
    height: BAR_HEIGHT,
    marginBottom: 4,
    borderRadius: BAR_HEIGHT / 2,
    overflow: "hidden",
  },
  segment: { flexBasis: 4 },
  label: { flexGrow: 1 },
  amount: { flexShrink: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
