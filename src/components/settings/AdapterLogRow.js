import { useDataMutation } from "../../hooks/useDataMutation";
import { shareAdapterLog } from "../../services/feedback/adapterLogSharing";
import { ListRow } from "../common/ListRow";

export const AdapterLogRow = () => {
  const shareLog = useDataMutation(shareAdapterLog);
  return (
    <ListRow
      icon="text-box-outline"
      title="Share adapter log"
      subtitle="Helps us support your car. It has no locations, and the VIN’s serial number is hidden."
      isDisabled={shareLog.isPending}
      onPress={() => shareLog.mutate()}
    />
  );
};
