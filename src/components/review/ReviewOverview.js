import { useNavigation } from "@react-navigation/native";
import { useReviewOverview } from "../../hooks/useWeeklyReviews";
import { NotificationPromptCard } from "../common/NotificationPromptCard";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";
import { EconomyTrendCard } from "./EconomyTrendCard";
import { FirstWeekGuide } from "./FirstWeekGuide";
import { ReferenceMpgPrompt } from "./ReferenceMpgPrompt";
import { ReviewDetails } from "./ReviewDetails";
import { WeekRow } from "./WeekRow";

const EARLIER_WEEK_ROW_COUNT = 3;

/** The latest review of `car`, or the unfinished week until its first Sunday. */
export const ReviewOverview = ({ car }) => {
  const navigation = useNavigation();
  const overviewQuery = useReviewOverview(car.id);

  const renderOverview = ({ preview, reviews }) => {
    const [latestReview, ...earlierReviews] = reviews;
    if (!latestReview && !preview) return <FirstWeekGuide />;
    return (
      <>
        <ReferenceMpgPrompt car={car} />
        {latestReview && preview ? <WeekRow review={preview} /> : null}
        <ReviewDetails
          review={latestReview ?? preview}
          previousReview={earlierReviews[0] ?? null}
        />
        <NotificationPromptCard />
        {earlierReviews.length > 0 ? (
          <SectionHeader
            title="Earlier weeks"
            actionLabel="See all"
            onAction={() =>
              navigation.navigate("ReviewHistory", { carId: car.id })
            }
          />
        ) : null}
        <EconomyTrendCard reviews={reviews} />
        {earlierReviews.slice(0, EARLIER_WEEK_ROW_COUNT).map((review) => (
          <WeekRow key={review.weekStart} review={review} />
        ))}
      </>
    );
  };

  return <QueryView query={overviewQuery}>{renderOverview}</QueryView>;
};
