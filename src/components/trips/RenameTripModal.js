import { useDataMutation } from "../../hooks/useDataMutation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import {
  renameTrip,
  tripNameFormSchema,
} from "../../services/trips/tripEditing";
import { FormModal } from "../common/FormModal";
import { TextField } from "../common/TextField";
import { getAutomaticTitle } from "./tripText";

export const RenameTripModal = ({ trip, onClose }) => {
  const form = useSchemaForm(tripNameFormSchema, { name: trip.name ?? "" });
  const renaming = useDataMutation(renameTrip);

  return (
    <FormModal
      title="Rename trip"
      form={form}
      onSubmit={({ name }) => renaming.mutateAsync({ tripId: trip.id, name })}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Trip name"
        placeholder={getAutomaticTitle(trip)}
        hint="Leave it empty to use the automatic name."
        autoFocus
      />
    </FormModal>
  );
};
