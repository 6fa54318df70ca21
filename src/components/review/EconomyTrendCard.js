import { usePalette } from "../../contexts/PaletteContext";
import { useFormatter } from "../../hooks/useFormatter";
import { getWeekEnd } from "../../services/review/reviewWeek";
import { formatCalendarDate } from "../../utils/calendarDates";
import { Card } from "../common/Card";
import { EconomyChart } from "../trips/EconomyChart";

const MIN_TREND_WEEK_COUNT = 3;

/** Charts the MPG of `reviews`, given newest first, against their baselines. */
export const EconomyTrendCard = ({ reviews }) => {
  const palette = usePalette();
  const formatter = useFormatter();
  const chartedReviews = reviews.filter(({ mpg }) => mpg > 0).reverse();
  if (chartedReviews.length < MIN_TREND_WEEK_COUNT) return null;

  const rows = chartedReviews.map(({ weekStart, mpg, baselineMpg }) => ({
    week: formatCalendarDate(getWeekEnd(weekStart), "MMM d"),
    economy: formatter.convertToDisplay("economyMpg", mpg),
    baseline: formatter.convertToDisplay("economyMpg", baselineMpg),
  }));
  const series = [
    { yKey: "economy", label: "You" },
    { yKey: "baseline", label: "Average driver", color: palette.secondary },
  ].filter(({ yKey }) => rows.every((row) => row[yKey] !== null));

  return (
    <Card>
      <EconomyChart
        periodName="week"
        data={rows}
        xKey="week"
        series={series}
        legend={{ position: "bottom", align: "center" }}

        description={`Fuel economy by week, oldest first: ${chartedReviews.map(formatter.formatEconomy).join(", ")}`}
      />
    </Card>
  );
};
