import { useWatch } from "react-hook-form";
import { deleteWearPart } from "../../database/wearPartRepository";
import { useDataMutation } from "../../hooks/useDataMutation";
import { useEditedValues } from "../../hooks/useEditedValues";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { buildPartFormSchema } from "../../services/maintenance/maintenanceFormSchemas";
import { saveWearPart } from "../../services/maintenance/partEditing";
import { Button } from "../common/Button";
import { DateField } from "../common/DateField";
import { FormModal } from "../common/FormModal";
import { TextField } from "../common/TextField";
import { DistanceField, formatDistanceText } from "./DistanceField";

/** Edits `part`, or adds a part to `carId` without one. */
export const PartFormModal = ({ carId, part, onClose, onDeleted }) => {
  const formatter = useFormatter();
  const form = useSchemaForm(buildPartFormSchema(formatter), {
    name: part?.name ?? "",
    intervalMi: formatDistanceText(formatter, part?.intervalMi),
    intervalMonths: String(part?.intervalMonths ?? ""),
    dueDateOverride: part?.dueDateOverride ?? null,
    dueOdometerOverrideMi: formatDistanceText(
      formatter,
      part?.dueOdometerOverrideMi,
    ),
  });
  const dueDate = useWatch({ control: form.control, name: "dueDateOverride" });
  const pickEditedValues = useEditedValues(form);
  const saving = useDataMutation(saveWearPart, {
    successMessage: "Part saved",
  });
  const removal = useDataMutation(
    ({ database }) => deleteWearPart(database, part.id),
    { successMessage: "Part deleted" },
  );

  const handleSubmit = (values) =>
    saving.mutateAsync({
      carId,
      partId: part?.id,
      values: { ...pickEditedValues(values), name: values.name },
    });

  return (
    <FormModal
      title={part ? "Edit part" : "Add a part"}
      form={form}
      onSubmit={handleSubmit}
      onClose={onClose}
      deletion={
        part && {
          label: "Delete part",
          title: `Delete ${part.name}?`,
          message: "Its reminders stop. Its services stay in the history.",
          onDelete: () => removal.mutateAsync().then(onDeleted),
        }
      }
    >
      <TextField name="name" label="Name" />
      <DistanceField name="intervalMi" label="Distance between services" />
      <TextField
        name="intervalMonths"
        label="Time between services"
        unit="months"
        inputMode="numeric"
        hint="Whichever comes first. Check both against your car’s maintenance guide."
      />
      <DateField
        name="dueDateOverride"
        label="Next due date (optional)"
        hint="Replaces the time above until you log the next service."
      />
      {dueDate ? (
        <Button
          variant="outline"
          label="Remove due date"
          onPress={() =>
            form.setValue("dueDateOverride", null, { shouldDirty: true })
          }
        />
      ) : null}
      <DistanceField
        name="dueOdometerOverrideMi"
        label="Next due at odometer (optional)"
        hint="Replaces the distance above until you log the next service."
      />
    </FormModal>
  );
};
