import { AdapterError } from "../../../src/utils/adapterError";

const ADVERTISING_INTERVAL_MS = 250;
const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Returns `{ adapterLink, setBluetoothEnabled }`: the AdapterLink of a phone
 * whose only nearby peripheral is `device`, and that phone's Bluetooth switch.
 */
export const createSimulatedAdapterLink = ({ clock, device }) => {
  let isBluetoothEnabled = true;
  let connection = null;
  let abortConnect = null;

  /** Calls `callback` at each advertising interval until the returned function is called. */
  const startAdvertisingTimer = (callback) => {
    const handleTimeout = () => {
      cancel = clock.startTimeout(handleTimeout, ADVERTISING_INTERVAL_MS);
      callback();
    };
    let cancel = clock.startTimeout(handleTimeout, ADVERTISING_INTERVAL_MS);
    return () => cancel();
  };

  const startScan = ({ onDevice, onError }) => {
    let isReported = false;
    const stopScan = startAdvertisingTimer(() => {
      if (!isBluetoothEnabled) {
        stopScan();
        onError(new AdapterError("bluetoothOff"));
      } else if (device.isReachable() && !isReported) {
        isReported = true;
        onDevice({ id: device.id, name: device.name, rssi: device.rssi });
      }
    });
    return stopScan;
  };

  const disconnect = async () => {
    abortConnect?.();
    if (connection) device.detach();
    connection = null;
  };

  const reportLinkLoss = (code) => {
    const lostConnection = connection;
    if (!lostConnection) return;
    disconnect();
    lostConnection.onDisconnect(new AdapterError(code));
  };

  const attachDevice = ({ onText, onDisconnect }) => {
    connection = { onDisconnect };
    device.attach({
      onChunk: onText,
      onLinkLost: () => reportLinkLoss("disconnected"),
    });
  };

  const connect = (deviceId, listeners) =>
    new Promise((resolve, reject) => {
      disconnect();
      const deadlineMs = clock.getMonotonicMs() + CONNECT_TIMEOUT_MS;
      const settleAttempt = (errorCode) => {
        stopTimer();
        abortConnect = null;
        if (errorCode) reject(new AdapterError(errorCode));
        else resolve();
      };
      const stopTimer = startAdvertisingTimer(() => {
        if (!isBluetoothEnabled) {
          settleAttempt("bluetoothOff");
        } else if (deviceId === device.id && device.isReachable()) {
          attachDevice(listeners);
          settleAttempt();
        } else if (clock.getMonotonicMs() >= deadlineMs) {
          settleAttempt(
            deviceId === device.id ? "connectionFailed" : "deviceNotFound",
          );
        }
      });
      abortConnect = () => settleAttempt("disconnected");
    });

  const write = async (text) => {
    if (!connection) throw new AdapterError("disconnected");
    device.write(text);
  };

  const setBluetoothEnabled = (value) => {
    isBluetoothEnabled = value;
    if (!isBluetoothEnabled) reportLinkLoss("bluetoothOff");
  };

  return {
    adapterLink: { startScan, connect, write, disconnect },
    setBluetoothEnabled,
  };
};
