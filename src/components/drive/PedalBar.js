import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { usePalette } from "../../contexts/PaletteContext";
import { UNKNOWN_VALUE_TEXT } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Row } from "../common/Row";

// In sensor points: about two thirds of the pedal's travel, which covers ordinary driving.
const FULL_SCALE_PEDAL_PCT = 40;

const GLIDE_ZONE_LABELS = {
  full: "Glide zone",
  estimated: "Glide zone (estimated)",
  none: "No glide cue in this car",
};

const getBarWidth = (pedalPct) =>
  `${Math.min((pedalPct / FULL_SCALE_PEDAL_PCT) * 100, 100)}%`;

const selectWholePedalPct = ({ pedalPct }) =>
  pedalPct === null ? null : Math.round(pedalPct);

/** `glideLevel` is the `level` from getGlideSupport. */
export const PedalBar = ({ liveStore, glideLevel }) => {
  const palette = usePalette();
  const pedalPct = useStore(liveStore, selectWholePedalPct);
  const thresholdPct = useStore(
    liveStore,
    (state) => state.glidePedalThresholdPct,
  );
  const hasGlideZone = glideLevel !== "none" && thresholdPct !== null;
  const pedalText = pedalPct === null ? UNKNOWN_VALUE_TEXT : `${pedalPct}%`;

  return (
    <View
      accessible
      aria-label={`Gas pedal: ${pedalText}`}
      style={styles.container}
    >
      <View style={[styles.track, { backgroundColor: palette.track }]}>
        {hasGlideZone ? (
          <View
            style={[
              styles.glideBand,
              {
                width: getBarWidth(thresholdPct),
                backgroundColor: palette.success,
              },
            ]}
          />
        ) : null}
        {pedalPct ? (
          <View
            style={[
              styles.pedal,
              { width: getBarWidth(pedalPct), backgroundColor: palette.text },
            ]}
          />
        ) : null}
      </View>
      <Row style={styles.legend}>
        <AppText
          variant="caption"
          color={hasGlideZone ? "successText" : "secondaryText"}
          allowFontScaling={false}
        >
          {GLIDE_ZONE_LABELS[glideLevel]}
        </AppText>
        <AppText variant="caption" allowFontScaling={false}>
          {pedalPct === null ? "Gas pedal –" : "Gas pedal"}
        </AppText>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 2 },
  track: {
    height: 20,
    justifyContent: "center",
    borderRadius: 10,
    overflow: "hidden",
  },
  glideBand: { position: "absolute", height: "100%" },
  pedal: { height: 8, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  legend: { justifyContent: "space-between", paddingHorizontal: 4 },
});
