import * as Notifications from "expo-notifications";
import {
  ensureReminderChannel,
  REMINDER_CHANNEL_ID,
} from "./notificationChannel";

const listScheduled = async () => {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  // iOS returns a date trigger as a relative interval, so `at` is kept in `data`.
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    at: content.data?.at ?? null,
  }));
};

const subscribeToOpen = (listener) => {
  const handleResponse = (response) => {
    const target = response?.notification.request.content.data?.target;
    if (!target) return;
    // Otherwise the next subscriber would receive the same response.
    Notifications.clearLastNotificationResponse();
    listener(target);
  };
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

/**
 * Returns the ReminderScheduler, which shows local notifications.
 *
 * - `schedule({ id, at, title, body, target })` replaces the reminder with the
 *   same `id`. It rejects when `at` is not in the future.
 * - `listScheduled()` resolves to `[{ id, at }]`, without delivered reminders.
 * - `cancel(id)` ignores an unknown `id`.
 * - `subscribeToOpen(listener)` calls `listener(target)` for a tapped reminder,
 *   including the one that launched the app, and returns `unsubscribe()`.
 * - `setBannersSuppressed(true)` sends reminders that arrive in the foreground
 *   to the notification list only.
 */
export const createReminderScheduler = (clock) => {
  let areBannersSuppressed = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !areBannersSuppressed,
      shouldPlaySound: !areBannersSuppressed,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });

  const schedule = async ({ id, at, title, body, target }) => {
    // Android would drop the reminder with no error.
    if (!(at > clock.getTimeMs())) {
      throw new RangeError(`at must be in the future, got ${at}`);
    }
    await ensureReminderChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { at, target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  };

  return {
    schedule,
    listScheduled,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToOpen,
    setBannersSuppressed: (isSuppressed) => {
      areBannersSuppressed = isSuppressed;
    },
  };
};
