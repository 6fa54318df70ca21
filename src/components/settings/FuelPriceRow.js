import { useState } from "react";
import { z } from "zod";
import { updateCar } from "../../database/carRepository";
import { useDataMutation } from "../../hooks/useDataMutation";
import { useFormatter } from "../../hooks/useFormatter";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { buildFuelPriceSchema } from "../../services/vehicle/carFieldSchemas";
import { FormModal } from "../common/FormModal";
import { ListRow } from "../common/ListRow";
import { QuantityField } from "../common/QuantityField";

const FuelPriceModal = ({ car, onClose }) => {
  const formatter = useFormatter();
  const savePrice = useDataMutation(
    ({ database }, changes) => updateCar(database, car.id, changes),
    { successMessage: "Fuel price saved" },
  );
  const form = useSchemaForm(
    z.object({ fuelPriceMilli: buildFuelPriceSchema(formatter) }),
    {
      fuelPriceMilli: formatter.formatFieldText(
        "fuelPriceMilli",
        car.fuelPriceMilli,
      ),
    },
  );
  return (
    <FormModal
      title={car.nickname}
      form={form}
      onSubmit={savePrice.mutateAsync}
      onClose={onClose}
    >
      <QuantityField
        name="fuelPriceMilli"
        quantity="fuelPriceMilli"
        label="Fuel price"
        hint="Applies to new trips. Earlier trips keep their price."
        selectTextOnFocus
      />
    </FormModal>
  );
};

export const FuelPriceRow = ({ car }) => {
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="gas-station"
        tone="warning"
        title="Fuel price"
        subtitle={car.nickname}
        value={formatter.formatQuantity("fuelPriceMilli", car.fuelPriceMilli)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <FuelPriceModal car={car} onClose={() => setIsEditing(false)} />
      ) : null}
    </>
  );
};
