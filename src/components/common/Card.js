import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { Touchable } from "./Touchable";

/** A rounded surface in the `variant` "hero", "tile" or "row". With `onPress` it is a button. */
export const Card = ({ variant = "tile", style, ...viewProps }) => {
  const palette = usePalette();
  const Container = viewProps.onPress ? Touchable : View;
  const surfaceStyle = {
    backgroundColor: palette.card,
    borderColor: palette.isDark ? palette.field : palette.border,
    boxShadow: palette.cardShadow,
  };
  return (
    <Container
      style={[styles.card, styles[variant], surfaceStyle, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, gap: 12 },
  hero: { borderRadius: RADII.hero, padding: 24 },
  tile: { borderRadius: RADII.tile, padding: 16 },
  row: { borderRadius: RADII.row, padding: 16 },
});
