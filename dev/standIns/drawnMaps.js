import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createContext, useContext, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, {
  Circle as SvgCircle,
  Path,
  Polyline as SvgPolyline,
} from "react-native-svg";
import { AppText } from "../../src/components/common/AppText";
import { usePalette } from "../../src/contexts/PaletteContext";
import { createProjection } from "../../src/utils/mapProjection";

const STREET_SPACING = 46;
const PIN_SIZE = 36;
// A marker is centred on its coordinate inside a box of this size.
const MARKER_BOX_SIZE = 200;

const ProjectionContext = createContext(null);

const createRegionProjection = (region, { width, height }, padding = {}) => {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const corners = [-0.5, 0.5].map((share) => ({
    lat: region.latitude + share * region.latitudeDelta,
    lng: region.longitude + share * region.longitudeDelta,
  }));
  const { metersPerPixel, projectPosition } = createProjection(corners, {
    x: left,
    y: top,
    width: width - left - right,
    height: height - top - bottom,
  });
  const projectCoordinate = ({ latitude, longitude }) =>
    projectPosition({ lat: latitude, lng: longitude });
  return { metersPerPixel, projectCoordinate };
};

const buildStreetPath = ({ width, height }) =>
  Array.from(
    { length: Math.ceil(Math.max(width, height) / STREET_SPACING) },
    (_, index) => {
      const offset = (index + 0.5) * STREET_SPACING;
      return `M0 ${offset} H${width} M${offset} 0 V${height}`;
    },
  ).join(" ");

const SvgLayer = ({ children }) => (
  <Svg width="100%" height="100%" style={styles.layer}>
    {children}
  </Svg>
);

const MapView = ({ region, initialRegion, mapPadding, style, children }) => {
  const palette = usePalette();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      testID="map-view"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: palette.field }, style]}
    >
      {size.width > 0 && size.height > 0 ? (
        <ProjectionContext
          value={createRegionProjection(
            region ?? initialRegion,
            size,
            mapPadding,
          )}
        >
          <SvgLayer>
            <Path
              d={buildStreetPath(size)}
              stroke={palette.card}
              strokeWidth={4}
            />
          </SvgLayer>
          {children}
        </ProjectionContext>
      ) : null}
    </View>
  );
};

const Polyline = ({ coordinates, strokeColor, strokeWidth }) => {
  const { projectCoordinate } = useContext(ProjectionContext);
  const points = coordinates
    .map(projectCoordinate)
    .map(({ x, y }) => `${x},${y}`);
  return (
    <SvgLayer>
      <SvgPolyline
        points={points.join(" ")}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SvgLayer>
  );
};

const Circle = ({ center, radius, fillColor, strokeColor, strokeWidth }) => {
  const { metersPerPixel, projectCoordinate } = useContext(ProjectionContext);
  const { x, y } = projectCoordinate(center);
  return (
    <SvgLayer>
      <SvgCircle
        cx={x}
        cy={y}
        r={radius / metersPerPixel}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
      />
    </SvgLayer>
  );
};

const Marker = ({
  coordinate,
  title,
  description,
  pinColor = "red",
  onPress,
  children,
}) => {
  const palette = usePalette();
  const [isCalloutOpen, setIsCalloutOpen] = useState(false);
  const { x, y } = useContext(ProjectionContext).projectCoordinate(coordinate);

  const handlePress = () => {
    setIsCalloutOpen(Boolean(title) && !isCalloutOpen);
    onPress?.();
  };

  return (
    <View style={[styles.markerBox, { left: x, top: y }]}>
      <Pressable
        aria-label={title}
        onPress={handlePress}
        style={!children && styles.pin}
      >
        {children ?? (
          <MaterialCommunityIcons
            name="map-marker"
            size={PIN_SIZE}
            color={pinColor}
          />
        )}
      </Pressable>
      {isCalloutOpen ? (
        <View style={[styles.callout, { backgroundColor: palette.card }]}>
          <AppText variant="label">{title}</AppText>
          {description ? (
            <AppText variant="caption">{description}</AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
};

/** Stands in for react-native-maps with a fixed camera over a drawn street grid. */
export const DRAWN_MAPS = { MapView, Polyline, Marker, Circle };

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  layer: { position: "absolute", pointerEvents: "none" },
  markerBox: {
    position: "absolute",
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  pin: { marginBottom: PIN_SIZE },
  callout: {
    position: "absolute",
    bottom: MARKER_BOX_SIZE / 2 + PIN_SIZE,
    padding: 8,
    borderRadius: 8,
    boxShadow: "0 1px 6px #00000040",
  },
});
