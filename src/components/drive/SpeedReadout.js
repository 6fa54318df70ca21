import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useDriveFigureScale } from "../../hooks/useDriveFigureScale";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";

export const SpeedReadout = ({ liveStore }) => {
  const formatter = useFormatter();
  const speedText = useStore(liveStore, ({ speedKmh }) =>
    formatter.formatValue("speedKmh", speedKmh),
  );
  const scale = useDriveFigureScale();
  const speedStyle = {
    fontSize: 104 * scale,
    lineHeight: 120 * scale,
    marginVertical: -14 * scale,
  };
  const unitLabel = formatter.getUnitLabel("speedKmh");

  return (
    <View
      accessible
      aria-label={`Speed: ${speedText} ${unitLabel}`}
      style={styles.readout}
    >
      <AppText variant="score" allowFontScaling={false} style={speedStyle}>
        {speedText}
      </AppText>
      <AppText variant="strong" color="secondaryText" allowFontScaling={false}>
        {unitLabel}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: "center", justifyContent: "center" },
});
