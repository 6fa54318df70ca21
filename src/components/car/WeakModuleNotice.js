import { useNavigation } from "@react-navigation/native";
import { useTripBatteryReading } from "../../hooks/useTrips";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { Notice } from "../common/Notice";
import { formatModuleName } from "./carText";

/** Warns of a module that was weak on `trip`, and opens that car's Battery health. Empty without one. */
export const WeakModuleNotice = ({ trip }) => {
  const navigation = useNavigation();
  const updatePreferences = useUpdatePreferences();
  const { data: reading } = useTripBatteryReading(trip.id);
  if (!reading || reading.weakModuleIndex === null) return null;

  const openBatteryHealth = () =>
    updatePreferences.mutate(
      { selectedCarId: trip.carId },
      { onSuccess: () => navigation.navigate("BatteryHealth") },
    );

  return (
    <Notice
      tone="error"
      icon="battery-alert-variant-outline"
      title="The hybrid battery needs a look"
      message={`${formatModuleName(reading.moduleType, reading.weakModuleIndex)} was weak on this trip.`}
      actionLabel="See battery health"
      onAction={openBatteryHealth}
    />
  );
};
