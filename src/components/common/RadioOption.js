import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** One option of a radio group. `selectedColor` is the palette key of `label` while `isSelected`. */
export const RadioOption = ({
  label,
  isSelected,
  selectedColor,
  onPress,
  style,
}) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    style={style}
  >
    <AppText
      variant="label"
      color={isSelected ? selectedColor : "text"}
      isCentered
    >
      {label}
    </AppText>
  </Touchable>
);
