import { formatLocalTime } from "../../utils/calendarDates";
import { UNKNOWN_VALUE_TEXT } from "../../utils/numberFormat";
import { MS_PER_MINUTE } from "../../utils/units";

const TITLES_BY_START_HOUR = [
  { fromHour: 0, title: "Night drive" },
  { fromHour: 5, title: "Morning drive" },
  { fromHour: 12, title: "Afternoon drive" },
  { fromHour: 17, title: "Evening drive" },
  { fromHour: 22, title: "Night drive" },
];

// The fleet's median trip scores 70.
const SCORE_BANDS = [
  { minScore: 85, tone: "success", verdict: "Light as a feather" },
  { minScore: 70, tone: "primary", verdict: "A smooth drive" },
  { minScore: 50, tone: "primary", verdict: "Good, with room to improve" },
  { minScore: 0, tone: "warning", verdict: "There’s gas to save here" },
];
const UNRATED_BAND = { tone: "secondary", verdict: "Too short to rate" };

/** Returns `{ tone, verdict }` for `score`, which may be null. */
export const getScoreBand = (score) =>
  score === null
    ? UNRATED_BAND
    : SCORE_BANDS.find(({ minScore }) => score >= minScore);

/** Returns the title of a trip that the user has not named. */
export const getAutomaticTitle = ({ routeName, startAt, utcOffsetMin }) => {
  if (routeName) return routeName;
  const hour = Number(formatLocalTime(startAt, utcOffsetMin, "H"));
  return TITLES_BY_START_HOUR.findLast(({ fromHour }) => hour >= fromHour)
    .title;
};

export const getTripTitle = (trip) => trip.name ?? getAutomaticTitle(trip);

export const formatTripStart = ({ startAt, utcOffsetMin }) =>
  formatLocalTime(startAt, utcOffsetMin);

/** Returns the time of day of the instant `atMs` in the time zone of `trip`. */
export const formatTimeOfDay = (trip, atMs) =>
  formatLocalTime(atMs, trip.utcOffsetMin, "h:mm a");

/** Returns "18 min" or "1 h 5 min". */
export const formatElapsedTime = (durationMs) => {
  if (durationMs === null) return UNKNOWN_VALUE_TEXT;
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  if (totalMinutes < 1) return "Under 1 min";
  const hours = Math.floor(totalMinutes / 60);
  const minutesText = `${totalMinutes % 60} min`;
  return hours > 0 ? `${hours} h ${minutesText}` : minutesText;
};

/** Formats the magnitude of `volumeGal`, with a third decimal where two would show almost nothing. */
export const formatFuelAmount = (formatter, volumeGal, formatOptions) => {
  const magnitudeGal = Math.abs(volumeGal);
  const displayValue = formatter.convertToDisplay("volumeGal", magnitudeGal);
  const isSmall = displayValue > 0 && displayValue < 0.0095;
  return formatter.formatQuantity(
    "volumeGal",
    magnitudeGal,
    isSmall ? { fractionDigits: 3 } : formatOptions,
  );
};

/** Returns "0.42 gal saved", or "0.42 gal extra gas" when `gallonsSaved` is negative. */
export const describeSavedFuel = (formatter, gallonsSaved, formatOptions) =>
  `${formatFuelAmount(formatter, gallonsSaved, formatOptions)} ${gallonsSaved < 0 ? "extra gas" : "saved"}`;
