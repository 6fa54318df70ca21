import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { getTint } from "../../constants/palettes";
import { usePalette } from "../../contexts/PaletteContext";
import { Icon } from "./Icon";

/** An icon on a tint of `tone`: primary, success, warning, error, purple or secondary. */
export const TintedIcon = ({ name, tone = "primary", size = 24 }) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.background,
        {
          width: size + 20,
          height: size + 20,
          backgroundColor: getTint(palette[tone]),
        },
      ]}
    >
      <Icon name={name} size={size} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  background: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.row,
  },
});
