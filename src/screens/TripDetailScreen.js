import { StackScreen } from "../components/common/StackScreen";
import { TripActions } from "../components/trips/TripActions";
import { TripOverview } from "../components/trips/TripOverview";
import { TripQueryView } from "../components/trips/TripQueryView";
import { getTripTitle } from "../components/trips/tripText";
import { useTripDetail } from "../hooks/useTrips";

export const TripDetailScreen = ({ route }) => {
  const detailQuery = useTripDetail(route.params.tripId);
  const trip = detailQuery.data?.trip;

  return (
    <StackScreen
      title={trip ? getTripTitle(trip) : "Trip"}
      actions={trip ? <TripActions trip={trip} /> : null}
    >
      <TripQueryView query={detailQuery}>
        {(detail) => <TripOverview detail={detail} />}
      </TripQueryView>
    </StackScreen>
  );
};
