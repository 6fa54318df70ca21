import {
  deleteReminderState,
  listReminderStates,
  saveReminderState,
} from "../../database/serviceReminderRepository";
import { addCalendarDays } from "../../utils/calendarDates";
import { createFormatter } from "../../utils/formatter";
import { MS_PER_MINUTE, MS_PER_SECOND } from "../../utils/units";
import { isServiceDue, REMINDER_LEAD_DAYS } from "./dueStatus";
import { describeReminder } from "./dueText";
import { getInstantAtHour } from "./localTime";
import { listAllPartSchedules } from "./partSchedules";

const REMINDER_ID_PREFIX = "service:";
const REMINDER_HOUR = 9;
// Both systems drop a notification dated in the past, so an elapsed reminder moves this far ahead.
const ELAPSED_REMINDER_DELAY_MS = MS_PER_MINUTE;
// A reminder this close to its time is left alone: a replacement could be dated in the past.
const DELIVERY_MARGIN_MS = 5 * MS_PER_SECOND;
// iOS keeps 64 pending notifications, and the weekly reviews need some.
const MAX_PENDING_COUNT = 50;

const getReminderId = (partId) => `${REMINDER_ID_PREFIX}${partId}`;

/** Returns a key that changes when a service or an edit moves the part's due point, but not as the car is driven. */
const getCycleKey = ({ part, lastService, dueDate }) =>
  [
    lastService?.id,
    lastService?.odometerMi,
    dueDate,
    part.dueOdometerOverrideMi ?? part.intervalMi,
    part.wearSetAt,
  ].join("|");

const isDelivered = (state, clock) =>
  state.at <= clock.getTimeMs() + DELIVERY_MARGIN_MS;

/** Returns when to remind of `schedule`, or null for never. `state` is its stored state in this cycle, if any. */
const getReminderAt = (schedule, state, clock) => {
  if (state && isDelivered(state, clock)) return state.at;
  if (isServiceDue(schedule)) {
    const earliestAt = clock.getTimeMs() + ELAPSED_REMINDER_DELAY_MS;
    return Math.min(state?.at ?? Infinity, earliestAt);
  }
  if (schedule.dueDate === null) return null;
  const reminderDate = addCalendarDays(schedule.dueDate, -REMINDER_LEAD_DAYS);
  return getInstantAtHour(clock, reminderDate, REMINDER_HOUR);
};

/** Returns `{ schedule, state }` for each part's reminder in its current cycle, earliest first. */
const planReminders = async (services, storedStates) => {
  const { platform, preferences } = services;
  if (!preferences.get().isServiceReminderEnabled) return [];
  if ((await platform.permissions.getStatus("notifications")) !== "granted")
    return [];

  return (await listAllPartSchedules(services))
    .map((schedule) => {
      const partId = schedule.part.id;
      const cycleKey = getCycleKey(schedule);
      const storedState = storedStates.find(
        (state) => state.partId === partId && state.cycleKey === cycleKey,
      );
      const at = getReminderAt(schedule, storedState, platform.clock);
      return { schedule, state: { partId, cycleKey, at } };
    })
    .filter(({ state }) => state.at !== null)
    .sort((first, second) => first.state.at - second.state.at);
};

/** Cancels the reminders of parts outside `partIds`, and forgets those that were never delivered. */
const cancelOtherReminders = async (
  { database, platform },
  { partIds, storedStates },
) => {
  const { clock, reminderScheduler } = platform;
  const reminderIds = partIds.map(getReminderId);
  for (const { id } of await reminderScheduler.listScheduled()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !reminderIds.includes(id))
      await reminderScheduler.cancel(id);
  }
  for (const state of storedStates) {
    if (!partIds.includes(state.partId) && !isDelivered(state, clock))
      await deleteReminderState(database, state.partId);
  }
};

const scheduleReminder = async (
  { database, platform, preferences },
  { schedule, state },
) => {
  const { car, part } = schedule;
  await platform.reminderScheduler.schedule({
    id: getReminderId(part.id),
    at: state.at,
    title: `${car.nickname}: ${part.name}`,
    body: describeReminder(schedule, createFormatter(preferences.get())),
    target: { screen: "Maintenance", carId: car.id },
  });
  await saveReminderState(database, state);
};

/**
 * Makes the phone's scheduled service reminders match the stored parts: one
 * per part and due cycle. It is idempotent, and a reminder that has been
 * delivered is not scheduled again.
 */
export const reconcileServiceReminders = async (services) => {
  const { clock } = services.platform;
  const storedStates = await listReminderStates(services.database);
  const reminders = await planReminders(services, storedStates);
  const deliveredReminders = reminders.filter(({ state }) =>
    isDelivered(state, clock),
  );
  const pendingReminders = reminders
    .filter((reminder) => !deliveredReminders.includes(reminder))
    .slice(0, MAX_PENDING_COUNT);

  // Android delivers late, so a reminder whose time has passed is not cancelled.
  const partIds = [...deliveredReminders, ...pendingReminders].map(
    ({ state }) => state.partId,
  );
  await cancelOtherReminders(services, { partIds, storedStates });
  for (const reminder of pendingReminders) {
    await scheduleReminder(services, reminder);
  }
};
