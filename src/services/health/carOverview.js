import { getMaintenancePlan } from "../maintenance/partSchedules";
import { getBatteryHealth } from "./batteryHealth";
import { listCurrentConditions } from "./condition";
import { getLatestSnapshot } from "./diagnostics";

/** Returns the current state of each section of the Car tab. */
export const getCarOverview = async (services, car) => {
  const { database } = services;
  const [battery, snapshot, conditions, maintenance] = await Promise.all([
    getBatteryHealth(database, car.id),
    getLatestSnapshot(database, car.id),
    listCurrentConditions(database, car.id),
    getMaintenancePlan(services, car),
  ]);
  return { battery, snapshot, conditions, maintenance };
};
