import { useDataMutation } from "../../hooks/useDataMutation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { padWearFormSchema } from "../../services/maintenance/maintenanceFormSchemas";
import { setPadWear } from "../../services/maintenance/partEditing";
import { formatNumber } from "../../utils/numberFormat";
import { FormModal } from "../common/FormModal";
import { TextField } from "../common/TextField";

export const PadWearModal = ({ partId, wearPct, onClose }) => {
  const form = useSchemaForm(padWearFormSchema, {
    wearPct: wearPct === null ? "" : formatNumber(wearPct),
  });
  const saving = useDataMutation(setPadWear, { successMessage: "Wear saved" });
  return (
    <FormModal
      title="Set pad wear"
      form={form}
      onSubmit={(values) => saving.mutateAsync({ partId, ...values })}
      onClose={onClose}
    >
      <TextField
        name="wearPct"
        label="Wear today"
        unit="%"
        inputMode="numeric"
        hint="Inspection reports give the thickness left: about 10 mm is 0%, 6 mm is 50% and 2 mm is 100%."
      />
    </FormModal>
  );
};
