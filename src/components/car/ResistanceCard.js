import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDataQuery } from "../../hooks/useDataQuery";
import { useFormatter } from "../../hooks/useFormatter";
import { getResistanceHistory } from "../../services/health/batteryHealth";
import { TEMPERATURE_BAND_WIDTH_C } from "../../services/health/resistanceTrend";
import { formatCount, formatShare } from "../../utils/numberFormat";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { MetricGrid } from "../common/MetricGrid";
import { QueryView } from "../common/QueryView";
import { Row } from "../common/Row";
import { formatResistance } from "./carText";
import { HistoryChart } from "./HistoryChart";

const formatBand = (formatter, bandC) =>
  bandC === null
    ? "Temperature unknown"
    : `Battery at ${formatter.formatValue("temperatureC", bandC)} to ${formatter.formatQuantity("temperatureC", bandC + TEMPERATURE_BAND_WIDTH_C)}`;

const formatChange = (comparison) => {
  if (!comparison) return "Too early";
  const text = formatShare(comparison.changeShare);
  return comparison.changeShare > 0 ? `+${text}` : text;
};

/** The resistance trend, one battery temperature band at a time. */
export const ResistanceCard = ({ carId, initialBandC }) => {
  const formatter = useFormatter();
  const [temperatureBandC, setTemperatureBandC] = useState(initialBandC);
  const historyQuery = useDataQuery(
    ["resistanceHistory", carId, temperatureBandC],
    ({ database }) =>
      getResistanceHistory(database, { carId, temperatureBandC }),
    { placeholderData: keepPreviousData },
  );

  const renderBandButton = (band, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      isDisabled={!band}
      onPress={() => setTemperatureBandC(band.temperatureBandC)}
    />
  );

  const renderHistory = ({ bands, comparison, points }) => {
    const index = bands.findIndex(
      (band) => band.temperatureBandC === temperatureBandC,
    );
    const bandText = formatBand(formatter, temperatureBandC);
    return (
      <Card>
        <Row gap={0}>
          {renderBandButton(
            bands[index - 1],
            "chevron-left",
            "Show colder trips",
          )}
          <View style={styles.bandTexts}>
            <AppText variant="strong" isCentered>
              {bandText}
            </AppText>
            <AppText variant="caption" isCentered>
              {formatCount(bands[index].readingCount, "trip")}
            </AppText>
          </View>
          {renderBandButton(
            bands[index + 1],
            "chevron-right",
            "Show warmer trips",
          )}
        </Row>
        <HistoryChart
          unitLabel="mΩ"
          description={`${bandText}: resistance from ${formatResistance(points[0].value)} to ${formatResistance(points.at(-1).value)}`}
          points={points.map(({ at, value }) => ({
            at,
            y: value,
            isPastLimit: comparison !== null && value > comparison.limitMOhm,
          }))}
          limits={
            comparison ? [{ y: comparison.limitMOhm, label: "Aging" }] : []
          }
        />
        <MetricGrid
          metrics={[
            {
              label: "Most recent",
              value: formatResistance(points.at(-1).value),
            },
            { label: "Since first trips", value: formatChange(comparison) },
          ]}
        />
        <AppText variant="secondary">
          Resistance rises as a battery ages, but also when it is cold. That is
          why only trips at the same battery temperature are compared.
        </AppText>
      </Card>
    );
  };

  return <QueryView query={historyQuery}>{renderHistory}</QueryView>;
};

const styles = StyleSheet.create({
  bandTexts: { flex: 1 },
});
