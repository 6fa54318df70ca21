import { useState } from "react";
import { useCars } from "../../hooks/useSelectedCar";
import { listSupportedModels } from "../../services/vehicle/modelTable";
import { MAKE_LABELS } from "../../utils/carNames";
import { CarRow } from "../common/CarRow";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { SectionHeader } from "../common/SectionHeader";
import { SegmentedControl } from "../common/SegmentedControl";

const MAKE_OPTIONS = Object.entries(MAKE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Lets the driver identify a hybrid whose VIN is unreadable or names no known model. */
export const ModelPicker = ({ identification, onSelectModel, onSelectCar }) => {
  const { data: cars = [] } = useCars();
  const [make, setMake] = useState(identification.make ?? "toyota");
  const candidateCars = cars.filter(
    (car) => identification.vin === null || car.vin === null,
  );
  const models = listSupportedModels().filter((entry) => entry.make === make);

  return (
    <>
      <Notice
        title="Which hybrid is this?"
        message="Your car answers like a full hybrid, but it didn’t tell us its model."
      />
      {candidateCars.length > 0 ? (
        <SectionHeader title="One of your cars" />
      ) : null}
      {candidateCars.map((car) => (
        <CarRow key={car.id} car={car} onPress={() => onSelectCar(car.id)} />
      ))}
      <SectionHeader title="Choose the model" />
      <SegmentedControl
        label="Make"
        options={MAKE_OPTIONS}
        value={make}
        onChange={setMake}
      />
      {models.map(({ model }) => (
        <ListRow
          key={model}
          title={model}
          onPress={() => onSelectModel({ make, model })}
        />
      ))}
    </>
  );
};
