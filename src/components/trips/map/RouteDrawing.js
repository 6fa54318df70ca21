import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../../contexts/PaletteContext";
import { useFormatter } from "../../../hooks/useFormatter";
import { buildEventPins } from "../../../services/trips/mapFeatures";
import { createProjection } from "../../../utils/mapProjection";
import { EndpointMarker } from "./EndpointMarker";
import { EventPins } from "./EventPins";
import { describePin, listEndpoints } from "./mapContent";
import { RouteLines } from "./RouteLines";

// Leaves space for the markers at the edge of the route.
const MARGIN_PX = 32;
const PIN_MERGE_DISTANCE_PX = 28;

const getRouteFrame = ({ width, height }, { top, bottom }) => ({
  x: MARGIN_PX,
  y: top + MARGIN_PX,
  width: Math.max(width - 2 * MARGIN_PX, 1),
  height: Math.max(height - top - bottom - 2 * MARGIN_PX, 1),
});

/** The route without a street map. It needs no network and no Maps key. */
export const RouteDrawing = ({ detail, insets, isInteractive }) => {
  const { routePoints, events } = detail.geometry;
  const palette = usePalette();
  const formatter = useFormatter();
  const [size, setSize] = useState(null);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  const renderRoute = () => {
    const { metersPerPixel, projectPosition } = createProjection(
      routePoints,
      getRouteFrame(size, insets),
    );
    const mergeDistanceM = PIN_MERGE_DISTANCE_PX * metersPerPixel;
    const pins = buildEventPins(events, mergeDistanceM).map((pin) => ({
      point: projectPosition(pin),
      eventCount: pin.events.length,
      ...describePin(pin, detail.trip, formatter),
    }));
    return (
      <>
        <RouteLines
          routePoints={routePoints}
          size={size}
          projectPosition={projectPosition}
        />
        {listEndpoints(detail).map(({ label, icon, position }) => (
          <EndpointMarker
            key={label}
            icon={icon}
            point={projectPosition(position)}
          />
        ))}
        <EventPins pins={pins} size={size} isInteractive={isInteractive} />
      </>
    );
  };

  return (
    <View
      testID="route-drawing"
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.field }]}
    >
      {size ? renderRoute() : null}
    </View>
  );
};
