import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { usePalette } from "../contexts/PaletteContext";
import { usePreference } from "../hooks/usePreference";
import { SCREENS_BY_ROUTE } from "./stackRoutes";

const Stack = createNativeStackNavigator();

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
