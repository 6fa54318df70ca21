import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { EconomyChart } from "./EconomyChart";

/** Charts the economy of `earlierRuns`, given latest first, followed by `trip`, marked in `tone`. */
export const RunChart = ({ trip, earlierRuns, tone }) => {
  const formatter = useFormatter();
  const runs = [trip, ...earlierRuns].filter(({ mpg }) => mpg > 0).reverse();
  if (runs.length < 2) return null;

  // The x value is the id, because two runs can have the same date.
  const rows = runs.map(({ id, mpg }) => ({
    id,
    economy: formatter.convertToDisplay("economyMpg", mpg),
  }));
  const formatRunDate = (id) =>
    formatCalendarDate(runs.find((run) => run.id === id).localDate, "MMM d");

  return (
    <EconomyChart
      periodName="run"
      data={rows}
      xKey="id"
      yKey="economy"

      formatXLabel={formatRunDate}
      getPointTone={({ id }) => (id === trip.id ? tone : null)}

      description={`Fuel economy by run, oldest first: ${runs.map(formatter.formatEconomy).join(", ")}`}
    />
  );
};
