import {
  getMaintenancePlan,
  listDueSchedules,
} from "../services/maintenance/partSchedules";
import { useDataQuery } from "./useDataQuery";

export const useMaintenancePlan = (car) =>
  useDataQuery(["maintenancePlan", car.id], (services) =>
    getMaintenancePlan(services, car),
  );

/** Returns a query of the due part schedules of all cars. */
export const useDueSchedules = () =>
  useDataQuery(["dueSchedules"], listDueSchedules);
