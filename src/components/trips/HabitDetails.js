import { StyleSheet } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { FactCard } from "../common/FactCard";
import { MetricGrid } from "../common/MetricGrid";
import { ProgressBar } from "../common/ProgressBar";
import { TintedIcon } from "../common/TintedIcon";
import { GlideNotice } from "../drive/GlideNotice";
import { buildHabitMetrics } from "./habitMetrics";
import { getScoreBand } from "./tripText";

// The top tenth of fleet trips scores this or more.
const MIN_EXCELLENT_SCORE = 95;

const buildFacts = ({ tone, tip, rule }, score) => [
  {
    icon: "lightbulb-on-outline",
    tone,
    title: score >= MIN_EXCELLENT_SCORE ? "Keep it up" : "Try next time",
    text: tip,
  },
  {
    icon: "information-outline",
    tone: "secondary",
    title: "How it’s scored",
    text: rule,
  },
];

/** Explains the score of `trip` for `habit`, an entry of HABITS. */
export const HabitDetails = ({ trip, habit }) => {
  const formatter = useFormatter();
  const score = trip[habit.scoreField];

  return (
    <>
      <Card variant="hero" style={styles.hero}>
        <TintedIcon name={habit.icon} tone={habit.tone} size={48} />
        {score === null ? (
          <>
            <AppText variant="title">Not rated</AppText>
            <AppText variant="secondary" isCentered>
              {`${habit.notRatedReason} It doesn’t count against your trip score.`}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="score">{score}</AppText>
            <ProgressBar
              progress={score / 100}
              tone={getScoreBand(score).tone}
              label={`${habit.name} score`}
            />
            <AppText variant="secondary" isCentered>
              Out of 100. A typical hybrid trip scores 70.
            </AppText>
          </>
        )}
      </Card>
      {habit.key === "glide" ? <GlideNotice carId={trip.carId} /> : null}
      <Card>
        <MetricGrid metrics={buildHabitMetrics(habit, trip, formatter)} />
      </Card>
      <FactCard facts={buildFacts(habit, score)} />
    </>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: "center" },
});
