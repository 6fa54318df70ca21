import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { Row } from "../common/Row";
import { TintedIcon } from "../common/TintedIcon";
import { Touchable } from "../common/Touchable";
import { getScoreBand } from "../trips/tripText";
import { LessonSteps } from "./LessonSteps";
import { ScoreChange } from "./ScoreChange";

/** One habit's progress. Its steps expand on a tap, and start expanded for the focus habit. */
export const LessonCard = ({
  progress: { habit, score, scoreChange, isFocus },
  previousWeekName,
}) => {
  const [isExpanded, setIsExpanded] = useState(isFocus);
  const isRated = score !== null;

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <TintedIcon name={habit.icon} tone={habit.tone} />
          <View style={styles.titles}>
            <AppText variant="strong">{habit.lessonTitle}</AppText>
            <AppText variant="secondary">
              {isFocus ? `${habit.name} · start here` : habit.name}
            </AppText>
          </View>
          <Row gap={2}>
            <AppText variant={isRated ? "value" : "secondary"}>
              {score ?? "Not rated"}
            </AppText>
            <Icon
              name={isExpanded ? "chevron-up" : "chevron-down"}
              size={20}
              color="secondary"
            />
          </Row>
        </Row>
      </Touchable>
      {isRated ? (
        <ProgressBar
          label={`${habit.name} score`}
          progress={score / 100}
          tone={getScoreBand(score).tone}
        />
      ) : null}
      {scoreChange === null ? null : (
        <ScoreChange
          scoreChange={scoreChange}
          previousWeekName={previousWeekName}
        />
      )}
      {isExpanded ? <LessonSteps steps={habit.lessonSteps} /> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 2 },
});
