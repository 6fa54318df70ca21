import { getCostOverview } from "../services/costs/costOverview";
import { useDataQuery } from "./useDataQuery";

export const useCostOverview = (carId) =>
  useDataQuery(["costOverview", carId], (services) =>
    getCostOverview(services, carId),
  );
