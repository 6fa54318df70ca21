import { useNavigation } from "@react-navigation/native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCars } from "../../hooks/useSelectedCar";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { Button } from "./Button";
import { CarRow } from "./CarRow";
import { Icon } from "./Icon";
import { Notice } from "./Notice";
import { SheetModal } from "./SheetModal";

export const CarSwitcherModal = ({ selectedCarId, onClose }) => {
  const navigation = useNavigation();
  const { data: cars = [] } = useCars();
  const updatePreferences = useUpdatePreferences();
  const selection = useAsyncAction(
    (carId) => updatePreferences.mutateAsync({ selectedCarId: carId }),
    { onSuccess: onClose },
  );

  const handleAddCar = () => {
    onClose();
    navigation.navigate("Pairing");
  };

  return (
    <SheetModal
      title="Your cars"
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label="Add a car"
          onPress={handleAddCar}
        />
      }
    >
      {cars.map((car) => (
        <CarRow
          key={car.id}
          car={car}
          role="radio"
          aria-checked={car.id === selectedCarId}
          trailing={
            <Icon
              name={
                car.id === selectedCarId ? "check-circle" : "circle-outline"
              }
            />
          }
          onPress={() => selection.run(car.id)}
        />
      ))}
      {selection.errorMessage ? (
        <Notice tone="error" message={selection.errorMessage} />
      ) : null}
    </SheetModal>
  );
};
