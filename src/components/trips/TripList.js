import { FlatList } from "react-native";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useTripMonths } from "../../hooks/useTrips";
import { LoadingState } from "../common/LoadingState";
import { Notice } from "../common/Notice";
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
  const contentStyle = useContentStyle();
  const monthsQuery = useTripMonths(carId);
  const { hasNextPage, isFetchNextPageError } = monthsQuery;

  // Cancelling a running refetch would leave the loaded pages stale.
  const loadNextPage = () =>
    monthsQuery.fetchNextPage({ cancelRefetch: false });

  const footer = isFetchNextPageError ? (
    <Notice
      tone="error"
      message="Couldn’t load earlier trips."
      actionLabel="Try again"
      onAction={loadNextPage}
    />
  ) : (
    <LoadingState />
  );

  return (
    <QueryView query={monthsQuery}>
      {(months) => (
        <FlatList
          testID="trip-list"
          data={flattenMonths(months)}
          renderItem={renderItem}
          ListHeaderComponent={months.length > 0 ? <PlacesLink /> : null}
          ListEmptyComponent={<NoTripsState />}
          ListFooterComponent={hasNextPage ? footer : null}
          onEndReached={
            hasNextPage && !isFetchNextPageError ? loadNextPage : null
          }
          contentContainerStyle={contentStyle}
        />
      )}
    </QueryView>
  );
};
