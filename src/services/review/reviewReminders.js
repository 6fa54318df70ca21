import { listTripWeekStarts } from "../../database/tripRepository";
import { addCalendarDays } from "../../utils/calendarDates";
import { canNotify, syncReminders } from "../reminderSync";
import { DAYS_PER_WEEK, getCurrentWeekStart, getWeekEndAt } from "./reviewWeek";

const REMINDER_ID_PREFIX = "review:";

/** Returns a reminder for each week with a trip of `car`, from the previous week, whose reminder may be undelivered. */
const buildCarReminders = async ({ database, platform }, car) => {
  const currentWeekStart = getCurrentWeekStart(platform.clock);
  const weekStarts = await listTripWeekStarts(database, {
    carId: car.id,
    afterWeekStart: addCalendarDays(currentWeekStart, -2 * DAYS_PER_WEEK),
  });
  return weekStarts.map((weekStart) => ({
    id: `${REMINDER_ID_PREFIX}${car.id}:${weekStart}`,
    at: getWeekEndAt(platform.clock, weekStart),
    title: "Your weekly review is ready",
    body: `See how ${car.nickname} did this week, and where the gas went.`,
    target: { screen: "Review", carId: car.id },
  }));
};

/** Makes the scheduled Sunday notifications match `cars`, their trips, the preference and the permission. */
export const reconcileReviewReminders = async (services, cars) => {
  const isEnabled = await canNotify(services, "isWeeklyReviewReminderEnabled");
  const remindersByCar = isEnabled
    ? await Promise.all(cars.map((car) => buildCarReminders(services, car)))
    : [];
  await syncReminders(services.platform, {
    idPrefix: REMINDER_ID_PREFIX,
    reminders: remindersByCar.flat(),
  });
};
