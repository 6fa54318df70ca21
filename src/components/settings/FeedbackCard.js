import { useInstantFormatter } from "../../hooks/useInstantFormatter";
import { AppText } from "../common/AppText";
import { ListRow } from "../common/ListRow";

const SENT_STATUS = {
  icon: "check-circle-outline",
  tone: "success",
  title: "Sent",
};
const WAITING_STATUS = {
  icon: "clock-outline",
  tone: "warning",
  title: "Waiting to send",
};

export const FeedbackCard = ({ feedback }) => {
  const formatInstant = useInstantFormatter();
  return (
    <ListRow
      {...(feedback.sentAt === null ? WAITING_STATUS : SENT_STATUS)}
      subtitle={formatInstant(feedback.createdAt)}
    >
      <AppText selectable>{feedback.text}</AppText>
    </ListRow>
  );
};
