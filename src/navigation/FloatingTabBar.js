import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { RADII, TAB_BAR } from "../constants/layout";
import { usePalette } from "../contexts/PaletteContext";
import { useTabBarBottomMargin } from "../hooks/useContentStyle";
import { TabButton } from "./TabButton";

export const FloatingTabBar = ({ state, descriptors, navigation }) => {
  const palette = usePalette();
  const bottom = useTabBarBottomMargin();

  return (
    <View
      style={[
        styles.bar,
        {
          bottom,
          borderColor: palette.tabBarBorder,
          boxShadow: palette.cardShadow,
        },
      ]}
    >
      <BlurView
        tint={palette.isDark ? "dark" : "light"}
        intensity={80}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        style={[styles.tabs, { backgroundColor: palette.tabBar }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name}
            badgeCount={descriptors[route.key].options.tabBarBadge}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    borderRadius: RADII.hero,
    borderWidth: 1,
    overflow: "hidden",
  },
  tabs: { flex: 1, flexDirection: "row" },
});
