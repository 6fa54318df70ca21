import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** Shows `metrics` of `{ label, value, color }` in equal columns, usually inside a Card. */
export const MetricGrid = ({
  metrics,
  columnCount = 2,
  valueVariant = "section",
}) => (
  <View style={styles.grid}>
    {metrics.map(({ label, value, color }) => (
      <View
        key={label}
        accessible
        aria-label={`${label}: ${value}`}
        style={[styles.cell, { width: `${100 / columnCount}%` }]}
      >
        <AppText variant={valueVariant} color={color}>
          {value}
        </AppText>
        <AppText variant="secondary">{label}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 16,
    alignSelf: "stretch",
  },
  // The negative margin keeps a rounded-up third of the width from wrapping.
  cell: { paddingRight: 8, marginRight: -1 },
});
