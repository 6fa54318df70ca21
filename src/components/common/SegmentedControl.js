import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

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
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isSelected && selectedStyle]}
          >
            <AppText
              variant="label"
              color={isSelected ? "primaryText" : "text"}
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
