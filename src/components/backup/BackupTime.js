import { useServices } from "../../contexts/ServicesContext";
import { formatLocalTime } from "../../utils/calendarDates";
import { AppText } from "../common/AppText";

export const BackupTime = ({ at }) => {
  const { clock } = useServices().platform;
  return (
    <AppText variant="secondary">
      {formatLocalTime(at, clock.getUtcOffsetMin(at), "MMM d, yyyy, h:mm a")}
    </AppText>
  );
};
