import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Touchable } from "../common/Touchable";
import { LocationPermissionPrompt } from "../onboarding/LocationPermissionPrompt";
import { PlaceFormModal } from "../places/PlaceFormModal";
import { EndpointRow } from "./EndpointRow";
import { listEndpoints } from "./map/mapContent";
import { RouteLegend } from "./map/RouteLegend";
import { RouteMap } from "./map/RouteMap";

/** The map preview of a trip's `detail`, and its two ends, which can be saved as places. */
export const TripRouteCard = ({ detail }) => {
  const navigation = useNavigation();
  const palette = usePalette();
  const [editedPlace, setEditedPlace] = useState(null);

  if (detail.geometry.routePoints.length === 0) {
    return (
      <>
        <ListRow
          icon="map-marker-off-outline"
          tone="secondary"
          title="No route for this trip"
          subtitle="Your phone’s location wasn’t available."
        />
        <LocationPermissionPrompt />
      </>
    );
  }

  return (
    <Card>
      <Touchable
        aria-label="Open the map"
        onPress={() =>
          navigation.navigate("TripMap", { tripId: detail.trip.id })
        }
      >
        <View style={styles.preview}>
          <RouteMap detail={detail} />
          <View style={[styles.expandIcon, { backgroundColor: palette.card }]}>
            <Icon name="arrow-expand" size={18} />
          </View>
        </View>
      </Touchable>
      <RouteLegend geometry={detail.geometry} />
      {listEndpoints(detail).map((endpoint) => (
        <EndpointRow
          key={endpoint.label}
          {...endpoint}
          onOpenPlace={setEditedPlace}
        />
      ))}
      {editedPlace ? (
        <PlaceFormModal
          place={editedPlace}
          onClose={() => setEditedPlace(null)}
        />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  preview: {
    height: 220,
    borderRadius: RADII.row,
    overflow: "hidden",
    pointerEvents: "none",
  },
  expandIcon: {
    position: "absolute",
    bottom: 8,
    right: 8,
    padding: 7,
    borderRadius: 10,
  },
});
