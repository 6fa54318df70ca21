import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { MetricGrid } from "../common/MetricGrid";
import { EconomyValue } from "./EconomyValue";
import { SavingsNotice } from "./SavingsNotice";

const buildMetrics = (totals, { formatQuantity }) => [
  { label: "Trips", value: formatNumber(totals.tripCount) },
  { label: "Distance", value: formatQuantity("distanceMi", totals.distanceMi) },
  { label: "Gas used", value: formatQuantity("volumeGal", totals.fuelGal) },
  { label: "Cost", value: formatQuantity("moneyMinor", totals.costMinor) },
];

/** The `totals` of a month. `earlierMonth`, when given, is the history entry before it. */
export const MonthSummaryCard = ({ totals, earlierMonth }) => {
  const formatter = useFormatter();

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="label" color="secondaryText">
          Fuel economy
        </AppText>
        <EconomyValue totals={totals} />
        {earlierMonth?.mpg ? (
          <AppText variant="secondary">
            {`${formatCalendarDate(earlierMonth.monthStart, "MMMM")} was ${formatter.formatEconomy(earlierMonth)}`}
          </AppText>
        ) : null}
      </View>
      <MetricGrid metrics={buildMetrics(totals, formatter)} />
      <SavingsNotice savings={totals} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 20 },
  summary: { alignItems: "center", gap: 4 },
});
