import { QueryView } from "../components/common/QueryView";
import { TabScreen } from "../components/common/TabScreen";
import { NoTripsState } from "../components/trips/NoTripsState";
import { TripList } from "../components/trips/TripList";
import { useSelectedCar } from "../hooks/useSelectedCar";

export const TripsScreen = () => {
  const carQuery = useSelectedCar();

  return (
    <TabScreen title="Trips" isScrollable={!carQuery.data}>
      <QueryView query={carQuery}>
        {(car) =>
          car ? <TripList key={car.id} carId={car.id} /> : <NoTripsState />
        }
      </QueryView>
    </TabScreen>
  );
};
