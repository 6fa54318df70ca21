import { useState } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import { useInstantFormatter } from "../../hooks/useInstantFormatter";
import { AppText } from "../common/AppText";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { ConditionChart } from "./ConditionChart";
import { CONDITION_KINDS, getSeriesUnit, SERIES_TEXTS } from "./conditionText";
import { SeriesPicker } from "./SeriesPicker";

/** The latest `readings` of one `kind`, with a chart of the `periodMs` before them. */
export const ConditionCard = ({ carId, kind, readings, periodMs }) => {
  const formatter = useFormatter();
  const formatInstant = useInstantFormatter();
  const [chosenSeries, setChosenSeries] = useState(null);
  const { icon, title, warning, advice } = CONDITION_KINDS[kind];
  const readingPastLimit = readings.find(({ isPastLimit }) => isPastLimit);
  const { series, at, value } =
    readings.find((reading) => reading.series === chosenSeries) ??
    readingPastLimit ??
    readings[0];
  const hasSeveralSeries = readings.length > 1;

  return (
    <ListRow
      icon={icon}
      tone={readingPastLimit ? "warning" : "primary"}
      title={title}
      subtitle={`Last read ${formatInstant(at)}`}
      value={
        hasSeveralSeries ? null : getSeriesUnit(series, formatter).format(value)
      }
    >
      {readingPastLimit ? (
        <Notice tone="warning" title={warning} message={advice} />
      ) : null}
      {hasSeveralSeries ? (
        <SeriesPicker
          readings={readings}
          selectedSeries={series}
          onChange={setChosenSeries}
        />
      ) : null}
      <ConditionChart
        carId={carId}
        series={series}
        fromAt={Math.max(at - periodMs, 0)}
      />
      <AppText variant="secondary">{SERIES_TEXTS[series].explanation}</AppText>
    </ListRow>
  );
};
