import { Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/layout";

/** A button of at least MIN_TOUCH_SIZE that dims while it is pressed or disabled. */
export const Touchable = ({ isDisabled = false, style, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
