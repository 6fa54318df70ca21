import { usePermission } from "../../hooks/usePermission";
import { Notice } from "../common/Notice";
import { NotificationPromptCard } from "../common/NotificationPromptCard";

/** Asks for the notification permission, or explains what happens without it. */
export const ReminderNotice = () => {
  const { status } = usePermission("notifications");
  return status === "denied" ? (
    <Notice
      icon="bell-off-outline"
      message="Notifications are off, so a badge on the Car tab shows when a service is due."
    />
  ) : (
    <NotificationPromptCard />
  );
};
