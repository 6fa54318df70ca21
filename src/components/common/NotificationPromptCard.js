import { StyleSheet } from "react-native";
import { useDataMutation } from "../../hooks/useDataMutation";
import { usePermission } from "../../hooks/usePermission";
import { usePreference } from "../../hooks/usePreference";
import { Button } from "./Button";
import { ListRow } from "./ListRow";
import { Row } from "./Row";

/** Asks for the notification permission, with the reason, until the user has answered once. */
export const NotificationPromptCard = () => {
  const { status } = usePermission("notifications");
  const hasRequestedNotifications = usePreference("hasRequestedNotifications");
  const saveAnswer = useDataMutation(
    async ({ platform, preferences }, isAccepted) => {
      if (isAccepted) await platform.permissions.request("notifications");
      await preferences.update({ hasRequestedNotifications: true });
    },
  );
  if (status !== "undetermined" || hasRequestedNotifications) return null;

  return (
    <ListRow
      icon="bell-outline"
      title="Get reminders?"
      subtitle="Feathermile can tell you when a service is coming up and when your Sunday review is ready. Nothing else."
    >
      <Row>
        <Button
          variant="outline"
          label="Not now"
          style={styles.button}
          onPress={() => saveAnswer.mutate(false)}
        />
        <Button
          label="Turn on"
          style={styles.button}
          onPress={() => saveAnswer.mutate(true)}
        />
      </Row>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
