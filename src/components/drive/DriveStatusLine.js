import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

const LINK_STATUSES = {
  storageFailed: {
    icon: "alert",
    color: "errorText",
    text: "Not saving this trip",
  },
  noCarData: {
    icon: "alert",
    color: "warningText",
    text: "No data from the car",
  },
  locationUnavailable: {
    icon: "map-marker-off",
    color: "warningText",
    text: "No location: keep the app open",
  },
  bluetoothOff: {
    icon: "bluetooth-off",
    color: "warningText",
    text: "Bluetooth is off",
  },
  connecting: {
    icon: "bluetooth-connect",
    color: "warningText",
    text: "Looking for the adapter",
  },
  recording: { icon: "record-circle", color: "successText", text: "Recording" },
  connected: { icon: "bluetooth", color: "secondaryText", text: "Connected" },
};

const selectLinkStatus = ({
  connectionStatus,
  connectionProblem,
  impairment,
  isRecording,
}) => {
  if (impairment === "storageFailed") return impairment;
  if (connectionProblem === "bluetoothOff") return connectionProblem;
  if (connectionProblem === "busError") return "noCarData";
  if (connectionStatus !== "connected") return "connecting";
  return impairment ?? (isRecording ? "recording" : "connected");
};

export const DriveStatusLine = ({ liveStore, carName }) => {
  const { icon, color, text } =
    LINK_STATUSES[useStore(liveStore, selectLinkStatus)];
  return (
    <View style={styles.line}>
      <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {carName}
      </AppText>
      <Row gap={4}>
        <Icon name={icon} size={14} color={color} />
        <AppText
          variant="secondary"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.line}
        >
          {text}
        </AppText>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flex: 1 },
});
