import { usePermission } from "../../hooks/usePermission";
import { Notice } from "../common/Notice";
import { SectionHeader } from "../common/SectionHeader";
import { PreferenceSwitchRow } from "./PreferenceSwitchRow";

export const NotificationSection = () => {
  const { status, requestPermission, openSystemSettings } =
    usePermission("notifications");
  const actionsByStatus = {
    undetermined: {
      actionLabel: "Allow notifications",
      onAction: requestPermission,
    },
    denied: {
      actionLabel: "Open system settings",
      onAction: openSystemSettings,
    },
  };

  return (
    <>
      <SectionHeader title="Notifications" />
      {actionsByStatus[status] ? (
        <Notice
          icon="bell-off-outline"
          message="Reminders need your permission. Until then, a badge on the Car tab shows when a service is due."
          {...actionsByStatus[status]}
        />
      ) : null}
      <PreferenceSwitchRow
        preferenceKey="isServiceReminderEnabled"
        icon="wrench"
        title="Service reminders"
        subtitle="Before each service is due"
      />
      <PreferenceSwitchRow
        preferenceKey="isWeeklyReviewReminderEnabled"
        icon="chart-box"
        title="Weekly review"
        subtitle="Sundays at 6 PM"
      />
    </>
  );
};
