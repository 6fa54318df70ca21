import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "../common/AppText";
import { Row } from "../common/Row";

export const LessonSteps = ({ steps }) => {
  const palette = usePalette();
  return steps.map((step, index) => (
    <Row key={step} accessible alignItems="flex-start">
      <View style={[styles.badge, { backgroundColor: palette.field }]}>
        <AppText variant="label">{index + 1}</AppText>
      </View>
      <AppText variant="secondary" color="text" style={styles.text}>
        {step}
      </AppText>
    </Row>
  ));
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: 13,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, marginTop: 3 },
});
