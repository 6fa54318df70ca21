import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { MONTHS_PER_YEAR } from "../../services/costs/accrual";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { CategoryBreakdown } from "./CategoryBreakdown";
import { describeForecastBasis } from "./costText";

export const ForecastCard = ({ forecast }) => {
  const formatter = useFormatter();
  const monthlyText = formatter.formatQuantity(
    "moneyMinor",
    forecast.totalMinor / MONTHS_PER_YEAR,
  );

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="value">
          {formatter.formatQuantity("moneyMinor", forecast.totalMinor)}
        </AppText>
        <AppText variant="secondary">About {monthlyText} a month</AppText>
      </View>
      <CategoryBreakdown amountsMinor={forecast.amountsMinor} />
      <AppText variant="caption">
        {describeForecastBasis(forecast, formatter)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14 },
});
