import { StyleSheet, View } from "react-native";
import { AppText } from "../../src/components/common/AppText";
import { ChoiceChips } from "../../src/components/common/ChoiceChips";

export const PanelChoice = (chipProps) => (
  <View style={styles.choice}>
    <AppText variant="label">{chipProps.label}</AppText>
    <ChoiceChips {...chipProps} />
  </View>
);

const styles = StyleSheet.create({
  choice: { gap: 6 },
});
