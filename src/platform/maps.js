import { Platform } from "react-native";
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from "react-native-maps";

const GoogleMapView = (props) => (
  <MapView {...props} provider={PROVIDER_GOOGLE} />
);

/**
 * Returns `{ MapView, Polyline, Marker, Circle }` of react-native-maps with the
 * Google provider, or null when `hasGoogleMapsKey` (`{ android, ios }`) is false
 * for this system. Mounting a Google map without a key crashes the app.
 */
export const selectMaps = (hasGoogleMapsKey) =>
  hasGoogleMapsKey[Platform.OS]
    ? { MapView: GoogleMapView, Polyline, Marker, Circle }
    : null;
