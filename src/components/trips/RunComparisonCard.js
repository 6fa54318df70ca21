import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { MIN_DIFFERENCE_GAL } from "../../services/trips/runComparison";
import { formatShare } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { MetricGrid } from "../common/MetricGrid";
import { RunChart } from "./RunChart";
import { RunReasonRow } from "./RunReasonRow";
import { formatFuelAmount } from "./tripText";

const describeDifference = (differenceGal, formatter) => {
  if (Math.abs(differenceGal) < MIN_DIFFERENCE_GAL) {
    return { tone: "primary", headline: "About the same as usual" };
  }
  const amount = formatFuelAmount(formatter, differenceGal);
  return differenceGal > 0
    ? { tone: "warning", headline: `${amount} more than usual` }
    : { tone: "success", headline: `${amount} less than usual` };
};

const buildMetrics = (trip, comparison, { formatEconomy }) => [
  { label: "This run", value: formatEconomy(trip) },
  {
    label: "Usual",
    value: formatEconomy({
      mpg: comparison.usualMpg,
      fuelGal: comparison.usualFuelGal,
    }),
  },
];

export const RunComparisonCard = ({ trip, comparison }) => {
  const formatter = useFormatter();
  const { runs, differenceGal, reasons, usualEvShare } = comparison;
  const { tone, headline } = describeDifference(differenceGal, formatter);

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="section" color={`${tone}Text`}>
          {headline}
        </AppText>
        <AppText variant="secondary">
          {`Compared with your ${runs.length} previous runs from ${trip.routeName}`}
        </AppText>
      </View>
      <MetricGrid metrics={buildMetrics(trip, comparison, formatter)} />
      <RunChart trip={trip} earlierRuns={runs} tone={tone} />
      {reasons.length > 0 ? (
        <View style={styles.reasons}>
          <AppText variant="strong" role="heading">
            What was different
          </AppText>
          {reasons.map((reason) => (
            <RunReasonRow key={reason.cause} {...reason} />
          ))}
        </View>
      ) : null}
      {trip.evShare !== null && usualEvShare !== null ? (
        <AppText variant="secondary">
          {`The engine was off for ${formatShare(trip.evShare)} of the way. Your usual is ${formatShare(usualEvShare)}.`}
        </AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
  reasons: { gap: 10 },
});
