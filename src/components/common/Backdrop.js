import { Pressable, StyleSheet } from "react-native";
import { usePalette } from "../../contexts/PaletteContext";

export const Backdrop = ({ onPress }) => {
  const palette = usePalette();
  return (
    <Pressable
      aria-hidden
      focusable={false}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
    />
  );
};
