import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { formatShare, UNKNOWN_VALUE_TEXT } from "../../utils/numberFormat";
import { Row } from "../common/Row";
import { LiveTile } from "./LiveTile";

// Economy grows without bound as the fuel rate nears 0; the car's own gauge stops here too.
const MAX_SHOWN_ECONOMY = 99;

const formatCappedEconomy = (formatter, mpg) => {
  if (formatter.convertToDisplay("economyMpg", mpg) > MAX_SHOWN_ECONOMY)
    return `${MAX_SHOWN_ECONOMY}+`;
  return formatter.formatValue("economyMpg", mpg, {
    fractionDigits: formatter.unitSystem === "metric" ? 1 : 0,
  });
};

const formatInstantEconomy = (formatter, { motion, engineOn, instantMpg }) =>
  motion === "moving" && engineOn === false
    ? "EV"
    : formatCappedEconomy(formatter, instantMpg);

const formatTripEconomy = (
  formatter,
  { tripDistanceMi, tripFuelGal, tripMpg },
) => {
  if (!tripDistanceMi) return UNKNOWN_VALUE_TEXT;
  return tripFuelGal === 0 ? "EV" : formatCappedEconomy(formatter, tripMpg);
};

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
          selectText={(state) => formatTripEconomy(formatter, state)}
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
