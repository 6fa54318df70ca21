import { StyleSheet, View } from "react-native";
import { usePalette } from "../../../contexts/PaletteContext";
import { Icon } from "../../common/Icon";

const MARKER_SIZE = 28;

/** A round `icon` centred on the pixel position `point`. */
export const EndpointMarker = ({ icon, point }) => {
  const palette = usePalette();
  const markerStyle = {
    left: point.x - MARKER_SIZE / 2,
    top: point.y - MARKER_SIZE / 2,
    backgroundColor: palette.text,
    borderColor: palette.card,
  };
  return (
    <View style={[styles.marker, markerStyle]}>
      <Icon name={icon} size={15} color="card" />
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
