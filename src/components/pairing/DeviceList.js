import { useDeviceScan } from "../../hooks/useDeviceScan";
import { AppText } from "../common/AppText";
import { LoadingState } from "../common/LoadingState";
import { Notice } from "../common/Notice";
import { LocationPermissionPrompt } from "../onboarding/LocationPermissionPrompt";
import { ConnectionProblemState } from "./ConnectionProblemState";
import { DeviceRow } from "./DeviceRow";

export const DeviceList = ({ onSelect }) => {
  const { devices, error, restartScan } = useDeviceScan();

  if (error)
    return <ConnectionProblemState code={error.code} onRetry={restartScan} />;

  return (
    <>
      <AppText color="secondaryText">
        Plug the adapter into the port under the dashboard, turn the car on and
        stay parked. Then choose it here.
      </AppText>
      <LocationPermissionPrompt />
      {devices.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          onPress={() => onSelect(device)}
        />
      ))}
      <LoadingState message="Searching nearby" />
      <Notice
        title="Not in the list?"
        message="Close other OBD apps and plug the adapter in again. Don’t pair it in your phone’s Bluetooth settings. On Vgate and vLinker, choose the name with “IOS”, even on Android."
      />
    </>
  );
};
