import { useDataMutation } from "../../hooks/useDataMutation";
import { useEditedValues } from "../../hooks/useEditedValues";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import {
  buildCarFormSchema,
  removeCar,
  saveCarChanges,
} from "../../services/vehicle/carEditing";
import { getModelProfile } from "../../services/vehicle/modelTable";
import { FormModal } from "../common/FormModal";
import { QuantityField } from "../common/QuantityField";
import { TextField } from "../common/TextField";
import {
  DistanceField,
  formatDistanceText,
} from "../maintenance/DistanceField";

export const CarFormModal = ({ car, odometerMi, onClose }) => {
  const formatter = useFormatter();
  const ratedMpg = getModelProfile(car).combinedMpg;
  const form = useSchemaForm(buildCarFormSchema(formatter, { ratedMpg }), {
    nickname: car.nickname,
    odometerMi: formatDistanceText(formatter, odometerMi),
    tankGal: formatter.formatFieldText("volumeGal", car.tankGal, {
      fractionDigits: 1,
    }),
    referenceMpg: formatter.formatFieldText("economyMpg", car.referenceMpg),
  });
  const pickEditedValues = useEditedValues(form);
  const saving = useDataMutation(saveCarChanges, {
    successMessage: "Car saved",
  });
  const removal = useDataMutation(removeCar, { successMessage: "Car deleted" });

  return (
    <FormModal
      title="Edit car"
      form={form}
      onSubmit={(values) =>
        saving.mutateAsync({ car, changes: pickEditedValues(values) })
      }
      onClose={onClose}
      deletion={{
        label: "Delete car",
        title: `Delete ${car.nickname}?`,
        message:
          "Its trips, reviews, readings, services and expenses are deleted with it. This can’t be undone.",
        onDelete: () => removal.mutateAsync(car.id),
      }}
    >
      <TextField name="nickname" label="Nickname" />
      <DistanceField name="odometerMi" label="Odometer" />
      <QuantityField name="tankGal" label="Tank size" quantity="volumeGal" />
      <QuantityField
        name="referenceMpg"
        label="Official fuel economy"
        quantity="economyMpg"
        hint={
          ratedMpg === null
            ? "Savings are measured against this. This model has no EPA rating."
            : `Savings are measured against this. Leave it empty for the EPA rating, ${formatter.formatQuantity("economyMpg", ratedMpg)}.`
        }
      />
    </FormModal>
  );
};
