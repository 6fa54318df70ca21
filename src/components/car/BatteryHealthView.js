import { useDataQuery } from "../../hooks/useDataQuery";
import { getBatteryHealth } from "../../services/health/batteryHealth";
import { canReportModules } from "../../services/health/stoppedModuleCheck";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";
import { getBatteryVerdict } from "./batteryVerdict";
import { describeMissingModules } from "./carFeatures";
import { ModuleCheckCard } from "./ModuleCheckCard";
import { ModuleReadingCard } from "./ModuleReadingCard";
import { ResistanceCard } from "./ResistanceCard";
import { StatusCard } from "./StatusCard";

export const BatteryHealthView = ({ car }) => {
  const healthQuery = useDataQuery(["batteryHealth", car.id], ({ database }) =>
    getBatteryHealth(database, car.id),
  );

  const renderHealth = (health) => {
    const { resistance, weakFinding, stoppedReading, drivingReading } = health;
    const { advice, ...status } = getBatteryVerdict(health, car);
    const otherReadings = [stoppedReading, drivingReading].filter(
      (reading) => reading && reading.id !== weakFinding?.reading.id,
    );
    return (
      <>
        <StatusCard {...status}>
          {advice ? (
            <Notice tone="warning" title="What to do" message={advice} />
          ) : null}
        </StatusCard>
        {weakFinding ? (
          <ModuleReadingCard reading={weakFinding.reading} />
        ) : null}
        {resistance ? (
          <>
            <SectionHeader title="Resistance" />
            <ResistanceCard
              carId={car.id}
              initialBandC={resistance.temperatureBandC}
            />
          </>
        ) : null}
        <SectionHeader title="Module check" />
        {canReportModules(car) ? (
          <ModuleCheckCard car={car} />
        ) : (
          <ListRow
            icon="battery-unknown"
            tone="secondary"
            title="Module voltages"
            subtitle={describeMissingModules(car)}
          />
        )}
        {otherReadings.map((reading) => (
          <ModuleReadingCard key={reading.id} reading={reading} />
        ))}
      </>
    );
  };

  return <QueryView query={healthQuery}>{renderHealth}</QueryView>;
};
