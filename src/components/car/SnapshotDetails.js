import { listDistinctCodes } from "../../services/health/diagnostics";
import { Notice } from "../common/Notice";
import { SectionHeader } from "../common/SectionHeader";
import { formatEcuNames } from "./carText";
import { ReadinessCard } from "./ReadinessCard";
import { TroubleCodeCard } from "./TroubleCodeCard";

export const SnapshotDetails = ({ snapshot }) => (
  <>
    {snapshot.failedEcus.length > 0 ? (
      <Notice
        tone="warning"
        message={`The ${formatEcuNames(snapshot.failedEcus)} didn’t answer, so codes may be missing. Scan again with the car in READY.`}
      />
    ) : null}
    {listDistinctCodes(snapshot).map((entry) => (
      <TroubleCodeCard key={entry.code} {...entry} />
    ))}
    <SectionHeader title="Emissions inspection" />
    <ReadinessCard snapshot={snapshot} />
  </>
);
