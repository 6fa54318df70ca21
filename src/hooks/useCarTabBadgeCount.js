import { useDueSchedules } from "./useMaintenance";
import { usePermission } from "./usePermission";

/** Returns the number of due services of all cars while no notification can announce them, else 0. */
export const useCarTabBadgeCount = () => {
  const { status } = usePermission("notifications");
  const { data: dueSchedules = [] } = useDueSchedules();
  return status === null || status === "granted" ? 0 : dueSchedules.length;
};
