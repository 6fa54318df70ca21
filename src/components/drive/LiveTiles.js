import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatShare } from "../../utils/numberFormat";
import { Row } from "../common/Row";
import { LiveTile } from "./LiveTile";
import { formatInstantEconomy, formatTripEconomy } from "./liveEconomyText";

export const LiveTiles = ({ liveStore }) => {
  const formatter = useFormatter();
  const economyUnit = formatter.getUnitLabel("economyMpg");

  return (
    <View style={styles.grid}>
      <Row gap={8} alignItems="stretch" style={styles.row}>
        <LiveTile
          liveStore={liveStore}
          icon="gas-station"
          label={`${economyUnit} now`}
          selectText={(state) => formatInstantEconomy(formatter, state)}
        />
        <LiveTile
          liveStore={liveStore}
          icon="map-marker-path"
          label={`Trip ${economyUnit}`}
          selectText={(state) =>
            formatTripEconomy(formatter, {
              distanceMi: state.tripDistanceMi,
              fuelGal: state.tripFuelGal,
              mpg: state.tripMpg,
            })
          }
        />
      </Row>
      <Row gap={8} alignItems="stretch" style={styles.row}>
        <LiveTile
          liveStore={liveStore}
          icon="battery-high"
          tone="success"
          label="Battery"
          selectText={({ socPct }) =>
            formatShare(socPct === null ? null : socPct / 100)
          }
        />
        <LiveTile
          liveStore={liveStore}
          icon="thermometer"
          tone="warning"
          label={`Engine ${formatter.getUnitLabel("temperatureC")}`}
          selectText={({ coolantC }) =>
            formatter.formatValue("temperatureC", coolantC)
          }
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 8, minHeight: 150, gap: 8 },
  row: { flex: 1 },
});
