import { useDataMutation } from "../../hooks/useDataMutation";
import { usePermission } from "../../hooks/usePermission";
import { usePreference } from "../../hooks/usePreference";
import { ButtonPair } from "./ButtonPair";
import { ListRow } from "./ListRow";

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
      subtitle="Only for services coming due and your Sunday review."
    >
      <ButtonPair
        left={{ label: "Not now", onPress: () => saveAnswer.mutate(false) }}
        right={{
          label: "Turn on",
          variant: "filled",
          onPress: () => saveAnswer.mutate(true),
        }}
      />
    </ListRow>
  );
};
