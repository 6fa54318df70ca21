import { useEffect, useState } from "react";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { LoadingState } from "../components/common/LoadingState";
import { StackScreen } from "../components/common/StackScreen";
import { PermissionRow } from "../components/onboarding/PermissionRow";
import { AdapterLimitsNotice } from "../components/pairing/AdapterLimitsNotice";
import { PairingFlow } from "../components/pairing/PairingFlow";
import { useToast } from "../contexts/ToastContext";
import { useDriveState } from "../hooks/useDriveState";
import { usePermission } from "../hooks/usePermission";

export const PairingScreen = ({ navigation, route }) => {
  const showToast = useToast();
  const bluetoothPermission = usePermission("bluetooth");
  const isRecording = useDriveState((state) => state.isRecording);
  const [pairedCar, setPairedCar] = useState(null);
  const isFinished = pairedCar?.capabilities.adapterLimits.length === 0;
  const openDrive = () => navigation.popTo("Tabs", { screen: "Drive" });

  // Navigating in an effect lets the car form's modal unmount before this screen does.
  useEffect(() => {
    if (!isFinished) return;
    showToast("Your car is paired");
    navigation.popTo("Tabs", { screen: "Drive" });
  }, [isFinished, navigation, showToast]);

  const renderContent = () => {
    if (isFinished || bluetoothPermission.status === null)
      return <LoadingState />;
    if (pairedCar) {
      return (
        <EmptyState icon="check-bold" tone="success" title="Your car is paired">
          <AdapterLimitsNotice capabilities={pairedCar.capabilities} />
          <Button label="Go to Drive" onPress={openDrive} />
        </EmptyState>
      );
    }
    if (isRecording) {
      return (
        <EmptyState
          icon="record-circle-outline"
          title="A trip is recording"
          message="End it when you have stopped, then pair another car or adapter."
          actionLabel="Go to Drive"
          onAction={openDrive}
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
    return (
      <PairingFlow
        initialDevice={route.params?.device}
        onPaired={setPairedCar}
      />
    );
  };

  return <StackScreen title="Pair your adapter">{renderContent()}</StackScreen>;
};
