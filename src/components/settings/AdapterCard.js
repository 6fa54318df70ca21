import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDriveState } from "../../hooks/useDriveState";
import { usePreference } from "../../hooks/usePreference";
import { useSelectedCar } from "../../hooks/useSelectedCar";
import { useUpdatePreferences } from "../../hooks/useUpdatePreferences";
import { Button } from "../common/Button";
import { ConfirmModal } from "../common/ConfirmModal";
import { ListRow } from "../common/ListRow";
import { Row } from "../common/Row";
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
      <Row>
        <Button
          variant="outline"
          label="Change"
          isDisabled={isRecording}
          style={styles.button}
          onPress={handlePair}
        />
        <Button
          variant="outline"
          tone="error"
          label="Forget"
          isDisabled={isRecording}
          style={styles.button}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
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

const styles = StyleSheet.create({
  button: { flex: 1 },
});
