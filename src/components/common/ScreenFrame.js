import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../contexts/PaletteContext";
import { useContentStyle } from "../../hooks/useContentStyle";

/**
 * A screen's background, `header` and content, inside the safe area. A screen
 * with its own list passes `isScrollable={false}` and gives the list useContentStyle().
 */
export const ScreenFrame = ({ header, isScrollable = true, children }) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const frameStyle = {
    backgroundColor: palette.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      {header}
      {isScrollable ? (
        // A modal's taps also pass through the ScrollViews above it in the React tree.
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
