import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useCarTabBadgeCount } from "../hooks/useCarTabBadgeCount";
import { useRefreshErrorToast } from "../hooks/useRefreshErrorToast";
import { CarScreen } from "../screens/CarScreen";
import { CostsScreen } from "../screens/CostsScreen";
import { DriveScreen } from "../screens/DriveScreen";
import { ReviewScreen } from "../screens/ReviewScreen";
import { TripsScreen } from "../screens/TripsScreen";
import { FloatingTabBar } from "./FloatingTabBar";
import { useReminderNavigation } from "./useReminderNavigation";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <FloatingTabBar {...props} />;

export const TabNavigator = () => {
  const carBadgeCount = useCarTabBadgeCount();
  useReminderNavigation();
  useRefreshErrorToast();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Drive" component={DriveScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen
        name="Car"
        component={CarScreen}
        options={{ tabBarBadge: carBadgeCount }}
      />
      <Tab.Screen name="Costs" component={CostsScreen} />
    </Tab.Navigator>
  );
};
