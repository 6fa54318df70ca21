import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { CategoryBreakdown } from "./CategoryBreakdown";

// A longer amount in the "score" variant overflows a 360 px screen.
const MAX_LARGE_AMOUNT_LENGTH = 9;

export const TrueCostCard = ({ averageMonth, months }) => {
  const formatter = useFormatter();
  const amountText = formatter.formatQuantity(
    "moneyMinor",
    averageMonth.totalMinor,
  );
  const periodText =
    months.length === 1
      ? "this month so far"
      : `a month on average since ${formatCalendarDate(months[0].monthStart, "MMM yyyy")}`;

  const { insurance, tax } = averageMonth.amountsMinor;
  const notes = [
    insurance + tax > 0 &&
      "Insurance and tax are spread over the months they cover.",
    averageMonth.hasEstimatedFuel &&
      "Fuel is an estimate from your trips where no fill-ups are logged.",
  ].filter(Boolean);

  return (
    <Card variant="hero" style={styles.card}>
      <View accessible>
        <AppText variant="label" color="secondaryText" isCentered>
          True cost
        </AppText>
        <AppText
          variant={
            amountText.length > MAX_LARGE_AMOUNT_LENGTH ? "welcome" : "score"
          }
          isCentered
          adjustsFontSizeToFit
          numberOfLines={1}
        >
          {amountText}
        </AppText>
        <AppText variant="secondary" isCentered>
          {periodText}
        </AppText>
      </View>
      <CategoryBreakdown amountsMinor={averageMonth.amountsMinor} />
      {notes.length > 0 ? (
        <AppText variant="caption">{notes.join(" ")}</AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
});
