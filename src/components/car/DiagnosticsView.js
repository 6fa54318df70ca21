import { useToast } from "../../contexts/ToastContext";
import { listDiagnosticSnapshots } from "../../database/diagnosticSnapshotRepository";
import { useCodeScan } from "../../hooks/useCodeScan";
import { useGrowingList } from "../../hooks/useGrowingList";
import { useInstantFormatter } from "../../hooks/useInstantFormatter";
import { Button } from "../common/Button";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";
import { CarActionButton } from "./CarActionButton";
import { summarizeScan } from "./sectionSummaries";
import { SnapshotDetails } from "./SnapshotDetails";
import { SnapshotRow } from "./SnapshotRow";
import { StatusCard } from "./StatusCard";

export const DiagnosticsView = ({ car }) => {
  const formatInstant = useInstantFormatter();
  const showToast = useToast();
  const scan = useCodeScan(car, {
    onSuccess: () => showToast("Scan finished"),
  });
  const { query, showMore } = useGrowingList(
    ["diagnosticSnapshots", car.id],
    ({ database }, limit) =>
      listDiagnosticSnapshots(database, { carId: car.id, limit }),
  );

  const renderSnapshots = ({ rows, hasMore }) => {
    const [latestSnapshot, ...earlierSnapshots] = rows;
    const { value, tone } = summarizeScan(latestSnapshot);
    return (
      <>
        <StatusCard
          icon="engine-outline"
          tone={tone}
          title={value}
          message={
            latestSnapshot
              ? `Scanned ${formatInstant(latestSnapshot.at, "MMM d, yyyy, h:mm a")}`
              : "A scan reads the trouble codes of the engine, hybrid system and battery. It never changes or clears anything."
          }
        >
          <CarActionButton
            icon="magnify"
            label="Scan for codes"
            action={scan}
          />
        </StatusCard>
        {latestSnapshot ? <SnapshotDetails snapshot={latestSnapshot} /> : null}
        {earlierSnapshots.length > 0 ? (
          <SectionHeader title="Earlier scans" />
        ) : null}
        {earlierSnapshots.map((snapshot) => (
          <SnapshotRow key={snapshot.id} snapshot={snapshot} />
        ))}
        {hasMore ? (
          <Button variant="plain" label="Show more" onPress={showMore} />
        ) : null}
      </>
    );
  };

  return <QueryView query={query}>{renderSnapshots}</QueryView>;
};
