import { useDataMutation } from "../../hooks/useDataMutation";
import { usePlaces } from "../../hooks/usePlaces";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import {
  buildPlaceFormSchema,
  DEFAULT_PLACE_RADIUS_M,
  removePlace,
  savePlace,
} from "../../services/places/placeEditing";
import { FormModal } from "../common/FormModal";
import { TextField } from "../common/TextField";
import { PlacePreview } from "./PlacePreview";
import { RadiusField } from "./RadiusField";

/** Edits `place`, or adds one when it holds only `lat` and `lng`. */
export const PlaceFormModal = ({ place, onClose }) => {
  const { data: places = [] } = usePlaces();
  const saving = useDataMutation(savePlace, { successMessage: "Place saved" });
  const removal = useDataMutation(removePlace, {
    successMessage: "Place deleted",
  });
  const otherPlaces = places.filter(({ id }) => id !== place.id);
  const form = useSchemaForm(buildPlaceFormSchema(otherPlaces), {
    name: place.name ?? "",
    radiusM: place.radiusM ?? DEFAULT_PLACE_RADIUS_M,
  });

  const deletion = {
    label: "Delete place",
    title: "Delete this place?",
    message:
      "Your trips stay, but those to and from here are no longer compared as regular trips.",
    onDelete: () => removal.mutateAsync(place.id),
  };

  return (
    <FormModal
      title={place.id ? "Edit place" : "New place"}
      form={form}
      onSubmit={(values) => saving.mutateAsync({ ...place, ...values })}
      onClose={onClose}
      deletion={place.id ? deletion : null}
    >
      <TextField
        name="name"
        label="Place name"
        placeholder="Home, Work, Gym…"
        autoCapitalize="words"
      />
      <RadiusField />
      <PlacePreview position={place} />
    </FormModal>
  );
};
