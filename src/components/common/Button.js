import { ActivityIndicator, StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `variant` is "filled", "outline" or "plain"; `tone` is "primary" or "error". */
export const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = "filled",
  tone = "primary",
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) => {
  const palette = usePalette();
  const contentColor = variant === "filled" ? "onFill" : `${tone}Text`;
  const variantStyles = {
    filled: { backgroundColor: palette[`${tone}Fill`] },
    outline: { borderWidth: 1.5, borderColor: palette[contentColor] },
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isLoading ? <ActivityIndicator color={palette[contentColor]} /> : null}
      {icon && !isLoading ? (
        <Icon name={icon} size={20} color={contentColor} />
      ) : null}
      <AppText
        variant="strong"
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.row,
  },
  label: { flexShrink: 1 },
});
