import { StyleSheet } from "react-native";
import { usePalette } from "../../../contexts/PaletteContext";
import { useFormatter } from "../../../hooks/useFormatter";
import {
  buildEventPins,
  buildRouteSegments,
} from "../../../services/trips/mapFeatures";
import {
  calculateMapRegion,
  convertToMapCoordinate,
} from "../../../utils/mapProjection";
import { describePin, getRouteStyle, listEndpoints } from "./mapContent";

// About the length of one approach to a junction.
const PIN_MERGE_DISTANCE_M = 75;

/** The route on `maps`, the react-native-maps components of the platform. */
export const StreetMap = ({ maps, detail, insets, isInteractive }) => {
  const { MapView, Marker, Polyline } = maps;
  const { routePoints, events } = detail.geometry;
  const palette = usePalette();
  const formatter = useFormatter();

  return (
    <MapView
      initialRegion={calculateMapRegion(routePoints)}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      userInterfaceStyle={palette.isDark ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {buildRouteSegments(routePoints).map(({ engineOn, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(convertToMapCoordinate)}
          strokeColor={palette[getRouteStyle(engineOn).tone]}
          strokeWidth={getRouteStyle(engineOn).width}
        />
      ))}
      {listEndpoints(detail).map(
        ({ label, tone, timeText, position, place }) => (
          <Marker
            key={label}
            coordinate={convertToMapCoordinate(position)}
            pinColor={palette[tone]}
            title={place?.name ?? label}
            description={timeText}
          />
        ),
      )}
      {buildEventPins(events, PIN_MERGE_DISTANCE_M).map((pin) => (
        <Marker
          key={pin.events[0].t}
          coordinate={convertToMapCoordinate(pin)}
          pinColor={palette.error}
          {...describePin(pin, detail.trip, formatter)}
        />
      ))}
    </MapView>
  );
};
