import { usePalette } from "../../contexts/PaletteContext";
import { formatNumber } from "../../utils/numberFormat";
import { TrendChart } from "../common/TrendChart";

// Room above and below the outermost point or limit, as a share of the range.
const DOMAIN_PADDING_SHARE = 0.15;
// Keeps a steady series from being magnified until its noise looks like a trend.
const MIN_RANGE_SHARE = 0.4;

const getDomain = (values) => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const range = Math.max(max - min, Math.abs(max) * MIN_RANGE_SHARE) || 1;
  const padding = range * DOMAIN_PADDING_SHARE;
  return {
    min: min < 0 ? min - padding : Math.max(min - padding, 0),
    max: max + padding,
    nice: true,
  };
};

/**
 * A line through `points` of `{ x, y, isPastLimit }`, with red points past a
 * limit and a labelled dashed line for each of `limits`, `{ y, label }`.
 */
export const LimitChart = ({ points, limits, ...chartProps }) => {
  const palette = usePalette();
  return (
    <TrendChart
      data={points}
      xKey="x"
      yKey="y"
      yDomain={getDomain([...points, ...limits].map(({ y }) => y))}
      referenceLines={limits.map((limit) => ({
        ...limit,
        color: palette.error,
        labelColor: palette.errorText,
        strokeDasharray: [4, 4],
      }))}
      getPointTone={(point) => (point.isPastLimit ? "error" : null)}
      formatYLabel={(value) => formatNumber(value, 2, 0)}
      {...chartProps}
    />
  );
};
