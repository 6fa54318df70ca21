import { useState } from "react";
import { formatNumber } from "../../utils/numberFormat";
import { ListRow } from "../common/ListRow";
import { ProgressBar } from "../common/ProgressBar";
import { PadWearModal } from "./PadWearModal";
import { DUE_STATUS_TONES, getPartIcon } from "./partAppearance";

/** The estimated wear in the brake pads' `schedule`. Pressing it lets the driver correct the value. */
export const PadWearCard = ({ schedule }) => {
  const { part, status, wearPct, addedWearPct } = schedule;
  const [isEditing, setIsEditing] = useState(false);
  const isKnown = wearPct !== null;
  return (
    <>
      <ListRow
        icon={getPartIcon(part)}
        title="Brake pad wear"
        subtitle={
          isKnown
            ? "Estimate from your braking"
            : `Recorded trips have used an estimated ${formatNumber(addedWearPct, 1)}%. Set today’s wear to see the total.`
        }
        value={isKnown ? `${formatNumber(wearPct)}%` : null}
        onPress={() => setIsEditing(true)}
      >
        {isKnown ? (
          <ProgressBar
            label="Estimated wear"
            progress={wearPct / 100}
            tone={DUE_STATUS_TONES[status]}
          />
        ) : null}
      </ListRow>
      {isEditing ? (
        <PadWearModal
          partId={part.id}
          wearPct={wearPct}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </>
  );
};
