import { getWeekEnd } from "../../services/review/reviewWeek";
import { formatCalendarDate, getMonthStart } from "../../utils/calendarDates";
import { formatCount, formatShare } from "../../utils/numberFormat";
import { describeSavedFuel } from "../trips/tripText";

// The baseline is an estimate, so a smaller difference reads as a tie.
const MIN_REPORTED_FUEL_DIFFERENCE = 0.01;

export const NO_REVIEW_TEXTS = {
  icon: "calendar-check-outline",
  title: "Your first review comes on Sunday",
  message:
    "Record a trip this week. On Sunday evening you’ll see how you compare with an average driver, and where your gas went.",
};

/** Returns "Dec 20 – 27, 2026" or "Dec 27 – Jan 3, 2027". */
export const formatWeekRange = (weekStart) => {
  const weekEnd = getWeekEnd(weekStart);
  const isOneMonth = getMonthStart(weekStart) === getMonthStart(weekEnd);
  const endPattern = isOneMonth ? "d, yyyy" : "MMM d, yyyy";
  return `${formatCalendarDate(weekStart, "MMM d")} – ${formatCalendarDate(weekEnd, endPattern)}`;
};

/** Returns the headline of `review`: its fuel use against the average driver's. */
export const describeResult = ({ fuelGal, gallonsSaved }) => {
  if (fuelGal === null) return "This car didn’t report its fuel use";
  if (fuelGal === 0) return "You used no gas at all";
  if (gallonsSaved === null) return "Your fuel economy";
  const savedShare = gallonsSaved / (fuelGal + gallonsSaved);
  if (Math.abs(savedShare) < MIN_REPORTED_FUEL_DIFFERENCE) {
    return "Level with the average driver";
  }
  const direction = savedShare > 0 ? "less" : "more";
  return `${formatShare(Math.abs(savedShare))} ${direction} gas than average`;
};

/** Returns "12 trips · 0.42 gal saved". */
export const describeWeekTotals = ({ tripCount, gallonsSaved }, formatter) => {
  const tripText = formatCount(tripCount, "trip");
  if (gallonsSaved === null) return tripText;
  return `${tripText} · ${describeSavedFuel(formatter, gallonsSaved)}`;
};

/** Names the week of `previousReview`, which is not last week after a week without trips. */
export const describePreviousWeek = (review, previousReview) =>
  getWeekEnd(previousReview.weekStart) === review.weekStart
    ? "last week"
    : "your previous review";
