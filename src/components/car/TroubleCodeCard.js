import { View } from "react-native";
import { describeTroubleCode } from "../../services/health/troubleCodes/troubleCodeLookup";
import { AppText } from "../common/AppText";
import { ListRow } from "../common/ListRow";
import { formatEcuNames } from "./carText";

const STATUS_TEXTS = {
  stored: "Stored: the car has confirmed this fault.",
  pending: "Pending: seen, but not confirmed yet.",
  permanent: "Permanent: stays until the car sees the fault fixed.",
};

export const TroubleCodeCard = ({ code, ecus, statuses }) => {
  const { description, advice } = describeTroubleCode(code);
  const isPendingOnly = statuses.every((status) => status === "pending");
  // A confirmed fault that is still present is reported as pending too.
  const shownStatuses = isPendingOnly
    ? statuses
    : statuses.filter((status) => status !== "pending");
  return (
    <ListRow
      icon={isPendingOnly ? "clock-alert-outline" : "alert-circle-outline"}
      tone={isPendingOnly ? "warning" : "error"}
      title={description}
      subtitle={`${code} · ${formatEcuNames(ecus)}`}
    >
      <AppText variant="secondary" color="text">
        {advice}
      </AppText>
      <View>
        {shownStatuses.map((status) => (
          <AppText key={status} variant="caption">
            {STATUS_TEXTS[status]}
          </AppText>
        ))}
      </View>
    </ListRow>
  );
};
