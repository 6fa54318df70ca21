import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import {
  describeDue,
  formatWholeDistance,
} from "../../services/maintenance/dueText";
import { BRAKE_PADS_KEY } from "../../services/maintenance/padWear";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatCount } from "../../utils/numberFormat";
import { StatusCard } from "../car/StatusCard";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { MetricGrid } from "../common/MetricGrid";
import { LogServiceButton } from "./LogServiceButton";
import { PadWearCard } from "./PadWearCard";
import { DUE_STATUS_TONES, getPartIcon } from "./partAppearance";
import { PartFormModal } from "./PartFormModal";
import { ServiceHistory } from "./ServiceHistory";

const listKnownMetrics = ({ part, dueDate, dueOdometerMi }, formatter) => {
  const formatDistance = (distanceMi) =>
    formatWholeDistance(formatter, distanceMi);
  return [
    ["Due date", dueDate, formatCalendarDate],
    ["Due at odometer", dueOdometerMi, formatDistance],
    [
      "Time interval",
      part.intervalMonths,
      (count) => formatCount(count, "month"),
    ],
    ["Distance interval", part.intervalMi, formatDistance],
  ]
    .filter(([, value]) => value !== null)
    .map(([label, value, formatValue]) => ({
      label,
      value: formatValue(value),
    }));
};

export const PartDetails = ({ schedule }) => {
  const { part, status } = schedule;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const isBrakePads = part.templateKey === BRAKE_PADS_KEY;
  const metrics = listKnownMetrics(schedule, formatter);

  return (
    <>
      <StatusCard
        icon={getPartIcon(part)}
        tone={DUE_STATUS_TONES[status]}
        title={part.name}
        message={describeDue(schedule, formatter)}
      >
        <LogServiceButton
          label={isBrakePads ? "Log new pads" : "Log this service"}
          carId={part.carId}
          fixedPart={part}
        />
        <Button
          variant="outline"
          label="Edit part"
          onPress={() => setIsEditing(true)}
        />
      </StatusCard>
      {isBrakePads ? <PadWearCard schedule={schedule} /> : null}
      {metrics.length > 0 ? (
        <Card>
          <MetricGrid metrics={metrics} />
        </Card>
      ) : null}
      <ServiceHistory carId={part.carId} fixedPart={part} />
      {isEditing ? (
        <PartFormModal
          carId={part.carId}
          part={part}
          onClose={() => setIsEditing(false)}
          onDeleted={() => navigation.goBack()}
        />
      ) : null}
    </>
  );
};
