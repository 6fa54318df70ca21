import { useMaintenancePlan } from "../../hooks/useMaintenance";
import { BRAKE_PADS_KEY } from "../../services/maintenance/padWear";
import { QueryView } from "../common/QueryView";
import { LogServiceButton } from "./LogServiceButton";
import { OdometerRow } from "./OdometerRow";
import { PadWearCard } from "./PadWearCard";
import { PartList } from "./PartList";
import { ReminderNotice } from "./ReminderNotice";
import { ServiceHistory } from "./ServiceHistory";

export const MaintenanceView = ({ car }) => {
  const planQuery = useMaintenancePlan(car);

  const renderPlan = ({ odometer, schedules }) => {
    const parts = schedules.map(({ part }) => part);
    const hasParts = parts.length > 0;
    const padSchedule = schedules.find(
      ({ part }) => part.templateKey === BRAKE_PADS_KEY,
    );
    return (
      <>
        {hasParts ? <ReminderNotice /> : null}
        <OdometerRow carId={car.id} odometer={odometer} />
        {padSchedule ? <PadWearCard schedule={padSchedule} /> : null}
        {hasParts ? <LogServiceButton carId={car.id} parts={parts} /> : null}
        <PartList car={car} schedules={schedules} />
        <ServiceHistory carId={car.id} parts={parts} />
      </>
    );
  };

  return <QueryView query={planQuery}>{renderPlan}</QueryView>;
};
