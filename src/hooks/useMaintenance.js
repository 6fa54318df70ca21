import {
  getMaintenancePlan,
  listDueSchedules,
} from "../services/maintenance/partSchedules";
import { useDataQuery } from "./useDataQuery";

export const useMaintenancePlan = (carId) =>
  useDataQuery(["maintenancePlan", carId], (services) =>
    getMaintenancePlan(services, carId),
  );

/** Returns a query of the due part schedules of all cars. */
export const useDueSchedules = () =>
  useDataQuery(["dueSchedules"], listDueSchedules);
