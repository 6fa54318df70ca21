import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

export const SectionHeader = ({ title, actionLabel, onAction }) => (
  <Row style={styles.header}>
    <AppText variant="section" role="heading" style={styles.title}>
      {title}
    </AppText>
    {actionLabel ? (
      <Touchable onPress={onAction} style={styles.action}>
        <AppText variant="strong" color="primaryText">
          {actionLabel}
        </AppText>
      </Touchable>
    ) : null}
  </Row>
);

const styles = StyleSheet.create({
  header: { marginTop: 8 },
  title: { flex: 1 },
  action: { justifyContent: "center", alignItems: "flex-end" },
});
