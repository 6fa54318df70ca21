import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

/**
 * A radio group over `options` of `{ value, label }`, which wraps unless
 * `isSingleLine`. `label` names the group for screen readers.
 */
export const ChoiceChips = ({
  label,
  options,
  value,
  onChange,
  isSingleLine = false,
}) => {
  const palette = usePalette();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={8}
      style={!isSingleLine && styles.wrapping}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              {
                backgroundColor: isSelected
                  ? palette.primaryFill
                  : palette.field,
              },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? "onFill" : "text"}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  wrapping: { flexWrap: "wrap" },
  chip: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: RADII.row,
  },
});
