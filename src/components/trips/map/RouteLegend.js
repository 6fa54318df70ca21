import { StyleSheet, View } from "react-native";
import { usePalette } from "../../../contexts/PaletteContext";
import { useOnlineMaps } from "../../../hooks/useOnlineMaps";
import { formatCount } from "../../../utils/numberFormat";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { Row } from "../../common/Row";
import { ROUTE_STYLES } from "./mapContent";

export const RouteLegend = ({ geometry: { routePoints, events } }) => {
  const palette = usePalette();
  const { isAwaitingNetwork } = useOnlineMaps();
  const usedStyles = ROUTE_STYLES.filter(({ engineOn }) =>
    routePoints.slice(0, -1).some((point) => point.engineOn === engineOn),
  );

  return (
    <View style={styles.legend}>
      {usedStyles.map(({ label, tone, width }) => (
        <Row key={label} gap={6}>
          <View
            style={[
              styles.swatch,
              { height: width, backgroundColor: palette[tone] },
            ]}
          />
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
      {events.length > 0 ? (
        <Row gap={2}>
          <Icon name="map-marker" size={16} color="error" />
          <AppText variant="caption">
            {formatCount(events.length, "hard brake")}
          </AppText>
        </Row>
      ) : null}
      {isAwaitingNetwork ? (
        <AppText variant="caption" style={styles.offlineText}>
          You’re offline. The street map appears when you’re back online.
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 6 },
  swatch: { width: 16, borderRadius: 4 },
  offlineText: { width: "100%" },
});
