import { ReviewHistoryScreen } from "../../screens/ReviewHistoryScreen";
import { WeeklyReviewScreen } from "../../screens/WeeklyReviewScreen";

export const REVIEW_ROUTES = {
  WeeklyReview: WeeklyReviewScreen,
  ReviewHistory: ReviewHistoryScreen,
};
