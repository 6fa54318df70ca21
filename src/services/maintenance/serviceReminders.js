import {
  listReminderStates,
  replaceReminderStates,
} from "../../database/serviceReminderRepository";
import { addCalendarDays, getInstantAtHour } from "../../utils/calendarDates";
import { createFormatter } from "../../utils/formatter";
import { MS_PER_MINUTE } from "../../utils/units";
import { canNotify, hasElapsed, syncReminders } from "../reminderSync";
import { isServiceDue, REMINDER_LEAD_DAYS } from "./dueStatus";
import { describeReminder } from "./dueText";
import { listAllPartSchedules } from "./partSchedules";

const REMINDER_ID_PREFIX = "service:";
const REMINDER_HOUR = 9;
// Both systems drop a notification dated in the past, so an elapsed reminder moves this far ahead.
const ELAPSED_REMINDER_DELAY_MS = MS_PER_MINUTE;
// iOS keeps 64 pending notifications, and the weekly reviews need some.
const MAX_PENDING_COUNT = 50;

/** Returns a key that changes when a service or an edit moves the part's due point, but not as the car is driven. */
const getCycleKey = ({ part, lastService, dueDate }) =>
  [
    lastService?.id,
    lastService?.odometerMi,
    dueDate,
    part.dueOdometerOverrideMi ?? part.intervalMi,
    part.wearSetAt,
  ].join("|");

/**
 * Returns when to remind of `schedule`, or null for never. `storedState` is
 * its state in this cycle, if any. That counts only while the part is due, so a
 * reminder caused by a mistyped odometer does not suppress the real one.
 */
const getReminderAt = (schedule, storedState, clock) => {
  if (isServiceDue(schedule)) {
    const earliestAt = clock.getTimeMs() + ELAPSED_REMINDER_DELAY_MS;
    return Math.min(storedState?.at ?? Infinity, earliestAt);
  }
  if (schedule.dueDate === null) return null;
  const reminderDate = addCalendarDays(schedule.dueDate, -REMINDER_LEAD_DAYS);
  return getInstantAtHour(clock, reminderDate, REMINDER_HOUR);
};

/** Returns `{ schedule, state }` for the elapsed and the earliest pending reminders of the current cycles. */
const planReminders = async (services, storedStates) => {
  const { clock } = services.platform;
  const plans = (await listAllPartSchedules(services))
    .map((schedule) => {
      const partId = schedule.part.id;
      const cycleKey = getCycleKey(schedule);
      const storedState = storedStates.find(
        (state) => state.partId === partId && state.cycleKey === cycleKey,
      );
      const at = getReminderAt(schedule, storedState, clock);
      return { schedule, state: { partId, cycleKey, at } };
    })
    .filter(({ state }) => state.at !== null)
    .sort((first, second) => first.state.at - second.state.at);
  const elapsedPlans = plans.filter(({ state }) => hasElapsed(state, clock));
  return plans.slice(0, elapsedPlans.length + MAX_PENDING_COUNT);
};

const buildReminder = ({ schedule, state }, formatter) => ({
  id: `${REMINDER_ID_PREFIX}${state.partId}`,
  at: state.at,
  title: `${schedule.car.nickname}: ${schedule.part.name}`,
  body: describeReminder(schedule, formatter),
  target: { screen: "Maintenance", carId: schedule.car.id },
});

/**
 * Makes the phone's scheduled service reminders match the stored parts: one
 * per part and due cycle. It is idempotent, and a reminder that has been
 * delivered is not scheduled again.
 */
export const reconcileServiceReminders = async (services) => {
  const { database, platform, preferences } = services;
  const storedStates = await listReminderStates(database);
  const isEnabled = await canNotify(services, "isServiceReminderEnabled");
  const plans = isEnabled ? await planReminders(services, storedStates) : [];
  const states = isEnabled
    ? plans.map(({ state }) => state)
    : storedStates.filter((state) => hasElapsed(state, platform.clock));

  const formatter = createFormatter(preferences.get());
  await syncReminders(platform, {
    idPrefix: REMINDER_ID_PREFIX,
    reminders: plans.map((plan) => buildReminder(plan, formatter)),
  });
  await replaceReminderStates(database, states);
};
