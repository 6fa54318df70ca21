import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { EconomyValue } from "../trips/EconomyValue";
import { EconomyComparison } from "./EconomyComparison";
import { describeResult, formatWeekRange } from "./reviewText";

/** The week's MPG against the baseline, with its totals. */
export const EconomyCard = ({ review }) => {
  const formatter = useFormatter();
  const totals = [
    formatCount(review.tripCount, "trip"),
    formatter.formatQuantity("distanceMi", review.distanceMi),
    review.fuelGal > 0 && formatter.formatQuantity("volumeGal", review.fuelGal),
  ].filter(Boolean);

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="label" color="secondaryText" role="heading">
          {review.isInProgress
            ? "This week so far"
            : formatWeekRange(review.weekStart)}
        </AppText>
        <EconomyValue totals={review} />
        <AppText variant="strong" isCentered>
          {describeResult(review)}
        </AppText>
        <AppText variant="secondary" isCentered>
          {totals.join(" · ")}
        </AppText>
      </View>
      {review.mpg !== null && review.baselineMpg !== null ? (
        <EconomyComparison mpg={review.mpg} baselineMpg={review.baselineMpg} />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 20 },
  summary: { alignItems: "center", gap: 4 },
});
