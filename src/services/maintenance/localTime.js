import { MS_PER_HOUR, MS_PER_MINUTE } from "../../utils/units";

/** Returns the instant of `hour` o'clock on `calendarDate` in the time zone of `clock`. */
export const getInstantAtHour = (clock, calendarDate, hour) => {
  const wallTimeMs =
    Date.parse(`${calendarDate}T00:00:00Z`) + hour * MS_PER_HOUR;
  return wallTimeMs - clock.getUtcOffsetMin(wallTimeMs) * MS_PER_MINUTE;
};
