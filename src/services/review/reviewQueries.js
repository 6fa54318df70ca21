import { listTripsOfWeek } from "../../database/tripRepository";
import {
  getWeeklyReview,
  listWeeklyReviews,
} from "../../database/weeklyReviewRepository";
import { getCurrentWeekStart } from "./reviewWeek";
import { summarizeWeek } from "./weekSummary";

const RECENT_REVIEW_COUNT = 12;

/**
 * Returns the stored review of `week`, a `{ carId, weekStart }`. An unfinished
 * week gets a preview with `isInProgress` set, and a week without trips null.
 */
const getReviewOrPreview = async (database, week) => {
  const review = await getWeeklyReview(database, week);
  if (review !== null) return review;
  const trips = await listTripsOfWeek(database, week);
  if (trips.length === 0) return null;
  return { ...week, ...summarizeWeek(trips), isInProgress: true };
};

/** Returns `{ review, previousReview }` for `week`. Either can be null. */
export const getReviewDetails = async (database, week) => {
  const [previousReview = null] = await listWeeklyReviews(database, {
    carId: week.carId,
    beforeWeekStart: week.weekStart,
    limit: 1,
  });
  return { review: await getReviewOrPreview(database, week), previousReview };
};

/** Returns `{ preview, reviews }`: the unfinished week or null, and the recent reviews, newest first. */
export const getReviewOverview = async ({ database, platform }, carId) => {
  const weekStart = getCurrentWeekStart(platform.clock);
  const currentWeek = await getReviewOrPreview(database, { carId, weekStart });
  return {
    preview: currentWeek?.isInProgress ? currentWeek : null,
    reviews: await listWeeklyReviews(database, {
      carId,
      limit: RECENT_REVIEW_COUNT,
    }),
  };
};
