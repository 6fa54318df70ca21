import { useState } from "react";
import { useInstantFormatter } from "../../hooks/useInstantFormatter";
import { listDistinctCodes } from "../../services/health/diagnostics";
import { ListRow } from "../common/ListRow";
import { SheetModal } from "../common/SheetModal";
import { summarizeScan } from "./sectionSummaries";
import { SnapshotDetails } from "./SnapshotDetails";

/** An earlier scan, which opens in a sheet. */
export const SnapshotRow = ({ car, snapshot }) => {
  const formatInstant = useInstantFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { value, tone } = summarizeScan(snapshot, car);
  const codes = listDistinctCodes(snapshot).map(({ code }) => code);
  const dateText = formatInstant(snapshot.at);

  return (
    <>
      <ListRow
        icon="engine-outline"
        tone={tone}
        title={dateText}
        subtitle={codes.length > 0 ? codes.join(", ") : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <SheetModal
          title={`${value}, ${dateText}`}
          onClose={() => setIsOpen(false)}
        >
          <SnapshotDetails snapshot={snapshot} />
        </SheetModal>
      ) : null}
    </>
  );
};
