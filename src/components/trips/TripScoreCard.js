import { StyleSheet } from "react-native";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ScoreRing } from "../common/ScoreRing";
import { formatElapsedTime, formatTripStart, getScoreBand } from "./tripText";

export const TripScoreCard = ({ trip }) => {
  const { tone, verdict } = getScoreBand(trip.score);
  return (
    <Card variant="hero" style={styles.card}>
      <ScoreRing score={trip.score} tone={tone} />
      <AppText variant="section" isCentered style={styles.verdict}>
        {verdict}
      </AppText>
      <AppText variant="secondary" isCentered>
        {`${formatTripStart(trip)} · ${formatElapsedTime(trip.endAt - trip.startAt)}`}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 2 },
  verdict: { marginTop: 14 },
});
