import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";

/**
 * Opens the detail of a trip that ends while Drive is showing, and returns to
 * Drive when the car moves again with that detail still open.
 */
export const useSavedTripNavigation = () => {
  const navigation = useNavigation();
  const { liveStore } = useServices().drive;

  useEffect(() => {
    const stackNavigation = navigation.getParent();
    const isShowingTrip = (tripId) =>
      stackNavigation.getState().routes.at(-1).params?.tripId === tripId;

    return liveStore.subscribe(({ lastSavedTripId, motion }, previousState) => {
      if (lastSavedTripId === null) return;
      if (
        lastSavedTripId !== previousState.lastSavedTripId &&
        navigation.isFocused()
      ) {
        navigation.navigate("TripDetail", { tripId: lastSavedTripId });
      } else if (
        motion === "moving" &&
        previousState.motion !== "moving" &&
        isShowingTrip(lastSavedTripId)
      ) {
        stackNavigation.popTo("Tabs", { screen: "Drive" });
      }
    });
  }, [liveStore, navigation]);
};
