import { useServices } from "../contexts/ServicesContext";
import { formatLocalTime } from "../utils/calendarDates";

export const DATE_TIME_PATTERN = "MMM d, yyyy, h:mm a";

/** Returns `formatInstant(atMs, pattern)` for the phone's time zone and a date-fns `pattern`. */
export const useInstantFormatter = () => {
  const { clock } = useServices().platform;
  return (atMs, pattern = "MMM d, yyyy") =>
    formatLocalTime(atMs, clock.getUtcOffsetMin(atMs), pattern);
};
