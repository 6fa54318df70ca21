import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** Shows `metrics` of `{ label, value }` in two columns, usually inside a Card. */
export const MetricGrid = ({ metrics }) => (
  <View style={styles.grid}>
    {metrics.map(({ label, value }) => (
      <View
        key={label}
        accessible
        aria-label={`${label}: ${value}`}
        style={styles.cell}
      >
        <AppText variant="section">{value}</AppText>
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
  cell: { width: "50%", paddingRight: 8 },
});
