import { NoCarState } from "../components/common/NoCarState";
import { QueryView } from "../components/common/QueryView";
import { TabScreen } from "../components/common/TabScreen";
import { ReviewOverview } from "../components/review/ReviewOverview";
import { NO_REVIEW_TEXTS } from "../components/review/reviewText";
import { useSelectedCar } from "../hooks/useSelectedCar";

export const ReviewScreen = () => {
  const carQuery = useSelectedCar();
  return (
    <TabScreen title="Review">
      <QueryView query={carQuery}>
        {(car) =>
          car ? (
            <ReviewOverview key={car.id} car={car} />
          ) : (
            <NoCarState {...NO_REVIEW_TEXTS} />
          )
        }
      </QueryView>
    </TabScreen>
  );
};
