import { EmptyState } from "../common/EmptyState";
import { SectionHeader } from "../common/SectionHeader";
import { MonthHistoryCard } from "./MonthHistoryCard";
import { MonthSummaryCard } from "./MonthSummaryCard";
import { TripRow } from "./TripRow";

const findBestTrip = (trips) =>
  trips
    .filter((trip) => trip.score !== null)
    .sort((first, second) => second.score - first.score)[0];

export const MonthReport = ({ report: { trips, totals, history } }) => {
  if (trips.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="No trips this month"
        message="Use the arrows above to see another month."
      />
    );
  }
  const bestTrip = findBestTrip(trips);

  return (
    <>
      <MonthSummaryCard totals={totals} earlierMonth={history.at(-2)} />
      <SectionHeader title="Month by month" />
      <MonthHistoryCard history={history} />
      {bestTrip ? (
        <>
          <SectionHeader title="Best score" />
          <TripRow trip={bestTrip} />
        </>
      ) : null}
    </>
  );
};
