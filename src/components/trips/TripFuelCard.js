import { StyleSheet } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { calculateSavings } from "../../services/trips/economy";
import { formatShare } from "../../utils/numberFormat";
import { Card } from "../common/Card";
import { MetricGrid } from "../common/MetricGrid";
import { SavingsNotice } from "./SavingsNotice";

const buildMetrics = (trip, { formatEconomy, formatQuantity }) => [
  { label: "Fuel economy", value: formatEconomy(trip) },
  { label: "Distance", value: formatQuantity("distanceMi", trip.distanceMi) },
  { label: "Gas used", value: formatQuantity("volumeGal", trip.fuelGal) },
  {
    label: `Cost at ${formatQuantity("fuelPriceMilli", trip.fuelPriceMilli)}`,
    value: formatQuantity("moneyMinor", trip.costMinor),
  },
  { label: "Engine off (EV)", value: formatShare(trip.evShare) },
  {
    label: "Average speed",
    value: formatQuantity("speedMph", trip.avgSpeedMph),
  },
];

export const TripFuelCard = ({ trip }) => {
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <MetricGrid metrics={buildMetrics(trip, formatter)} />
      <SavingsNotice savings={calculateSavings([trip])} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
});
