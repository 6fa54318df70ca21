import { MS_PER_SECOND } from "../utils/units";

// A reminder this close to its time is not replaced: the replacement could be dated in the past.
const DELIVERY_MARGIN_MS = 5 * MS_PER_SECOND;

export const hasElapsed = ({ at }, clock) =>
  at <= clock.getTimeMs() + DELIVERY_MARGIN_MS;

/** Resolves to true when the preference `preferenceKey` is on and notifications are permitted. */
export const canNotify = async ({ platform, preferences }, preferenceKey) =>
  preferences.get()[preferenceKey] &&
  (await platform.permissions.getStatus("notifications")) === "granted";

/**
 * Makes the scheduled notifications whose id starts with `idPrefix` match
 * `reminders`. An elapsed one of `reminders` is neither scheduled again nor
 * cancelled, because Android delivers late.
 */
export const syncReminders = async (
  { clock, reminderScheduler },
  { idPrefix, reminders },
) => {
  const expectedIds = new Set(reminders.map(({ id }) => id));
  for (const { id } of await reminderScheduler.listScheduled()) {
    if (id.startsWith(idPrefix) && !expectedIds.has(id)) {
      await reminderScheduler.cancel(id);
    }
  }
  // Scheduling replaces the same id, which applies a new time zone, name or unit.
  for (const reminder of reminders) {
    if (!hasElapsed(reminder, clock))
      await reminderScheduler.schedule(reminder);
  }
};
