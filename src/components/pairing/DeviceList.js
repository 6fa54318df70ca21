import { useDeviceScan } from "../../hooks/useDeviceScan";
import { usePermission } from "../../hooks/usePermission";
import { AppText } from "../common/AppText";
import { LoadingState } from "../common/LoadingState";
import { Notice } from "../common/Notice";
import { PermissionRow } from "../onboarding/PermissionRow";
import { ConnectionProblemState } from "./ConnectionProblemState";
import { DeviceRow } from "./DeviceRow";

export const DeviceList = ({ onSelect }) => {
  const { devices, error, restartScan } = useDeviceScan();
  const locationPermission = usePermission("location");
  if (error)
    return (
      <ConnectionProblemState
        code={error.code}
        onRetry={restartScan}
        onPair={restartScan}
      />
    );

  return (
    <>
      <AppText color="secondaryText">
        Plug the adapter into the port under the dashboard, turn the car on and
        stay parked. Then choose it here.
      </AppText>
      {["denied", "undetermined"].includes(locationPermission.status) ? (
        <PermissionRow name="location" />
      ) : null}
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
