import { SelectedCarView } from "../components/common/SelectedCarView";
import { TabScreen } from "../components/common/TabScreen";
import { NoTripsState } from "../components/trips/NoTripsState";
import { TripList } from "../components/trips/TripList";
import { useSelectedCar } from "../hooks/useSelectedCar";

export const TripsScreen = () => {
  const carQuery = useSelectedCar();

  return (
    <TabScreen title="Trips" isScrollable={!carQuery.data}>
      <SelectedCarView fallback={<NoTripsState />}>
        {(car) => <TripList carId={car.id} />}
      </SelectedCarView>
    </TabScreen>
  );
};
