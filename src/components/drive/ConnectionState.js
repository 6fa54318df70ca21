import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../contexts/ServicesContext";
import { useDriveState } from "../../hooks/useDriveState";
import { usePreference } from "../../hooks/usePreference";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ConnectionProblemState } from "../pairing/ConnectionProblemState";

/** What the Drive tab shows while there is neither a link to the car nor a trip. */
export const ConnectionState = () => {
  const navigation = useNavigation();
  const { drive } = useServices();
  const adapter = usePreference("adapter");
  const connectionStatus = useDriveState((state) => state.connectionStatus);
  const connectionProblem = useDriveState((state) => state.connectionProblem);
  const problemCode =
    connectionStatus === "ignitionOff" ? connectionStatus : connectionProblem;
  // An unknown car answers through the saved adapter, so it needs no scan.
  const handlePair = () =>
    navigation.navigate("Pairing", {
      device: problemCode === "unknownCar" ? adapter : null,
    });

  if (adapter === null) {
    return (
      <EmptyState
        icon="car-connected"
        title="Connect your car"
        message="Plug a Bluetooth OBD2 adapter into your hybrid to get live coaching and a score for every trip."
        actionLabel="Connect adapter"
        onAction={handlePair}
      >
        <Button
          variant="outline"
          label="Try demo"
          onPress={() => navigation.navigate("Demo")}
        />
        <Button
          variant="plain"
          label="Which adapter do I need?"
          onPress={() => navigation.navigate("AdapterGuide")}
        />
      </EmptyState>
    );
  }

  if (problemCode)
    return (
      <ConnectionProblemState
        code={problemCode}
        onRetry={drive.connect}
        onPair={handlePair}
      />
    );

  const isConnecting = connectionStatus === "connecting";
  return (
    <EmptyState
      icon="bluetooth-connect"
      title={
        isConnecting
          ? `Looking for ${adapter.name ?? "your adapter"}`
          : "Ready when you are"
      }
      message="Put your phone in its mount and turn the car on. Once connected, your trip starts by itself."
    >
      <Button
        label={isConnecting ? "Connecting" : "Connect"}
        isLoading={isConnecting}
        onPress={drive.connect}
      />
    </EmptyState>
  );
};
