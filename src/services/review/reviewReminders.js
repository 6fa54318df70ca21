import { listTripsOfWeek } from "../../database/tripRepository";
import { getCurrentWeekStart, getWeekEndAt } from "./reviewWeek";

const REMINDER_ID_PREFIX = "review:";

const canNotify = async ({ platform, preferences }) =>
  preferences.get().isWeeklyReviewReminderEnabled &&
  (await platform.permissions.getStatus("notifications")) === "granted";

/** Returns one reminder for each of `cars` that has a trip in the current week. */
const buildReminders = async ({ database, platform }, cars) => {
  const weekStart = getCurrentWeekStart(platform.clock);
  const reminders = [];
  for (const { id: carId, nickname } of cars) {
    const trips = await listTripsOfWeek(database, { carId, weekStart });
    if (trips.length === 0) continue;
    reminders.push({
      id: `${REMINDER_ID_PREFIX}${carId}:${weekStart}`,
      at: getWeekEndAt(platform.clock, weekStart),
      title: "Your weekly review is ready",
      body: `See how ${nickname} did this week, and where the gas went.`,
      target: { screen: "Review", carId },
    });
  }
  return reminders;
};

/** Makes the scheduled Sunday notifications match `cars`, their trips, the preference and the permission. */
export const reconcileReviewReminders = async (services, cars) => {
  const { reminderScheduler } = services.platform;
  const reminders = (await canNotify(services))
    ? await buildReminders(services, cars)
    : [];
  const expectedIds = new Set(reminders.map(({ id }) => id));
  for (const { id } of await reminderScheduler.listScheduled()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) {
      await reminderScheduler.cancel(id);
    }
  }
  // Scheduling replaces the same id, which applies a new time zone or nickname.
  for (const reminder of reminders) await reminderScheduler.schedule(reminder);
};
