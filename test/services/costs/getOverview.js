import { getCostOverview } from "../../../src/services/costs/costOverview";
import { seedCostRecords } from "../../helpers/costRecords";
import { createTestServices } from "../../helpers/testDatabase";

/** Returns the cost overview on 2027-01-06 of the `records` that seedCostRecords takes. */
export const getOverview = async (records) => {
  const services = await createTestServices();
  await seedCostRecords(services, records);
  return getCostOverview(services, "car-1");
};
