import { useDataMutation } from "../../hooks/useDataMutation";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { buildOdometerFormSchema } from "../../services/maintenance/maintenanceFormSchemas";
import { enterOdometer } from "../../services/maintenance/odometer";
import { FormModal } from "../common/FormModal";
import { DistanceField, formatDistanceText } from "./DistanceField";

export const OdometerModal = ({ carId, odometerMi, onClose }) => {
  const formatter = useFormatter();
  const form = useSchemaForm(buildOdometerFormSchema(formatter), {
    odometerMi: formatDistanceText(formatter, odometerMi),
  });
  const saving = useDataMutation(enterOdometer, {
    successMessage: "Odometer saved",
  });
  return (
    <FormModal
      title="Update odometer"
      form={form}
      onSubmit={(values) => saving.mutateAsync({ carId, ...values })}
      onClose={onClose}
    >
      <DistanceField
        name="odometerMi"
        label="Odometer today"
        hint="Recorded trips are added to it. Update it after driving without the app."
      />
    </FormModal>
  );
};
