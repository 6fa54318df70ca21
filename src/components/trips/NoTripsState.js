import { useNavigation } from "@react-navigation/native";
import { usePreference } from "../../hooks/usePreference";
import { EmptyState } from "../common/EmptyState";
import { NoCarState } from "../common/NoCarState";

const STATE_PROPS = {
  icon: "map-marker-path",
  title: "No trips yet, connect your adapter",
  message:
    "Each drive is saved here with its score, its map and what the gas cost.",
};

export const NoTripsState = () => {
  const navigation = useNavigation();
  const adapter = usePreference("adapter");

  return adapter ? (
    <EmptyState
      {...STATE_PROPS}
      actionLabel="Go to Drive"
      onAction={() => navigation.navigate("Drive")}
    />
  ) : (
    <NoCarState {...STATE_PROPS} />
  );
};
