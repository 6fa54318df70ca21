import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "../../constants/layout";

/** Lays its children out horizontally, `gap` apart. */
export const Row = ({
  gap = CARD_GAP,
  alignItems = "center",
  style,
  ...viewProps
}) => <View style={[styles.row, { gap, alignItems }, style]} {...viewProps} />;

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
