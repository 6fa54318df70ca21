import { getBoundsOfDistance } from "geolib";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { getTint } from "../../constants/palettes";
import { usePalette } from "../../contexts/PaletteContext";
import { useOnlineMaps } from "../../hooks/useOnlineMaps";
import { MAX_PLACE_RADIUS_M } from "../../services/places/placeEditing";
import {
  calculateMapRegion,
  convertToMapCoordinate,
} from "../../utils/mapProjection";

/** Shows the form field "radiusM" around `position` on the street map. Empty without one. */
export const PlacePreview = ({ position }) => {
  const palette = usePalette();
  const radiusM = useWatch({ name: "radiusM" });
  const { maps } = useOnlineMaps();
  if (!maps) return null;

  const { MapView, Circle } = maps;
  const center = convertToMapCoordinate(position);
  return (
    <View aria-hidden style={styles.preview}>
      <MapView
        initialRegion={calculateMapRegion(
          getBoundsOfDistance(center, MAX_PLACE_RADIUS_M),
        )}
        userInterfaceStyle={palette.isDark ? "dark" : "light"}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={center}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={palette.primary}
          fillColor={getTint(palette.primary)}
        />
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    height: 180,
    borderRadius: RADII.row,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
