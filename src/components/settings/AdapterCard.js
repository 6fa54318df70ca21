import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDriveState } from "../../hooks/useDriveState";
import { usePreference } from "../../hooks/usePreference";
import { useSelectedCar } from "../../hooks/useSelectedCar";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { ButtonPair } from "../common/ButtonPair";
import { ConfirmModal } from "../common/ConfirmModal";
import { ListRow } from "../common/ListRow";
import { AdapterLimitsNotice } from "../pairing/AdapterLimitsNotice";

export const AdapterCard = () => {
  const navigation = useNavigation();
  const adapter = usePreference("adapter");
  const { data: car } = useSelectedCar();
  const isRecording = useDriveState((state) => state.isRecording);
  const updatePreferences = useUpdatePreferences();
  const [isConfirming, setIsConfirming] = useState(false);
  const handlePair = () => navigation.navigate("Pairing");

  if (adapter === null) {
    return (
      <ListRow
        icon="bluetooth"
        title="Connect adapter"
        subtitle="No adapter is paired"
        onPress={handlePair}
      />
    );
  }

  return (
    <ListRow
      icon="bluetooth"
      title={adapter.name ?? "OBD2 adapter"}
      subtitle={
        isRecording
          ? "End your trip to change the adapter"
          : "Connects when you open the app"
      }
    >
      <AdapterLimitsNotice capabilities={car?.capabilities} />
      <ButtonPair
        isDisabled={isRecording}
        left={{ label: "Change", onPress: handlePair }}
        right={{
          label: "Forget",
          tone: "error",
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming ? (
        <ConfirmModal
          title="Forget this adapter?"
          message="Your cars and trips stay. No new trips are recorded until you pair an adapter again."
          confirmLabel="Forget adapter"
          onConfirm={() => updatePreferences.mutateAsync({ adapter: null })}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </ListRow>
  );
};
