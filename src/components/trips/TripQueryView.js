import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../common/EmptyState";
import { QueryView } from "../common/QueryView";

/** A QueryView for the `query` of useTripDetail that also handles a deleted trip. */
export const TripQueryView = ({ query, children }) => {
  const navigation = useNavigation();
  return (
    <QueryView query={query}>
      {(detail) =>
        detail ? (
          children(detail)
        ) : (
          <EmptyState
            icon="trash-can-outline"
            tone="secondary"
            title="This trip was deleted"
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        )
      }
    </QueryView>
  );
};
