import { View } from "react-native";
import { median } from "simple-statistics";
import {
  DATE_TIME_PATTERN,
  useInstantFormatter,
} from "../../hooks/useInstantFormatter";
import {
  calculateDeviationsV,
  WEAK_THRESHOLDS_V,
} from "../../services/health/moduleCheck";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { formatModuleName, formatVoltage } from "./carText";
import { LimitChart } from "./LimitChart";

// The most module numbers that fit side by side on a 360 px screen.
const MAX_FULLY_LABELLED_COUNT = 14;

const describeResult = (reading, deviationsV) => {
  const { moduleType, weakModuleIndex, source } = reading;
  const index =
    weakModuleIndex ?? deviationsV.indexOf(Math.min(...deviationsV));
  const deficitText = `${formatModuleName(moduleType, index)} was ${formatVoltage(-deviationsV[index])} below the median`;
  if (weakModuleIndex !== null)
    return `${deficitText}, and low several times in a row.`;
  if (deviationsV[index] < -WEAK_THRESHOLDS_V[moduleType])
    return `${deficitText}, but there were too few different readings to be sure.`;
  return source === "moduleCheck"
    ? `No weak ${moduleType} showed while stopped. That doesn’t rule one out: most only show while driving.`
    : `No ${moduleType} stayed below the others on this trip.`;
};

/** Charts each module of the battery `reading` against the median. */
export const ModuleReadingCard = ({ reading }) => {
  const formatInstant = useInstantFormatter();
  const { moduleType, moduleVoltages, weakModuleIndex, source, at } = reading;
  const deviationsV = calculateDeviationsV(moduleVoltages);
  const resultText = describeResult(reading, deviationsV);

  return (
    <Card>
      <View>
        <AppText variant="strong" role="heading">
          {source === "trip" ? "While driving" : "While stopped"}
        </AppText>
        <AppText variant="caption">
          {formatInstant(at, DATE_TIME_PATTERN)}
        </AppText>
      </View>
      <LimitChart
        unitLabel={`Volts from the median of ${formatVoltage(median(moduleVoltages))}, by ${moduleType}`}
        description={`Voltages of ${moduleVoltages.length} ${moduleType}s against the median`}
        points={deviationsV.map((deviationV, index) => ({
          x: String(index + 1),
          y: deviationV,
          isPastLimit: index === weakModuleIndex,
        }))}
        labelStrategy={
          moduleVoltages.length > MAX_FULLY_LABELLED_COUNT ? "skip" : "show"
        }
        limits={[{ y: -WEAK_THRESHOLDS_V[moduleType], label: "Weak" }]}
      />
      <AppText variant="secondary">{resultText}</AppText>
    </Card>
  );
};
