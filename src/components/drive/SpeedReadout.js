import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";

export const SpeedReadout = ({ liveStore }) => {
  const formatter = useFormatter();
  const speedText = useStore(liveStore, ({ speedKmh }) =>
    formatter.formatValue("speedKmh", speedKmh),
  );
  const unitLabel = formatter.getUnitLabel("speedKmh");

  return (
    <View
      accessible
      aria-label={`Speed: ${speedText} ${unitLabel}`}
      style={styles.readout}
    >
      <AppText variant="score" allowFontScaling={false} style={styles.speed}>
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
  speed: { fontSize: 104, lineHeight: 120, marginVertical: -14 },
});
