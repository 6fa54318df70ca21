import { FlatList } from "react-native";
import { EmptyState } from "../components/common/EmptyState";
import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { NO_REVIEW_TEXTS } from "../components/review/reviewText";
import { WeekRow } from "../components/review/WeekRow";
import { useContentStyle } from "../hooks/useContentStyle";
import { useReviewHistory } from "../hooks/useWeeklyReviews";

export const ReviewHistoryScreen = ({ route }) => {
  const contentStyle = useContentStyle();
  const historyQuery = useReviewHistory(route.params.carId);

  const handleEndReached = () => {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) {
      historyQuery.fetchNextPage();
    }
  };

  return (
    <StackScreen title="All weeks" isScrollable={false}>
      <QueryView query={historyQuery}>
        {(reviews) => (
          <FlatList
            data={reviews}
            keyExtractor={(review) => review.weekStart}
            renderItem={({ item }) => <WeekRow review={item} />}
            ListEmptyComponent={<EmptyState {...NO_REVIEW_TEXTS} />}
            onEndReached={handleEndReached}
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryView>
    </StackScreen>
  );
};
