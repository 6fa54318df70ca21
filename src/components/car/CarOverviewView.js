import { useDataQuery } from "../../hooks/useDataQuery";
import { getCarOverview } from "../../services/health/carOverview";
import { QueryView } from "../common/QueryView";
import { CarOverview } from "./CarOverview";

export const CarOverviewView = ({ car }) => {
  const overviewQuery = useDataQuery(["carOverview", car.id], (services) =>
    getCarOverview(services, car),
  );
  return (
    <QueryView query={overviewQuery}>
      {(overview) => <CarOverview car={car} overview={overview} />}
    </QueryView>
  );
};
