import { useState } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import { formatWholeDistance } from "../../services/maintenance/dueText";
import { ListRow } from "../common/ListRow";
import { OdometerModal } from "./OdometerModal";

const describeSource = (odometer) => {
  if (!odometer) return "Enter it to follow services by distance";
  if (odometer.isEstimate) return "Last entry plus trips";
  return odometer.source === "car" ? "Read from the car" : "Entered by you";
};

export const OdometerRow = ({ carId, odometer }) => {
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="counter"
        title="Odometer"
        subtitle={describeSource(odometer)}
        value={odometer && formatWholeDistance(formatter, odometer.odometerMi)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <OdometerModal
          carId={carId}
          odometerMi={odometer?.odometerMi}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
    </>
  );
};
