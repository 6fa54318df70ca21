import { formatCalendarDate } from "../../utils/calendarDates";
import { formatCount, formatNumber } from "../../utils/numberFormat";
import { PAD_REMINDER_WEAR_PCT, REMINDER_LEAD_MI } from "./dueStatus";

// Beyond two months the month is easier to picture than a number of days.
const MAX_COUNTDOWN_DAYS = 60;

export const formatWholeDistance = (formatter, distanceMi) =>
  formatter.formatQuantity("distanceMi", distanceMi, { fractionDigits: 0 });

const describeWear = (wearPct) => `About ${formatNumber(wearPct)}% worn`;

const describeDueDay = ({ remainingDays, dueDate }) => {
  if (remainingDays === 0) return "today";
  return remainingDays <= MAX_COUNTDOWN_DAYS
    ? `in ${formatCount(remainingDays, "day")}`
    : formatCalendarDate(dueDate, "MMM yyyy");
};

/** Returns when the part of `schedule` is due, as of today: "Due in 10 days or in 1,200 mi". */
export const describeDue = (schedule, formatter) => {
  const { remainingDays, remainingMi, dueOdometerMi, wearPct } = schedule;
  if (remainingDays < 0)
    return `Overdue by ${formatCount(-remainingDays, "day")}`;
  if (remainingMi < 0)
    return `Overdue by ${formatWholeDistance(formatter, Math.max(-remainingMi, 1))}`;
  if (wearPct >= PAD_REMINDER_WEAR_PCT) return describeWear(wearPct);

  const limitTexts = [];
  if (remainingDays !== null) limitTexts.push(describeDueDay(schedule));
  if (remainingMi !== null)
    limitTexts.push(`in ${formatWholeDistance(formatter, remainingMi)}`);
  else if (dueOdometerMi !== null)
    limitTexts.push(`at ${formatWholeDistance(formatter, dueOdometerMi)}`);
  if (limitTexts.length > 0) return `Due ${limitTexts.join(" or ")}`;
  if (wearPct !== null) return describeWear(wearPct);
  if (!schedule.lastService) return "Last service not logged";
  return schedule.part.intervalMi === null
    ? "No interval set"
    : "Add the odometer to its last service";
};

/** Returns the text of a notification, which must stay true when it is delivered weeks later. */
export const describeReminder = (schedule, formatter) => {
  const { status, dueDate, remainingMi, wearPct } = schedule;
  if (wearPct >= PAD_REMINDER_WEAR_PCT)
    return `${describeWear(wearPct)}. Have them measured.`;
  if (status === "overdue") return `${describeDue(schedule, formatter)}.`;
  return remainingMi !== null && remainingMi <= REMINDER_LEAD_MI
    ? `Due in ${formatWholeDistance(formatter, remainingMi)}.`
    : `Due on ${formatCalendarDate(dueDate)}.`;
};
