import { AdapterError } from "../../src/utils/adapterError";

/** Returns `adapterLink` with the Bluetooth permission check of the real link. */
export const addPermissionCheck = (adapterLink, permissions) => {
  const isDenied = () => permissions.store.getState().bluetooth === "denied";
  const rejectUnauthorized = () =>
    Promise.reject(new AdapterError("bluetoothUnauthorized"));

  return {
    ...adapterLink,
    startScan: (listeners) => {
      if (!isDenied()) return adapterLink.startScan(listeners);
      rejectUnauthorized().catch(listeners.onError);
      return () => {};
    },
    connect: (deviceId, listeners) =>
      isDenied()
        ? rejectUnauthorized()
        : adapterLink.connect(deviceId, listeners),
  };
};
