import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatLocalTime } from "../../utils/calendarDates";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { ScoreRing } from "../common/ScoreRing";
import { getScoreBand, getTripTitle } from "./tripText";

const TripRowContent = ({ trip }) => {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const distance = formatter.formatQuantity("distanceMi", trip.distanceMi);
  const cost = formatter.formatQuantity("moneyMinor", trip.costMinor);

  return (
    <Card
      variant="row"
      onPress={() => navigation.navigate("TripDetail", { tripId: trip.id })}
      style={styles.card}
    >
      <ScoreRing
        variant="small"
        score={trip.score}
        tone={getScoreBand(trip.score).tone}
      />
      <View style={styles.texts}>
        <Row gap={8} alignItems="flex-start">
          <AppText variant="strong" numberOfLines={2} style={styles.title}>
            {getTripTitle(trip)}
          </AppText>
          <AppText variant="strong" style={styles.economy}>
            {formatter.formatEconomy(trip)}
          </AppText>
        </Row>
        <View style={styles.details}>
          <AppText variant="secondary">
            {formatLocalTime(trip.startAt, trip.utcOffsetMin, "MMM d, h:mm a")}
          </AppText>
          <AppText variant="secondary">{`${distance} · ${cost}`}</AppText>
        </View>
      </View>
    </Card>
  );
};

export const TripRow = memo(TripRowContent);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  title: { flex: 1 },
  economy: { maxWidth: "50%", textAlign: "right" },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
});
