import {
  addCalendarDays,
  countDaysBetween,
} from "../../src/utils/calendarDates";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "../../src/utils/units";
import { ROADS } from "./roads";

const MS_PER_YEAR = 365.25 * MS_PER_DAY;
const COLDEST_DAY_MS = Date.parse("2000-01-20");
const WARMEST_HOUR = 15;
const MIN_AC_AMBIENT_C = 23;
const WARM_COOLANT_C = 85;
const COOLANT_TIME_CONSTANT_HOURS = 2;

/** Returns -1 in midwinter and 1 in midsummer. */
const getSeasonFactor = (atMs) =>
  -Math.cos((2 * Math.PI * (atMs - COLDEST_DAY_MS)) / MS_PER_YEAR);

/** Returns a pump price that peaks in summer and ends in nine tenths of a cent. */
export const getFuelPriceMilli = (atMs) =>
  3449 + 50 * Math.round(5 * getSeasonFactor(atMs));

const planTrip = (clock, day, { road, hour, parkedHours }, random) => {
  const wallTimeMs =
    Date.parse(day.date) + Math.round((hour + 0.6 * random()) * MS_PER_HOUR);
  const utcOffsetMin = clock.getUtcOffsetMin(wallTimeMs);
  const startAt = wallTimeMs - utcOffsetMin * MS_PER_MINUTE;
  const ambientC = Math.round(
    day.meanAmbientC + 4 * Math.cos((Math.PI * (hour - WARMEST_HOUR)) / 12),
  );
  const retainedHeatShare = Math.exp(
    -parkedHours / COOLANT_TIME_CONSTANT_HOURS,
  );
  return {
    startAt,
    utcOffsetMin,
    road,
    skill: 0.75 * day.progress + 0.25 * random(),
    ambientC,
    acOn: ambientC >= MIN_AC_AMBIENT_C,
    startCoolantC: ambientC + (WARM_COOLANT_C - ambientC) * retainedHeatShare,
    fuelPriceMilli: getFuelPriceMilli(startAt),
  };
};

const listDepartures = ({ destination, departureHour, returnHour }) => [
  { road: ROADS[destination].outbound, hour: departureHour, parkedHours: 12 },
  {
    road: ROADS[destination].inbound,
    hour: returnHour,
    parkedHours: returnHour - departureHour,
  },
];

/**
 * Returns the plans of `roundTrips` from `fromDate` to `toDate`, oldest first.
 * A plan holds the time, road, weather, fuel price and driver's skill of one
 * trip. Skill rises over the period.
 */
export const planTrips = (clock, { roundTrips, fromDate, toDate }, random) => {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  const days = Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCalendarDays(fromDate, dayIndex);
    return {
      date,
      weekday: new Date(date).getUTCDay(),
      progress: dayIndex / dayCount,
      meanAmbientC: 6 + 13 * getSeasonFactor(Date.parse(date)) + 10 * random(),
    };
  });
  return days.flatMap((day) =>
    roundTrips
      .filter(({ weekdays }) => weekdays.includes(day.weekday))
      .filter(({ probability }) => random() < probability)
      .flatMap(listDepartures)
      .map((departure) => planTrip(clock, day, departure, random)),
  );
};
