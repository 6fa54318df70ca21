import { NoCarState } from "../components/common/NoCarState";
import { SelectedCarView } from "../components/common/SelectedCarView";
import { TabScreen } from "../components/common/TabScreen";
import { ReviewOverview } from "../components/review/ReviewOverview";
import { NO_REVIEW_TEXTS } from "../components/review/reviewText";

export const ReviewScreen = () => (
  <TabScreen title="Review">
    <SelectedCarView fallback={<NoCarState {...NO_REVIEW_TEXTS} />}>
      {(car) => <ReviewOverview car={car} />}
    </SelectedCarView>
  </TabScreen>
);
