import { Text } from "react-native";
import { TEXT_VARIANTS } from "../../constants/typography";
import { usePalette } from "../../contexts/PaletteContext";

const SECONDARY_VARIANTS = ["secondary", "caption"];
const HEADING_FONT_SIZE = 20;

/** Text in a `variant` of TEXT_VARIANTS. `color` is a palette key, such as "errorText". */
export const AppText = ({
  variant = "body",
  color,
  isCentered = false,
  style,
  ...textProps
}) => {
  const palette = usePalette();
  const variantStyle = TEXT_VARIANTS[variant];
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? "secondaryText"
    : "text";

  return (
    <Text
      maxFontSizeMultiplier={
        variantStyle.fontSize >= HEADING_FONT_SIZE ? 1.4 : 2
      }
      style={[
        variantStyle,
        { color: palette[color ?? defaultColor] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
};
