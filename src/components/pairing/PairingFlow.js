import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { LoadingState } from "../common/LoadingState";
import { ConnectionProblemState } from "./ConnectionProblemState";
import { DeviceList } from "./DeviceList";
import { NewCarStep } from "./NewCarStep";
import { UnsupportedVehicleState } from "./UnsupportedVehicleState";

/**
 * Scans, identifies the car behind the chosen device, and calls `onPaired(car)`
 * once it is saved. `initialDevice` skips the scan.
 */
export const PairingFlow = ({ initialDevice, onPaired }) => {
  const { pairing, refreshDerivedData } = useServices();
  const {
    mutate: identifyVehicle,
    reset: returnToScan,
    variables: device,
    data: identification,
    status,
    error,
  } = useMutation({
    mutationFn: (selectedDevice) => pairing.identifyVehicle(selectedDevice),
    onSuccess: ({ outcome, car }) => {
      if (outcome !== "knownCar") return;
      refreshDerivedData();
      onPaired(car);
    },
  });

  useEffect(() => {
    if (initialDevice) identifyVehicle(initialDevice);
    return () => {
      pairing.cancel();
    };
  }, [identifyVehicle, initialDevice, pairing]);

  if (status === "idle") return <DeviceList onSelect={identifyVehicle} />;
  if (status === "pending" || identification?.outcome === "knownCar") {
    return (
      <LoadingState
        message={`Reading your car through ${device.name ?? "the adapter"}. This can take up to a minute.`}
      />
    );
  }
  if (status === "error" || identification.outcome === "ignitionOff") {
    return (
      <ConnectionProblemState
        code={error ? error.code : "ignitionOff"}
        onRetry={() => identifyVehicle(device)}
        onPair={returnToScan}
      />
    );
  }
  if (identification.outcome === "unsupported") {
    return (
      <UnsupportedVehicleState
        reason={identification.reason}
        onRetry={returnToScan}
      />
    );
  }
  return (
    <NewCarStep
      identification={identification}
      onPaired={onPaired}
      onCancel={returnToScan}
    />
  );
};
