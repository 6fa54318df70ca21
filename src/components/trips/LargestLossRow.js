import { useFormatter } from "../../hooks/useFormatter";
import { findLargestLoss } from "../../services/trips/tripDetail";
import { AppText } from "../common/AppText";
import { ListRow } from "../common/ListRow";

export const LargestLossRow = ({ trip }) => {
  const formatter = useFormatter();
  const loss = findLargestLoss(trip);
  if (loss === null) return null;

  return (
    <ListRow
      icon={loss.icon}
      tone="warning"
      title={loss.name}
      subtitle="Biggest loss on this trip"
      value={formatter.formatQuantity("volumeGal", loss.gallons)}
    >
      <AppText variant="secondary">{loss.tip}</AppText>
    </ListRow>
  );
};
