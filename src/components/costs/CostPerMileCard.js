import { View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { TrendChart } from "../common/TrendChart";
import { describeDistance, getDistanceUnitName } from "./costText";

const hasCostPerMile = ({ costPerMileMinor }) => costPerMileMinor !== null;

/**
 * The current month has a whole month's insurance and only part of its miles,
 * so it is charted only until two complete months can draw a line.
 */
const selectChartMonths = (months) => {
  const completeMonths = months.slice(0, -1).filter(hasCostPerMile);
  return completeMonths.length >= 2
    ? completeMonths
    : months.filter(hasCostPerMile);
};

export const CostPerMileCard = ({ averageMonth, months }) => {
  const formatter = useFormatter();
  const unitName = getDistanceUnitName(formatter);
  const points = selectChartMonths(months).map(
    ({ monthStart, costPerMileMinor }) => ({
      month: formatCalendarDate(monthStart, "MMM"),
      cost: formatter.convertToDisplay("costPerMileMinor", costPerMileMinor),
      costText: formatter.formatQuantity("costPerMileMinor", costPerMileMinor),
    }),
  );

  if (points.length === 0) {
    return (
      <Card>
        <AppText color="secondaryText">
          Record a trip, or enter your odometer on two different days in the Car
          tab, to see what each {unitName} costs.
        </AppText>
      </Card>
    );
  }

  return (
    <Card>
      <View accessible>
        <AppText variant="value">
          {formatter.formatQuantity(
            "costPerMileMinor",
            averageMonth.costPerMileMinor,
          )}
        </AppText>
        <AppText variant="secondary">
          Over {describeDistance(averageMonth, formatter)}
        </AppText>
      </View>
      {points.length > 1 ? (
        <TrendChart
          area
          data={points}
          xKey="month"
          yKey="cost"
          formatYLabel={(cost) => formatNumber(cost, 2)}
          unitLabel={`${formatter.getUnitLabel("costPerMileMinor")} by month`}
          description={`Cost per ${unitName} by month: ${points.map(({ month, costText }) => `${month} ${costText}`).join(", ")}`}
        />
      ) : (
        <AppText variant="secondary">
          The chart appears in your second month.
        </AppText>
      )}
    </Card>
  );
};
