// iOS keeps the earliest pending notifications and drops the others.
const MAX_PENDING_COUNT = 64;

/** Returns a ReminderScheduler with the limits of iOS, the stricter system. */
export const createFakeReminderScheduler = ({ clock, permissions }) => {
  const remindersById = new Map();
  const openListeners = new Set();
  let coldStartTarget = null;

  const listPendingReminders = () =>
    [...remindersById.values()]
      .filter(({ at }) => at > clock.getTimeMs())
      .sort((first, second) => first.at - second.at)
      .slice(0, MAX_PENDING_COUNT);

  return {
    listScheduled: async () =>
      listPendingReminders().map(({ id, at }) => ({ id, at })),
    schedule: async (reminder) => {
      if (!permissions.isGranted("notifications")) {
        throw new Error("Notifications are not allowed for this application");
      }
      if (!(reminder.at > clock.getTimeMs())) {
        throw new RangeError(`at must be in the future, got ${reminder.at}`);
      }
      remindersById.set(reminder.id, reminder);
    },
    cancel: async (id) => {
      remindersById.delete(id);
    },
    subscribeToOpen: (listener) => {
      openListeners.add(listener);
      if (coldStartTarget) listener(coldStartTarget);
      coldStartTarget = null;
      return () => {
        openListeners.delete(listener);
      };
    },
    setBannersSuppressed: () => {},
    get scheduledReminders() {
      return listPendingReminders();
    },
    /** Taps the notification `id`. Without a subscriber this is a cold start. */
    openReminder: (id) => {
      const { target } = remindersById.get(id);
      if (openListeners.size === 0) coldStartTarget = target;
      openListeners.forEach((listener) => listener(target));
    },
  };
};
