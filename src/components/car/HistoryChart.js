import { useInstantFormatter } from "../../hooks/useInstantFormatter";
import { MS_PER_DAY } from "../../utils/units";
import { AppText } from "../common/AppText";
import { LimitChart } from "./LimitChart";

const MAX_DAY_LABEL_SPAN_MS = 180 * MS_PER_DAY;

/** A LimitChart over time. `points` are `{ at, y, isPastLimit }`, oldest first. */
export const HistoryChart = ({ points, ...chartProps }) => {
  const formatInstant = useInstantFormatter();
  if (points.length < 2) {
    return (
      <AppText variant="secondary">
        The chart appears with a second reading.
      </AppText>
    );
  }
  const spanMs = points.at(-1).at - points[0].at;
  const pattern = spanMs > MAX_DAY_LABEL_SPAN_MS ? "MMM ’yy" : "MMM d";
  return (
    <LimitChart
      points={points.map((point) => ({ ...point, x: new Date(point.at) }))}
      formatXLabel={(date) => formatInstant(date.getTime(), pattern)}
      {...chartProps}
    />
  );
};
