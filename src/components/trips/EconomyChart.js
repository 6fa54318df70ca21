import { useFormatter } from "../../hooks/useFormatter";
import { formatNumber } from "../../utils/numberFormat";
import { TrendChart } from "../common/TrendChart";

/** A TrendChart of fuel economy in display units, with one point per `periodName`, such as "week". */
export const EconomyChart = ({ periodName, ...chartProps }) => {
  const formatter = useFormatter();
  const isConsumption = formatter.unitSystem === "metric";
  const unitLabel = `${formatter.getUnitLabel("economyMpg")} by ${periodName}`;
  return (
    <TrendChart
      area={!chartProps.series}
      yDomain={{ includeZero: false, nice: true }}
      formatYLabel={(value) => formatNumber(value, 2, isConsumption ? 1 : 0)}
      unitLabel={isConsumption ? `${unitLabel}, lower is better` : unitLabel}
      {...chartProps}
    />
  );
};
