import { getYear } from "date-fns/getYear";
import { useServices } from "../../contexts/ServicesContext";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCars } from "../../hooks/useSelectedCar";
import { getModelProfile } from "../../services/vehicle/modelTable";
import { buildNewCarFormSchema } from "../../services/vehicle/newCarFormSchema";
import { formatCarModel } from "../../utils/carNames";
import { FormModal } from "../common/FormModal";
import { Notice } from "../common/Notice";
import { QuantityField } from "../common/QuantityField";
import { TextField } from "../common/TextField";
import { UnitSystemField } from "../settings/UnitSystemField";

/** Adds the model year when the plain name is already one of `cars`. */
const suggestNickname = ({ model, year }, cars) => {
  const nickname = `My ${model}`;
  const isTaken = cars.some((car) => car.nickname === nickname);
  return isTaken && year ? `My ${year} ${model}` : nickname;
};

/** Asks for what the car did not report about `vehicle`, a `{ vin, make, model, year }`. */
export const NewCarModal = ({ vehicle, onSubmit, onClose }) => {
  const { clock } = useServices().platform;
  const formatter = useFormatter();
  const { data: cars = [] } = useCars();
  const hasRating = getModelProfile(vehicle).combinedMpg !== null;
  const form = useSchemaForm(
    buildNewCarFormSchema(formatter, getYear(clock.getTimeMs())),
    {
      nickname: suggestNickname(vehicle, cars),
      year: String(vehicle.year ?? ""),
      fuelPriceMilli: "",
      referenceMpg: "",
    },
  );

  return (
    <FormModal
      title="Name your car"
      submitLabel="Save car"
      form={form}
      onSubmit={(values) =>
        onSubmit({ make: vehicle.make, model: vehicle.model, ...values })
      }
      onClose={onClose}
    >
      <Notice
        tone="success"
        title={formatCarModel(vehicle)}
        message={
          vehicle.vin ? `VIN ${vehicle.vin}` : "This car doesn’t report a VIN."
        }
      />
      <TextField
        name="nickname"
        label="Nickname"
        autoCapitalize="words"
        selectTextOnFocus
      />
      {vehicle.year ? null : (
        <TextField name="year" label="Model year" inputMode="numeric" />
      )}
      <UnitSystemField />
      <QuantityField
        name="fuelPriceMilli"
        quantity="fuelPriceMilli"
        label="Fuel price"
        hint="You can change the price and the currency in Settings."
      />
      {hasRating ? null : (
        <QuantityField
          name="referenceMpg"
          quantity="economyMpg"
          label="Official fuel economy (optional)"
          hint="We have no rating for this model. Your savings are measured against this figure."
        />
      )}
    </FormModal>
  );
};
