import { EmptyState } from "../components/common/EmptyState";
import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { ReviewDetails } from "../components/review/ReviewDetails";
import { useReviewDetails } from "../hooks/useWeeklyReviews";

export const WeeklyReviewScreen = ({ navigation, route }) => {
  const detailsQuery = useReviewDetails(route.params);
  return (
    <StackScreen title="Weekly review">
      <QueryView query={detailsQuery}>
        {({ review, previousReview }) =>
          review ? (
            <ReviewDetails review={review} previousReview={previousReview} />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title="No trips in this week"
              message="A week without trips has no review."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
};
