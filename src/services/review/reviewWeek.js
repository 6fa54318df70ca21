import {
  addCalendarDays,
  getInstantAtHour,
  getLocalDate,
} from "../../utils/calendarDates";
import { MS_PER_HOUR } from "../../utils/units";

// A review week runs from Sunday 18:00 to Sunday 18:00 local time. Its
// `weekStart` is the calendar date of the first of those Sundays.
const REVIEW_HOUR = 18;
export const DAYS_PER_WEEK = 7;

/** Returns the `weekStart` of the instant `atMs` at `utcOffsetMin`. */
export const getWeekStart = (atMs, utcOffsetMin) => {
  const date = getLocalDate(atMs - REVIEW_HOUR * MS_PER_HOUR, utcOffsetMin);
  const daysSinceSunday = new Date(date).getUTCDay();
  return addCalendarDays(date, -daysSinceSunday);
};

export const getCurrentWeekStart = (clock) => {
  const nowMs = clock.getTimeMs();
  return getWeekStart(nowMs, clock.getUtcOffsetMin(nowMs));
};

/** Returns the date of the Sunday that ends the week, which is also the next `weekStart`. */
export const getWeekEnd = (weekStart) =>
  addCalendarDays(weekStart, DAYS_PER_WEEK);

/** Returns the instant at which the week ends in the time zone of `clock`. */
export const getWeekEndAt = (clock, weekStart) =>
  getInstantAtHour(clock, getWeekEnd(weekStart), REVIEW_HOUR);
