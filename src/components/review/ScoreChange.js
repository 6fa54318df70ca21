import { StyleSheet } from "react-native";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

const describeChange = (scoreChange) => {
  if (scoreChange > 0) {
    return {
      icon: "trending-up",
      color: "successText",
      text: `Up ${scoreChange} from`,
    };
  }
  if (scoreChange < 0) {
    return {
      icon: "trending-down",
      color: "warningText",
      text: `Down ${-scoreChange} from`,
    };
  }
  return { icon: "trending-neutral", color: "secondaryText", text: "Same as" };
};

export const ScoreChange = ({ scoreChange, previousWeekName }) => {
  const { icon, color, text } = describeChange(scoreChange);
  return (
    <Row gap={6}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {`${text} ${previousWeekName}`}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
