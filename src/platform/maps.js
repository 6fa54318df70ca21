import { useState } from "react";
import { Platform } from "react-native";
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from "react-native-maps";

// On Android, a change of `mapPadding` between layout and `onMapReady`
// dereferences a null map (applyBaseMapPadding in MapView.java).
const GoogleMapView = ({ mapPadding, onMapReady, ...mapProps }) => {
  const [initialPadding] = useState(mapPadding);
  const [isReady, setIsReady] = useState(false);

  const handleMapReady = (event) => {
    setIsReady(true);
    onMapReady?.(event);
  };

  return (
    <MapView
      {...mapProps}
      provider={PROVIDER_GOOGLE}
      mapPadding={isReady ? mapPadding : initialPadding}
      onMapReady={handleMapReady}
    />
  );
};

/**
 * Returns `{ MapView, Polyline, Marker, Circle }` of react-native-maps with the
 * Google provider, or null when `hasGoogleMapsKey` (`{ android, ios }`) is false
 * for this system. Mounting a Google map without a key crashes the app.
 */
export const selectMaps = (hasGoogleMapsKey) =>
  hasGoogleMapsKey[Platform.OS]
    ? { MapView: GoogleMapView, Polyline, Marker, Circle }
    : null;
