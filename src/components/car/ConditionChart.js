import { keepPreviousData } from "@tanstack/react-query";
import { useDataQuery } from "../../hooks/useDataQuery";
import { useFormatter } from "../../hooks/useFormatter";
import { getConditionHistory } from "../../services/health/condition";
import {
  CONDITION_SERIES,
  isPastLimit,
} from "../../services/health/conditionSeries";
import { QueryView } from "../common/QueryView";
import { getSeriesUnit, SERIES_TEXTS } from "./conditionText";
import { HistoryChart } from "./HistoryChart";

const describePoints = (series, points, unit) => {
  const values = points.map(({ value }) => value);
  return `${SERIES_TEXTS[series].label} over time, between ${unit.format(Math.min(...values))} and ${unit.format(Math.max(...values))}`;
};

export const ConditionChart = ({ carId, series, fromAt }) => {
  const formatter = useFormatter();
  // The data names its series, because the previous chart stays while the next one loads.
  const historyQuery = useDataQuery(
    ["conditionHistory", carId, series, fromAt],
    async ({ database }) => ({
      loadedSeries: series,
      points: await getConditionHistory(database, { carId, series, fromAt }),
    }),
    { placeholderData: keepPreviousData },
  );

  const renderChart = ({ loadedSeries, points }) => {
    const unit = getSeriesUnit(loadedSeries, formatter);
    const { minValue, maxValue } = CONDITION_SERIES[loadedSeries];
    const limits = [
      { y: unit.convert(minValue), label: "Low" },
      { y: unit.convert(maxValue), label: "High" },
    ];
    return (
      <HistoryChart
        unitLabel={unit.label}
        description={describePoints(loadedSeries, points, unit)}
        points={points.map(({ at, value }) => ({
          at,
          y: unit.convert(value),
          isPastLimit: isPastLimit(loadedSeries, value),
        }))}
        limits={limits.filter(({ y }) => y !== null)}
      />
    );
  };

  return <QueryView query={historyQuery}>{renderChart}</QueryView>;
};
