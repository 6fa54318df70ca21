import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export const REMINDER_CHANNEL_ID = "reminders";

/** Creates the Android channel. Android 13 shows its permission prompt only once one exists. */
export const ensureReminderChannel = async () => {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: "Service reminders and weekly review",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
};
