import { AdapterError } from "../../utils/adapterError";
import { createBleConnection } from "./bleConnection";
import { createBleScanner } from "./bleScanner";
import { getStateError, waitForStableState } from "./bluetoothState";

/**
 * Returns the AdapterLink, which moves text to and from one adapter and knows
 * nothing of ELM327. Every error is an AdapterError.
 *
 * - `startScan({ onDevice, onError })` reports `{ id, name, rssi }` repeatedly
 *   for each device in range, with null for an unknown name or rssi. It returns
 *   `stopScan()`. An error ends the scan.
 * - `connect(deviceId, { onText, onDisconnect })` ends any scan or earlier
 *   connection and resolves when text can be written. `onText(chunk)` receives
 *   replies split at any point. `onDisconnect(error)` is called once if the
 *   established link is lost.
 * - `write(text)` sends `text`, which includes its carriage return. A failed
 *   write is a link loss.
 * - `disconnect()` also cancels a pending `connect`. It never rejects and does
 *   not call `onDisconnect`.
 *
 * `createManager()` returns the BleManager of react-native-ble-plx. It is first
 * called when Bluetooth is needed, because on iOS it shows the permission prompt.
 */
export const createBleAdapterLink = ({ createManager, clock, permissions }) => {
  let manager = null;
  let connection = null;
  let allReleasedPromise = Promise.resolve();

  // Android reports PoweredOn without the permission, then fails with no specific code.
  const assertPermission = async () => {
    let status = await permissions.getStatus("bluetooth");
    if (status === "undetermined") {
      status = await permissions.request("bluetooth");
    }
    if (status !== "granted") throw new AdapterError("bluetoothUnauthorized");
  };

  const getReadyManager = async () => {
    await assertPermission();
    manager ??= createManager();
    const error = getStateError(await waitForStableState(manager));
    if (error) throw error;
    return manager;
  };

  const { startScan, stopScan } = createBleScanner({ getReadyManager, clock });

  const disconnect = () => {
    const releasePromise = connection?.close();
    connection = null;
    allReleasedPromise = allReleasedPromise.then(() => releasePromise);
    return allReleasedPromise;
  };

  const connect = (deviceId, { onText, onDisconnect }) => {
    stopScan();
    const disconnectPromise = disconnect();
    connection = createBleConnection({ clock, deviceId, onText, onDisconnect });
    return connection.open(() => disconnectPromise.then(getReadyManager));
  };

  const write = async (text) => {
    if (!connection) throw new AdapterError("disconnected");
    await connection.write(text);
  };

  return { startScan, connect, write, disconnect };
};
