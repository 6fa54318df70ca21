import { useNavigation } from "@react-navigation/native";
import { useFormatter } from "../../hooks/useFormatter";
import { describeDue } from "../../services/maintenance/dueText";
import { ListRow } from "../common/ListRow";
import { ProgressBar } from "../common/ProgressBar";
import { DUE_STATUS_TONES, getPartIcon } from "./partAppearance";

export const PartRow = ({ schedule }) => {
  const { part, status, usedShare } = schedule;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tone = DUE_STATUS_TONES[status];
  return (
    <ListRow
      icon={getPartIcon(part)}
      tone={tone}
      title={part.name}
      subtitle={describeDue(schedule, formatter)}
      onPress={() => navigation.navigate("WearPart", { partId: part.id })}
    >
      {usedShare === null ? null : (
        <ProgressBar
          label="Service life used"
          progress={usedShare}
          tone={tone}
        />
      )}
    </ListRow>
  );
};
