import { useMaintenancePlan } from "../../hooks/useMaintenance";
import { EmptyState } from "../common/EmptyState";
import { QueryView } from "../common/QueryView";
import { PartDetails } from "./PartDetails";

export const WearPartView = ({ car, partId }) => (
  <QueryView query={useMaintenancePlan(car)}>
    {({ schedules }) => {
      const schedule = schedules.find(({ part }) => part.id === partId);
      return schedule ? (
        <PartDetails schedule={schedule} />
      ) : (
        <EmptyState
          icon="wrench-outline"
          title="This part is gone"
          message="Go back to see the parts of the selected car."
        />
      );
    }}
  </QueryView>
);
