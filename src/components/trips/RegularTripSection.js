import { MIN_EARLIER_RUN_COUNT } from "../../services/trips/runComparison";
import { ListRow } from "../common/ListRow";
import { SectionHeader } from "../common/SectionHeader";
import { RunComparisonCard } from "./RunComparisonCard";

const describeMissingComparison = (earlierRunCount) =>
  earlierRunCount < MIN_EARLIER_RUN_COUNT
    ? `This is run ${earlierRunCount + 1}. From run ${MIN_EARLIER_RUN_COUNT + 1} on, each one is compared with those before it.`
    : "The car reported too little fuel data on these runs to compare them.";

export const RegularTripSection = ({ trip, regularTrip }) => (
  <>
    <SectionHeader title="Regular trip" />
    {regularTrip.comparison ? (
      <RunComparisonCard trip={trip} comparison={regularTrip.comparison} />
    ) : (
      <ListRow
        icon="repeat"
        title={regularTrip.route.name}
        subtitle={describeMissingComparison(regularTrip.earlierRunCount)}
      />
    )}
  </>
);
