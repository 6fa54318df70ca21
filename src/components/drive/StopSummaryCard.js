import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatShare } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { formatTripEconomy } from "./liveEconomyText";

const SummaryValue = ({ value, label }) => (
  <View accessible aria-label={`${value} ${label}`} style={styles.column}>
    <AppText variant="score" allowFontScaling={false} style={styles.value}>
      {value}
    </AppText>
    <AppText variant="secondary" allowFontScaling={false}>
      {label}
    </AppText>
  </View>
);

export const StopSummaryCard = ({ summary }) => {
  const { distanceMi, fuelGal, evShare } = summary;
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <AppText
        variant="section"
        role="heading"
        isCentered
        allowFontScaling={false}
      >
        Trip so far
      </AppText>
      <Row gap={0}>
        <SummaryValue
          value={formatter.formatValue("distanceMi", distanceMi, {
            fractionDigits: 1,
          })}
          label={formatter.getUnitLabel("distanceMi")}
        />
        <SummaryValue
          value={formatTripEconomy(formatter, summary)}
          label={
            fuelGal === 0 ? "no gas used" : formatter.getUnitLabel("economyMpg")
          }
        />
        <SummaryValue value={formatShare(evShare)} label="engine off" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: "center", paddingHorizontal: 8 },
  value: { fontSize: 34, lineHeight: 42 },
  column: { flex: 1, alignItems: "center" },
});
