import { useState } from "react";
import { useDataMutation } from "../../hooks/useDataMutation";
import { ModelPicker } from "./ModelPicker";
import { NewCarModal } from "./NewCarModal";

/** Saves the car of an `identification` with the outcome "newCar" or "unknownModel". */
export const NewCarStep = ({ identification, onPaired, onCancel }) => {
  const [selectedModel, setSelectedModel] = useState(null);
  const saveCar = useDataMutation(({ pairing }, details) =>
    pairing.saveCar(identification, details),
  );
  const selectCar = useDataMutation(({ pairing }, carId) =>
    pairing.selectExistingCar(identification, carId),
  );

  const handleSubmit = async (details) =>
    onPaired(await saveCar.mutateAsync(details));

  if (identification.outcome === "newCar") {
    return (
      <NewCarModal
        vehicle={identification}
        onSubmit={handleSubmit}
        onClose={onCancel}
      />
    );
  }

  return (
    <>
      <ModelPicker
        identification={identification}
        onSelectModel={setSelectedModel}
        onSelectCar={(carId) =>
          selectCar.mutate(carId, { onSuccess: (car) => onPaired(car) })
        }
      />
      {selectedModel ? (
        <NewCarModal
          vehicle={{ ...identification, ...selectedModel }}
          onSubmit={handleSubmit}
          onClose={() => setSelectedModel(null)}
        />
      ) : null}
    </>
  );
};
