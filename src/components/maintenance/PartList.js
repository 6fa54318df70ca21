import { useState } from "react";
import { useDataMutation } from "../../hooks/useDataMutation";
import {
  addDefaultParts,
  listMissingDefaultParts,
} from "../../services/maintenance/partEditing";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { SectionHeader } from "../common/SectionHeader";
import { PartFormModal } from "./PartFormModal";
import { PartRow } from "./PartRow";

/** The part `schedules` of `car`, or the offer to set them up. */
export const PartList = ({ car, schedules }) => {
  const [isAdding, setIsAdding] = useState(false);
  const setup = useDataMutation((services) => addDefaultParts(services, car));
  const parts = schedules.map(({ part }) => part);
  const handleAdd = () => setIsAdding(true);

  return (
    <>
      {schedules.length === 0 ? (
        <EmptyState
          icon="wrench-clock"
          title="Never miss a service"
          message="Start from the usual schedule for your car. You can change or delete every part."
          actionLabel="Use the standard schedule"
          onAction={setup.mutate}
        >
          <Button
            variant="outline"
            label="Add my own part"
            onPress={handleAdd}
          />
        </EmptyState>
      ) : (
        <>
          <SectionHeader
            title="Parts"
            actionLabel="Add part"
            onAction={handleAdd}
          />
          {schedules.map((schedule) => (
            <PartRow key={schedule.part.id} schedule={schedule} />
          ))}
          {listMissingDefaultParts(car, parts).length > 0 ? (
            <Button
              variant="plain"
              label="Add missing standard parts"
              onPress={setup.mutate}
            />
          ) : null}
        </>
      )}
      {isAdding ? (
        <PartFormModal carId={car.id} onClose={() => setIsAdding(false)} />
      ) : null}
    </>
  );
};
