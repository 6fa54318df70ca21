import { PlacesScreen } from "../../screens/PlacesScreen";
import { TripDetailScreen } from "../../screens/TripDetailScreen";
import { TripHabitScreen } from "../../screens/TripHabitScreen";
import { TripMapScreen } from "../../screens/TripMapScreen";
import { TripMonthScreen } from "../../screens/TripMonthScreen";

export const TRIP_ROUTES = {
  TripDetail: TripDetailScreen,
  TripHabit: TripHabitScreen,
  TripMap: TripMapScreen,
  TripMonth: TripMonthScreen,
  Places: PlacesScreen,
};
