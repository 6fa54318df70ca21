import { useFormatter } from "../../hooks/useFormatter";
import { useTripBatteryReading } from "../../hooks/useTrips";
import { MIN_STEP_COUNT } from "../../services/health/packResistance";
import { ListRow } from "../common/ListRow";
import { formatResistance, NOT_REPORTED_TEXT } from "./carText";

const describeReading = (reading, formatter) => {
  if (!reading) return "No battery data was saved for this trip.";
  const { resistanceMOhm, stepCount, battTempC } = reading;
  if (stepCount === null) return NOT_REPORTED_TEXT;
  if (stepCount < MIN_STEP_COUNT)
    return `Too short or steady to measure: it takes ${MIN_STEP_COUNT} changes in battery load, and this trip had ${stepCount}.`;
  if (resistanceMOhm === null)
    return "The battery readings were too uneven to measure.";
  return battTempC === null
    ? "Battery temperature unknown"
    : `With the battery at ${formatter.formatQuantity("temperatureC", battTempC)}`;
};

/** The trip's battery resistance, or why it has none. */
export const TripBatteryRow = ({ tripId }) => {
  const formatter = useFormatter();
  const { data: reading, isSuccess } = useTripBatteryReading(tripId);
  if (!isSuccess) return null;
  const resistanceMOhm = reading?.resistanceMOhm ?? null;

  return (
    <ListRow
      icon="car-battery"
      title="Battery resistance"
      subtitle={describeReading(reading, formatter)}
      value={resistanceMOhm === null ? null : formatResistance(resistanceMOhm)}
    />
  );
};
