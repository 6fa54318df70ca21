import { StyleSheet, TextInput, View } from "react-native";
import { FONT_FAMILIES } from "../../constants/typography";
import { usePalette } from "../../contexts/PaletteContext";
import { useFieldBoxStyle } from "../../hooks/useFieldBoxStyle";
import { AppText } from "./AppText";
import { FieldFrame } from "./FieldFrame";

/** A controlled TextInput with its label, `unit` suffix, hint and error. */
export const LabeledInput = ({
  label,
  unit,
  hint,
  errorMessage,
  ...inputProps
}) => {
  const palette = usePalette();
  const boxStyle = useFieldBoxStyle(Boolean(errorMessage));
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          // iOS scrolls a multiline field above the keyboard only if the field does not scroll.
          scrollEnabled={false}
          placeholderTextColor={palette.secondaryText}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
          ]}
          {...inputProps}
        />
        {unit ? <AppText color="secondaryText">{unit}</AppText> : null}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 110, textAlignVertical: "top" },
});
