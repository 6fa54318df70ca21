import { StyleSheet, Switch, View } from "react-native";
import { usePalette } from "../../contexts/PaletteContext";
import { ListRow } from "./ListRow";

/** A ListRow that toggles when any part of it is pressed. */
export const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: palette.track, true: palette.success }}
            thumbColor={palette.onFill}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  // Android ignores pointerEvents on the Switch itself, which would take the tap.
  indicator: { pointerEvents: "none" },
});
