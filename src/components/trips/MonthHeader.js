import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { Touchable } from "../common/Touchable";

// With a longer value, the metrics in large type wrap on a 360 px screen.
const MAX_LARGE_VALUE_LENGTH = 6;

const buildMetrics = (totals, formatter) => [
  {
    label: totals.tripCount === 1 ? "Trip" : "Trips",
    value: formatNumber(totals.tripCount),
  },
  totals.fuelGal === 0
    ? { label: "Economy", value: formatter.formatEconomy(totals) }
    : {
        label: formatter.getUnitLabel("economyMpg"),
        value: formatter.formatValue("economyMpg", totals.mpg),
      },
  {
    label: "Cost",
    value: formatter.formatQuantity("moneyMinor", totals.costMinor),
  },
  {
    label: totals.moneySavedMinor < 0 ? "Extra gas" : "Saved",
    value: formatter.formatQuantity(
      "moneyMinor",
      totals.moneySavedMinor && Math.abs(totals.moneySavedMinor),
    ),
  },
];

/** The totals of a month in the Trips list. It opens the monthly screen. */
export const MonthHeader = ({ carId, monthStart, totals }) => {
  const navigation = useNavigation();
  const palette = usePalette();
  const metrics = buildMetrics(totals, useFormatter());
  const hasLongValues = metrics.some(
    ({ value }) => value.length > MAX_LARGE_VALUE_LENGTH,
  );

  return (
    <Touchable
      onPress={() => navigation.navigate("TripMonth", { carId, monthStart })}
      style={[styles.header, { backgroundColor: palette.primaryFill }]}
    >
      <Row>
        <AppText variant="section" color="onFill" style={styles.title}>
          {formatCalendarDate(monthStart, "MMMM yyyy")}
        </AppText>
        <Icon name="chevron-right" color="onFill" />
      </Row>
      <Row style={styles.metrics}>
        {metrics.map(({ label, value }) => (
          <View key={label}>
            <AppText
              variant={hasLongValues ? "strong" : "section"}
              color="onFill"
            >
              {value}
            </AppText>
            <AppText variant="secondary" color="onFill">
              {label}
            </AppText>
          </View>
        ))}
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: { gap: 12, padding: 20, borderRadius: RADII.hero },
  title: { flex: 1 },
  metrics: { flexWrap: "wrap", justifyContent: "space-between" },
});
