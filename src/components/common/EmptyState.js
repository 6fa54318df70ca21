import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { TintedIcon } from "./TintedIcon";

/** A centred explanation with the next step. `children` go under the action button. */
export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) => (
  <View style={styles.container}>
    <TintedIcon name={icon} tone={tone} size={48} />
    <AppText variant="section" role="heading" isCentered>
      {title}
    </AppText>
    {message ? (
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    ) : null}
    <View style={styles.actions}>
      {actionLabel ? <Button label={actionLabel} onPress={onAction} /> : null}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 20,
  },
  actions: { alignSelf: "stretch", gap: 12, marginTop: 8 },
});
