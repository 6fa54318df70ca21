import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useUpdatePreferences } from "../hooks/useUpdatePreferences";

/** Opens the review or the maintenance of the car that a tapped notification is about. */
export const useReminderNavigation = () => {
  const navigation = useNavigation();
  const { reminderScheduler } = useServices().platform;
  const updatePreferences = useUpdatePreferences();

  const handleReminderOpen = useEffectEvent(({ screen, carId }) => {
    if (carId) updatePreferences.mutate({ selectedCarId: carId });
    navigation.popTo("Tabs", {
      screen: screen === "Review" ? "Review" : "Car",
    });
    if (screen === "Maintenance") navigation.navigate("Maintenance");
  });

  useEffect(
    () =>
      reminderScheduler.subscribeToOpen((target) => handleReminderOpen(target)),
    [reminderScheduler],
  );
};
