import {
  getWeekEndAt,
  getWeekStart,
} from "../../../src/services/review/reviewWeek";

test.each([
  ["2027-01-10T17:59:59-05:00", -300, "2027-01-03"],
  ["2027-01-10T18:00:00-05:00", -300, "2027-01-10"],
  ["2027-01-10T18:00:00+05:45", 345, "2027-01-10"],
  ["2027-01-11T00:30:00+13:00", 780, "2027-01-10"],
  ["2027-01-02T12:00:00Z", 0, "2026-12-27"],
])(
  "the weekStart of %s at offset %d is %s",
  (instant, utcOffsetMin, weekStart) => {
    expect(getWeekStart(Date.parse(instant), utcOffsetMin)).toBe(weekStart);
  },
);

test.each([
  [
    "starts in New York",
    "2027-03-14T07:00Z",
    -300,
    -240,
    "2027-03-07",
    "2027-03-14T18:00-04:00",
  ],
  [
    "ends in New York",
    "2027-11-07T06:00Z",
    -240,
    -300,
    "2027-10-31",
    "2027-11-07T18:00-05:00",
  ],
  [
    "ends in Sydney",
    "2027-04-03T16:00Z",
    660,
    600,
    "2027-03-28",
    "2027-04-04T18:00+10:00",
  ],
])(
  "the week ends at 18:00 local time when daylight saving %s",
  (
    _,
    changeInstant,
    offsetBeforeMin,
    offsetAfterMin,
    weekStart,
    endInstant,
  ) => {
    const clock = {
      getUtcOffsetMin: (atMs) =>
        atMs < Date.parse(changeInstant) ? offsetBeforeMin : offsetAfterMin,
    };

    expect(getWeekEndAt(clock, weekStart)).toBe(Date.parse(endInstant));
  },
);
