import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** The label above a form control, and its error or hint below. */
export const FieldFrame = ({ label, hint, errorMessage, children }) => (
  <View style={styles.frame}>
    <AppText variant="label">{label}</AppText>
    {children}
    {errorMessage ? (
      <View aria-live="polite">
        <AppText variant="secondary" color="errorText" role="alert">
          {errorMessage}
        </AppText>
      </View>
    ) : null}
    {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
