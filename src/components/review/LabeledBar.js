import { StyleSheet, View } from "react-native";
import { AppText } from "../common/AppText";
import { ProgressBar } from "../common/ProgressBar";
import { Row } from "../common/Row";

/** A ProgressBar under its `label` and `value` texts. */
export const LabeledBar = ({ label, value, progress, tone }) => (
  <View style={styles.container}>
    <Row>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </Row>
    <ProgressBar label={`${label}: ${value}`} progress={progress} tone={tone} />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 6 },
  label: { flex: 1 },
});
