import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { CategoryBreakdown } from "./CategoryBreakdown";
import { describeDistance } from "./costText";

export const MonthCostCard = ({ month, isCurrent }) => {
  const formatter = useFormatter();
  const distanceText = describeDistance(month, formatter);

  return (
    <Card style={styles.card}>
      <View accessible>
        <Row style={styles.header}>
          <AppText variant="strong">
            {formatCalendarDate(
              month.monthStart,
              isCurrent ? "MMMM 'so far'" : "MMMM yyyy",
            )}
          </AppText>
          <AppText variant="section">
            {formatter.formatQuantity("moneyMinor", month.totalMinor)}
          </AppText>
        </Row>
        <AppText variant="secondary">
          {month.costPerMileMinor === null
            ? distanceText
            : `${formatter.formatQuantity("costPerMileMinor", month.costPerMileMinor)} over ${distanceText}`}
        </AppText>
      </View>
      <CategoryBreakdown amountsMinor={month.amountsMinor} />
      {month.estimatedFuelMinor > 0 ? (
        <AppText variant="caption">
          Fuel includes an estimate of{" "}
          {formatter.formatQuantity("moneyMinor", month.estimatedFuelMinor)}{" "}
          from your trips.
        </AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexWrap: "wrap", justifyContent: "space-between" },
});
