import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  formatLocalTime,
  getInstantAtHour,
  getLocalDate,
} from "../../src/utils/calendarDates";

const EARLY_UTC_MS = Date.parse("2027-03-01T02:30:00Z");

test("getLocalDate returns the previous day west of UTC", () => {
  expect(getLocalDate(EARLY_UTC_MS, -300)).toBe("2027-02-28");
});

test("formatLocalTime shows the wall time at utcOffsetMin", () => {
  expect(formatLocalTime(EARLY_UTC_MS, -300)).toBe("Sun, Feb 28, 9:30 PM");
});

test("addCalendarDays crosses a daylight saving change", () => {
  expect(addCalendarDays("2027-03-13", 2)).toBe("2027-03-15");
});

test("addCalendarMonths stops at the end of a shorter month", () => {
  expect(addCalendarMonths("2027-01-31", 1)).toBe("2027-02-28");
});

test("countDaysBetween is negative when toDate is earlier", () => {
  expect(countDaysBetween("2027-01-10", "2027-01-07")).toBe(-3);
});

test("getInstantAtHour uses the new offset on the morning of a daylight saving change", () => {
  const changeAt = Date.parse("2027-03-14T02:00-08:00");
  const clock = { getUtcOffsetMin: (atMs) => (atMs < changeAt ? -480 : -420) };

  expect(getInstantAtHour(clock, "2027-03-14", 9)).toBe(
    Date.parse("2027-03-14T09:00-07:00"),
  );
});
