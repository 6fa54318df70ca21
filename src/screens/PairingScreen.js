import { useEffect, useState } from "react";
import { AppText } from "../components/common/AppText";
import { EmptyState } from "../components/common/EmptyState";
import { LoadingState } from "../components/common/LoadingState";
import { StackScreen } from "../components/common/StackScreen";
import { PermissionRow } from "../components/onboarding/PermissionRow";
import { PairingFlow } from "../components/pairing/PairingFlow";
import { useToast } from "../contexts/ToastContext";
import { useDriveState } from "../hooks/useDriveState";
import { usePermission } from "../hooks/usePermission";

export const PairingScreen = ({ navigation }) => {
  const showToast = useToast();
  const bluetoothPermission = usePermission("bluetooth");
  const isRecording = useDriveState((state) => state.isRecording);
  const [isPaired, setIsPaired] = useState(false);

  // Navigating in an effect lets the car form's modal unmount before this screen does.
  useEffect(() => {
    if (!isPaired) return;
    showToast("Your car is paired");
    navigation.popTo("Tabs", { screen: "Drive" });
  }, [isPaired, navigation, showToast]);

  const renderContent = () => {
    if (isPaired || bluetoothPermission.status === null)
      return <LoadingState />;
    if (isRecording) {
      return (
        <EmptyState
          icon="record-circle-outline"
          title="A trip is recording"
          message="End it when you have stopped, then pair another car or adapter."
          actionLabel="Go to Drive"
          onAction={() => navigation.popTo("Tabs", { screen: "Drive" })}
        />
      );
    }
    if (bluetoothPermission.status !== "granted") {
      return (
        <>
          <AppText color="secondaryText">
            Allow Bluetooth to search for your adapter.
          </AppText>
          <PermissionRow name="bluetooth" />
        </>
      );
    }
    return <PairingFlow onPaired={() => setIsPaired(true)} />;
  };

  return <StackScreen title="Pair your adapter">{renderContent()}</StackScreen>;
};
