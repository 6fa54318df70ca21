import { useTripMonths } from "../../hooks/useTrips";
import { PagedList } from "../common/PagedList";
import { QueryView } from "../common/QueryView";
import { PlacesLink } from "../places/PlacesLink";
import { MonthHeader } from "./MonthHeader";
import { NoTripsState } from "./NoTripsState";
import { TripRow } from "./TripRow";

/** Returns one list item per month header and per trip. */
const flattenMonths = (months) =>
  months.flatMap((month) => [
    { key: month.monthStart, month },
    ...month.trips.map((trip) => ({ key: trip.id, trip })),
  ]);

const renderItem = ({ item: { month, trip } }) =>
  month ? <MonthHeader {...month} /> : <TripRow trip={trip} />;

export const TripList = ({ carId }) => {
  const monthsQuery = useTripMonths(carId);

  return (
    <QueryView query={monthsQuery}>
      {(months) => (
        <PagedList
          query={monthsQuery}
          testID="trip-list"
          data={flattenMonths(months)}
          renderItem={renderItem}
          ListHeaderComponent={months.length > 0 ? <PlacesLink /> : null}
          ListEmptyComponent={<NoTripsState />}
        />
      )}
    </QueryView>
  );
};
