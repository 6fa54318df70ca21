import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { MS_PER_HOUR, MS_PER_MINUTE } from "./units";

// A calendar date is a "yyyy-MM-dd" string. It has no time zone, and sorts as text.

// The latest storable date. Adding any service interval to it still yields a four-digit year.
export const MAX_CALENDAR_DATE = "2999-12-31";

/** Returns the calendar date of the Date `date` in the phone's time zone. */
export const convertToCalendarDate = (date) => lightFormat(date, "yyyy-MM-dd");

/** Returns the wall time "yyyy-MM-ddTHH:mm:ss" of the instant `atMs` at `utcOffsetMin`. */
const getLocalDateTime = (atMs, utcOffsetMin) =>
  new Date(atMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 19);

export const getLocalDate = (atMs, utcOffsetMin) =>
  getLocalDateTime(atMs, utcOffsetMin).slice(0, 10);

/** Returns the calendar date of the instant `atMs` in the time zone of `clock`. */
export const getClockDate = (clock, atMs) =>
  getLocalDate(atMs, clock.getUtcOffsetMin(atMs));

export const getTodayDate = (clock) => getClockDate(clock, clock.getTimeMs());

/** Returns the instant of `hour` o'clock on `calendarDate` in the time zone of `clock`. */
export const getInstantAtHour = (clock, calendarDate, hour) => {
  const wallTimeMs =
    Date.parse(`${calendarDate}T00:00:00Z`) + hour * MS_PER_HOUR;
  // The first estimate can lie on the other side of a daylight saving change.
  const estimatedAt =
    wallTimeMs - clock.getUtcOffsetMin(wallTimeMs) * MS_PER_MINUTE;
  return wallTimeMs - clock.getUtcOffsetMin(estimatedAt) * MS_PER_MINUTE;
};

export const addCalendarDays = (calendarDate, dayCount) =>
  convertToCalendarDate(addDays(parseISO(calendarDate), dayCount));

export const addCalendarMonths = (calendarDate, monthCount) =>
  convertToCalendarDate(addMonths(parseISO(calendarDate), monthCount));

/** Returns the first day of the month of `calendarDate`. */
export const getMonthStart = (calendarDate) => `${calendarDate.slice(0, 7)}-01`;

/** Returns the last day of the month of `calendarDate`. */
export const getMonthEnd = (calendarDate) =>
  convertToCalendarDate(lastDayOfMonth(parseISO(calendarDate)));

/** Returns the days from `fromDate` to `toDate`, negative when `toDate` is earlier. */
export const countDaysBetween = (fromDate, toDate) =>
  differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));

/** Formats `calendarDate` with a date-fns `pattern`. */
export const formatCalendarDate = (calendarDate, pattern = "MMM d, yyyy") =>
  format(parseISO(calendarDate), pattern);

/** Formats the wall time of the instant `atMs` at `utcOffsetMin` with a date-fns `pattern`. */
export const formatLocalTime = (
  atMs,
  utcOffsetMin,
  pattern = "EEE, MMM d, h:mm a",
) => format(parseISO(getLocalDateTime(atMs, utcOffsetMin)), pattern);
