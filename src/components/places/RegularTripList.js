import { useNavigation } from "@react-navigation/native";
import { useDrivenRoutes } from "../../hooks/usePlaces";
import { formatCount } from "../../utils/numberFormat";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";

/** The regular trips of `car`. Each row opens its latest run. */
export const RegularTripList = ({ car }) => {
  const navigation = useNavigation();
  const routesQuery = useDrivenRoutes(car.id);

  const renderRoute = ({ id, name, runCount, latestTripId }) => (
    <ListRow
      key={id}
      icon="repeat"
      tone="success"
      title={name}
      subtitle={formatCount(runCount, "run")}
      onPress={() =>
        navigation.navigate("TripDetail", { tripId: latestTripId })
      }
    />
  );

  return (
    <>
      <SectionHeader title={`Regular trips in ${car.nickname}`} />
      <QueryView query={routesQuery}>
        {(routes) =>
          routes.length > 0 ? (
            routes.map(renderRoute)
          ) : (
            <Notice message="Any trip from one of your places to another shows up here, past trips too." />
          )
        }
      </QueryView>
    </>
  );
};
