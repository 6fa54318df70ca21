import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { usePalette } from "../contexts/PaletteContext";
import { usePreference } from "../hooks/usePreference";
import { OnboardingScreen } from "../screens/OnboardingScreen";
import { CAR_ROUTES } from "./routes/carRoutes";
import { COST_ROUTES } from "./routes/costRoutes";
import { REVIEW_ROUTES } from "./routes/reviewRoutes";
import { SETUP_ROUTES } from "./routes/setupRoutes";
import { TRIP_ROUTES } from "./routes/tripRoutes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const SCREENS_BY_ROUTE = {
  Onboarding: OnboardingScreen,
  Tabs: TabNavigator,
  ...SETUP_ROUTES,
  ...TRIP_ROUTES,
  ...REVIEW_ROUTES,
  ...CAR_ROUTES,
  ...COST_ROUTES,
};

const buildNavigationTheme = (palette) => {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: palette.background },
  };
};

export const RootNavigator = () => {
  const palette = usePalette();
  const hasCompletedOnboarding = usePreference("hasCompletedOnboarding");

  return (
    <NavigationContainer theme={buildNavigationTheme(palette)}>
      <Stack.Navigator
        initialRouteName={hasCompletedOnboarding ? "Tabs" : "Onboarding"}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(SCREENS_BY_ROUTE).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
