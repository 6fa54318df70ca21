import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { RadioOption } from "./RadioOption";
import { Row } from "./Row";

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
          <RadioOption
            key={String(option.value)}
            label={option.label}
            isSelected={isSelected}
            selectedColor="onFill"
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              {
                backgroundColor: isSelected
                  ? palette.primaryFill
                  : palette.field,
              },
            ]}
          />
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
