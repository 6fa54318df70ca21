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

export const TroubleCodeCard = ({ code, ecus, statuses, isConfirmed }) => {
  const { description, advice } = describeTroubleCode(code);
  // A confirmed fault that is still present is reported as pending too.
  const shownStatuses = isConfirmed
    ? statuses.filter((status) => status !== "pending")
    : statuses;
  return (
    <ListRow
      icon={isConfirmed ? "alert-circle-outline" : "clock-alert-outline"}
      tone={isConfirmed ? "error" : "warning"}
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
