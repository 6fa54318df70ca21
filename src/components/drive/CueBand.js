import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

const NEUTRAL_STYLE = {
  background: "field",
  color: "secondaryText",
  variant: "section",
};
const WARNING_STYLE = {
  background: "warning",
  color: "onSuccess",
  variant: "strong",
};

const BANDS = {
  glide: {
    text: "Ease off",
    icon: "feather",
    background: "success",
    color: "onSuccess",
    variant: "welcome",
  },
  hardBrake: {
    text: "Braking too hard",
    icon: "car-brake-alert",
    background: "errorFill",
    color: "onFill",
    variant: "welcome",
  },
  reconnecting: {
    ...WARNING_STYLE,
    text: "Adapter disconnected, reconnecting",
    icon: "power-plug-off",
  },
  busError: {
    ...WARNING_STYLE,
    text: "Adapter errors. If a warning light is on, stop safely and unplug it.",
    icon: "alert",
  },
  storageFailed: {
    ...WARNING_STYLE,
    text: "Can’t save. Free up phone storage when you’ve parked.",
    icon: "alert",
  },
  engineOff: {
    ...NEUTRAL_STYLE,
    text: "Engine off",
    icon: "leaf",
    color: "successText",
  },
  engineOn: {
    ...NEUTRAL_STYLE,
    text: "Engine running",
    icon: "engine-outline",
  },
  unknown: {
    ...NEUTRAL_STYLE,
    text: "Waiting for the car",
    icon: "timer-sand",
  },
};

const selectBand = ({
  cue,
  connectionStatus,
  connectionProblem,
  impairment,
  engineOn,
}) => {
  if (connectionProblem === "busError") return connectionProblem;
  if (connectionStatus === "reconnecting") return connectionStatus;
  if (cue !== null) return cue;
  if (impairment === "storageFailed") return impairment;
  if (engineOn === null) return "unknown";
  return engineOn ? "engineOn" : "engineOff";
};

export const CueBand = ({ liveStore }) => {
  const palette = usePalette();
  const { text, icon, background, color, variant } =
    BANDS[useStore(liveStore, selectBand)];
  return (
    <Row
      gap={10}
      style={[styles.band, { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} size={variant === "welcome" ? 40 : 28} color={color} />
      <AppText
        variant={variant}
        color={color}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  band: {
    flex: 3,
    minHeight: 60,
    maxHeight: 96,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADII.hero,
  },
  text: { flexShrink: 1 },
});
