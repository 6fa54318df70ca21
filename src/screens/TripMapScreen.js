import { FullScreenMap } from "../components/trips/map/FullScreenMap";
import { TripQueryView } from "../components/trips/TripQueryView";
import { useTripDetail } from "../hooks/useTrips";

export const TripMapScreen = ({ route }) => {
  const detailQuery = useTripDetail(route.params.tripId);

  return (
    <TripQueryView query={detailQuery}>
      {(detail) => <FullScreenMap detail={detail} />}
    </TripQueryView>
  );
};
