import { getMaintenancePlan } from "../maintenance/partSchedules";
import { getBatteryHealth } from "./batteryHealth";
import { listCurrentConditions } from "./condition";
import { getLatestSnapshot } from "./diagnostics";

/** Returns the current state of each section of the Car tab. */
export const getCarOverview = async (services, carId) => {
  const { database } = services;
  const [battery, snapshot, conditions, maintenance] = await Promise.all([
    getBatteryHealth(database, carId),
    getLatestSnapshot(database, carId),
    listCurrentConditions(database, carId),
    getMaintenancePlan(services, carId),
  ]);
  return { battery, snapshot, conditions, maintenance };
};
