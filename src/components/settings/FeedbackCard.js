import { useServices } from "../../contexts/ServicesContext";
import { formatCalendarDate, getClockDate } from "../../utils/calendarDates";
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
  const { clock } = useServices().platform;
  return (
    <ListRow
      {...(feedback.sentAt === null ? WAITING_STATUS : SENT_STATUS)}
      subtitle={formatCalendarDate(getClockDate(clock, feedback.createdAt))}
    >
      <AppText selectable>{feedback.text}</AppText>
    </ListRow>
  );
};
