import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { RadioOption } from "./RadioOption";
import { Row } from "./Row";

/** A full-width radio group over two or three `options` of `{ value, label }`. `label` names it for screen readers. */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const palette = usePalette();
  const minWidth = `${Math.floor(100 / options.length)}%`;
  const selectedStyle = {
    backgroundColor: palette.card,
    borderColor: palette.primary,
  };
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      style={[styles.track, { backgroundColor: palette.field }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.label}
            label={option.label}
            isSelected={isSelected}
            selectedColor="primaryText"
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isSelected && selectedStyle]}
          />
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { flexWrap: "wrap", borderRadius: RADII.row },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: RADII.row,
  },
});
