import { createBleError, createFakeGattConnection } from "./fakeGattConnection";
import { GENERIC_ATTRIBUTE_SERVICE, OBDLINK_CX_SERVICE } from "./gattServices";

const STARTUP_DURATION_MS = 50;
const MAX_SCAN_START_COUNT = 5;
const SCAN_START_WINDOW_MS = 30_000;
const ERROR_NAMES_BY_STATE = {
  Unknown: "BluetoothInUnknownState",
  Resetting: "BluetoothResetting",
  PoweredOff: "BluetoothPoweredOff",
  Unauthorized: "BluetoothUnauthorized",
  Unsupported: "BluetoothUnsupported",
};

const addListener = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/**
 * Returns the part of react-native-ble-plx's BleManager that the app uses, with
 * one peripheral that offers the GATT `services` and exchanges text with
 * `peripheralLink`, the AdapterLink of a simulator. `setState` changes the state
 * of the phone's Bluetooth.
 */
export const createFakeBleManager = ({
  clock,
  peripheralLink,
  services = [GENERIC_ATTRIBUTE_SERVICE, OBDLINK_CX_SERVICE],
}) => {
  const stateListeners = new Set();
  const disconnectListeners = new Set();
  const scanStartTimesMs = [];
  let state = "Unknown";
  let connection = null;
  let stopPeripheralScan = null;

  const assertPoweredOn = () => {
    if (state !== "PoweredOn")
      throw createBleError(ERROR_NAMES_BY_STATE[state]);
  };

  const getGatt = () => {
    if (!connection?.isConnected) throw createBleError("DeviceNotConnected");
    return connection.gatt;
  };

  // As on Android, a failed attempt also sends the disconnection event.
  const endConnection = (codeName) => {
    if (!connection) return;
    const { id, gatt, reject, cancelTimeout } = connection;
    connection = null;
    cancelTimeout();
    peripheralLink.disconnect();
    reject(createBleError(codeName));
    gatt.endMonitor("DeviceDisconnected");
    clock.startTimeout(
      () => disconnectListeners.forEach((listener) => listener(null, { id })),
      0,
    );
  };

  const connectToDevice = (id, { timeout }) =>
    new Promise((resolve, reject) => {
      assertPoweredOn();
      if (connection) throw createBleError("DeviceAlreadyConnected");
      const writeText = (text) => peripheralLink.write(text);
      const gatt = createFakeGattConnection({ clock, services, writeText });
      const cancelTimeout = clock.startTimeout(
        () => endConnection("OperationTimedOut"),
        timeout ?? Infinity,
      );
      const attempt = { id, gatt, reject, cancelTimeout, isConnected: false };
      connection = attempt;
      const handleConnected = () => {
        cancelTimeout();
        attempt.isConnected = true;
        resolve({ id });
      };
      const onDisconnect = () => endConnection("DeviceDisconnected");
      // An unreachable peripheral produces no event: the timeout ends the attempt.
      peripheralLink
        .connect(id, { onText: gatt.notify, onDisconnect })
        .then(handleConnected, () => {});
    });

  const startDeviceScan = async (serviceUuids, options, listener) => {
    assertPoweredOn();
    const nowMs = clock.getMonotonicMs();
    const oldestStartMs = scanStartTimesMs.at(-MAX_SCAN_START_COUNT);
    if (nowMs - oldestStartMs < SCAN_START_WINDOW_MS) {
      return listener(createBleError("ScanStartFailed"), null);
    }
    scanStartTimesMs.push(nowMs);
    // The peripheral does not advertise its services.
    if (serviceUuids) return;
    stopPeripheralScan = peripheralLink.startScan({
      onDevice: ({ id, name, rssi }) =>
        listener(null, { id, name: null, localName: name, rssi }),
      onError: () => listener(createBleError("ScanStartFailed"), null),
    });
  };

  const setState = (newState) => {
    state = newState;
    [...stateListeners].forEach((listener) => listener(state));
    if (state !== "PoweredOn") endConnection(ERROR_NAMES_BY_STATE[state]);
  };

  clock.startTimeout(() => {
    if (state === "Unknown") setState("PoweredOn");
  }, STARTUP_DURATION_MS);

  return {
    setState,
    onStateChange: (listener, emitCurrentState = false) => {
      Promise.resolve().then(() => {
        if (emitCurrentState && stateListeners.has(listener)) listener(state);
      });
      return addListener(stateListeners, listener);
    },
    startDeviceScan,
    stopDeviceScan: async () => stopPeripheralScan?.(),
    connectedDevices: async () => [],
    connectToDevice,
    cancelDeviceConnection: async () => {
      if (!connection) throw createBleError("DeviceNotConnected");
      endConnection("OperationCancelled");
    },
    onDeviceDisconnected: (id, listener) =>
      addListener(disconnectListeners, listener),
    requestConnectionPriorityForDevice: async (id) => getGatt() && { id },
    discoverAllServicesAndCharacteristicsForDevice: async () =>
      getGatt().discover(),
    servicesForDevice: async () =>
      getGatt()
        .listServices()
        .map(({ uuid }) => ({ uuid })),
    characteristicsForDevice: async (id, serviceUuid) =>
      getGatt().listCharacteristics(serviceUuid),
    monitorCharacteristicForDevice: (id, ...parameters) =>
      getGatt().startMonitor(...parameters),
    writeCharacteristicWithResponseForDevice: async (id, ...parameters) =>
      getGatt().write("isWritableWithResponse", ...parameters),
    writeCharacteristicWithoutResponseForDevice: async (id, ...parameters) =>
      getGatt().write("isWritableWithoutResponse", ...parameters),
  };
};
