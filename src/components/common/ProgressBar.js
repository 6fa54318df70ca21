import { StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PaletteContext";

/** A bar filled to `progress`, from 0 to 1. `label` is read by screen readers. */
export const ProgressBar = ({ progress, label, tone = "primary" }) => {
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette[tone] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, alignSelf: "stretch" },
});
