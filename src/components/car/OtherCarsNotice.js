import { useDueSchedules } from "../../hooks/useMaintenance";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { formatCount } from "../../utils/numberFormat";
import { ListRow } from "../common/ListRow";

/** A row for each other car that has a service due. The tab's badge counts those too. */
export const OtherCarsNotice = ({ selectedCarId }) => {
  const { data: dueSchedules = [] } = useDueSchedules();
  const updatePreferences = useUpdatePreferences();
  const carIds = new Set(dueSchedules.map(({ car }) => car.id));
  carIds.delete(selectedCarId);

  return [...carIds].map((carId) => {
    const schedules = dueSchedules.filter(({ car }) => car.id === carId);
    return (
      <ListRow
        key={carId}
        icon="car-multiple"
        tone="warning"
        title={schedules[0].car.nickname}
        subtitle={`${formatCount(schedules.length, "service")} due. Tap to switch.`}
        onPress={() => updatePreferences.mutate({ selectedCarId: carId })}
      />
    );
  });
};
