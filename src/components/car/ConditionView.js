import { useState } from "react";
import { useDataQuery } from "../../hooks/useDataQuery";
import {
  canReportKind,
  listCurrentConditions,
} from "../../services/health/condition";
import { MS_PER_DAY } from "../../utils/units";
import { ListRow } from "../common/ListRow";
import { QueryView } from "../common/QueryView";
import { SegmentedControl } from "../common/SegmentedControl";
import { NOT_REPORTED_TEXT } from "./carText";
import { ConditionCard } from "./ConditionCard";
import { CONDITION_KINDS } from "./conditionText";

const PERIOD_OPTIONS = [
  { label: "Month", value: 30 * MS_PER_DAY },
  { label: "Year", value: 365 * MS_PER_DAY },
  { label: "All time", value: Infinity },
];

const describeMissingKind = (car, kind, hasOtherReadings) => {
  if (!canReportKind(car, kind)) return NOT_REPORTED_TEXT;
  // A car can list a signal as supported and still never send a value.
  return hasOtherReadings
    ? `${NOT_REPORTED_TEXT} so far`
    : "Appears after your next trip";
};

export const ConditionView = ({ car }) => {
  const [periodMs, setPeriodMs] = useState(PERIOD_OPTIONS[0].value);
  const conditionsQuery = useDataQuery(["conditions", car.id], ({ database }) =>
    listCurrentConditions(database, car.id),
  );

  const renderKind = (kind, conditions) => {
    const readings = conditions.filter((reading) => reading.kind === kind);
    return readings.length > 0 ? (
      <ConditionCard
        key={kind}
        carId={car.id}
        kind={kind}
        readings={readings}
        periodMs={periodMs}
      />
    ) : (
      <ListRow
        key={kind}
        icon={CONDITION_KINDS[kind].icon}
        tone="secondary"
        title={CONDITION_KINDS[kind].title}
        subtitle={describeMissingKind(car, kind, conditions.length > 0)}
      />
    );
  };

  return (
    <QueryView query={conditionsQuery}>
      {(conditions) => (
        <>
          {conditions.length > 0 ? (
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={periodMs}
              onChange={setPeriodMs}
            />
          ) : null}
          {Object.keys(CONDITION_KINDS).map((kind) =>
            renderKind(kind, conditions),
          )}
        </>
      )}
    </QueryView>
  );
};
