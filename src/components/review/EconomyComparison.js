import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "../../constants/layout";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { LabeledBar } from "./LabeledBar";

export const EconomyComparison = ({ mpg, baselineMpg }) => {
  const formatter = useFormatter();
  // Bars follow the displayed numbers, because L/100 km falls as MPG rises.
  const getLength = (value) => formatter.convertToDisplay("economyMpg", value);
  const maxLength = Math.max(getLength(mpg), getLength(baselineMpg));

  return (
    <View style={styles.container}>
      <LabeledBar
        label="You"
        value={formatter.formatQuantity("economyMpg", mpg)}
        progress={getLength(mpg) / maxLength}
        tone={mpg >= baselineMpg ? "success" : "warning"}
      />
      <LabeledBar
        label="Average driver"
        value={formatter.formatQuantity("economyMpg", baselineMpg)}
        progress={getLength(baselineMpg) / maxLength}
        tone="secondary"
      />
      <AppText variant="caption">
        An estimate for the same car at your speeds.
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: CARD_GAP },
});
