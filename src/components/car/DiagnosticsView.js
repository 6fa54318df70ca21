import { useToast } from "../../contexts/ToastContext";
import { listDiagnosticSnapshots } from "../../database/diagnosticSnapshotRepository";
import { useCodeScan } from "../../hooks/useCodeScan";
import { useGrowingList } from "../../hooks/useGrowingList";
import {
  DATE_TIME_PATTERN,
  useInstantFormatter,
} from "../../hooks/useInstantFormatter";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { QueryView } from "../common/QueryView";
import { SectionHeader } from "../common/SectionHeader";
import { CarActionButton } from "./CarActionButton";
import { hasEmissionCodesOnly, EMISSION_CODES_ONLY_TEXT } from "./carFeatures";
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
    const { value, tone } = summarizeScan(latestSnapshot, car);
    return (
      <>
        <StatusCard
          icon="engine-outline"
          tone={tone}
          title={value}
          message={
            latestSnapshot
              ? `Scanned ${formatInstant(latestSnapshot.at, DATE_TIME_PATTERN)}`
              : "A scan reads the car’s trouble codes. It never changes or clears anything."
          }
        >
          <CarActionButton
            icon="magnify"
            label="Scan for codes"
            action={scan}
          />
        </StatusCard>
        {hasEmissionCodesOnly(car) ? (
          <Notice message={EMISSION_CODES_ONLY_TEXT} />
        ) : null}
        {latestSnapshot ? <SnapshotDetails snapshot={latestSnapshot} /> : null}
        {earlierSnapshots.length > 0 ? (
          <SectionHeader title="Earlier scans" />
        ) : null}
        {earlierSnapshots.map((snapshot) => (
          <SnapshotRow key={snapshot.id} car={car} snapshot={snapshot} />
        ))}
        {hasMore ? (
          <Button variant="plain" label="Show more" onPress={showMore} />
        ) : null}
      </>
    );
  };

  return <QueryView query={query}>{renderSnapshots}</QueryView>;
};
