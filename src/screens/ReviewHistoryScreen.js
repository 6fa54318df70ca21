import { EmptyState } from "../components/common/EmptyState";
import { PagedList } from "../components/common/PagedList";
import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { NO_REVIEW_TEXTS } from "../components/review/reviewText";
import { WeekRow } from "../components/review/WeekRow";
import { useReviewHistory } from "../hooks/useWeeklyReviews";

export const ReviewHistoryScreen = ({ route }) => {
  const historyQuery = useReviewHistory(route.params.carId);

  return (
    <StackScreen title="All weeks" isScrollable={false}>
      <QueryView query={historyQuery}>
        {(reviews) => (
          <PagedList
            query={historyQuery}
            data={reviews}
            keyExtractor={(review) => review.weekStart}
            renderItem={({ item }) => <WeekRow review={item} />}
            ListEmptyComponent={<EmptyState {...NO_REVIEW_TEXTS} />}
          />
        )}
      </QueryView>
    </StackScreen>
  );
};
