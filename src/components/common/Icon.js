import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { usePalette } from "../../contexts/PaletteContext";

/** A decorative MaterialCommunityIcons glyph. `color` is a palette key. */
export const Icon = ({ name, size = 24, color = "primary" }) => {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={palette[color]}
      aria-hidden
    />
  );
};
