/** The members of BleErrorCode in react-native-ble-plx that the fakes produce. */
export const BLE_ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  OperationStartFailed: 4,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  CharacteristicNotifyChangeFailed: 403,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

const DISCOVERY_DURATION_MS = 300;
const SUBSCRIPTION_DELAY_MS = 30;
const MAX_WRITE_BYTE_COUNT = 20;

export const createBleError = (codeName, fields) =>
  Object.assign(new Error(codeName), {
    name: "BleError",
    errorCode: BLE_ERROR_CODES[codeName],
    attErrorCode: null,
    androidErrorCode: null,
    ...fields,
  });

/** Returns the GATT state of one connection, which passes written text to `writeText`. */
export const createFakeGattConnection = ({ clock, services, writeText }) => {
  let isDiscovered = false;
  let isWriting = false;
  let monitor = null;

  const listServices = () => {
    if (!isDiscovered) throw createBleError("ServicesNotDiscovered");
    return services;
  };

  const listCharacteristics = (serviceUuid) =>
    listServices().find(({ uuid }) => uuid === serviceUuid).characteristics;

  const findCharacteristic = (serviceUuid, characteristicUuid) =>
    listCharacteristics(serviceUuid).find(
      ({ uuid }) => uuid === characteristicUuid,
    );

  const endMonitor = (codeName) => {
    const listener = monitor?.listener;
    monitor = null;
    Promise.resolve().then(() => listener?.(createBleError(codeName), null));
  };

  return {
    listServices,
    listCharacteristics,
    endMonitor,
    discover: async () => {
      await new Promise((resolve) =>
        clock.startTimeout(resolve, DISCOVERY_DURATION_MS),
      );
      isDiscovered = true;
    },
    write: async (requiredProperty, serviceUuid, uuid, base64Value) => {
      const text = atob(base64Value);
      const isWritable = findCharacteristic(serviceUuid, uuid)[
        requiredProperty
      ];
      if (isWriting) throw createBleError("OperationStartFailed");
      if (!isWritable || text.length > MAX_WRITE_BYTE_COUNT) {
        throw createBleError("CharacteristicWriteFailed");
      }
      isWriting = true;
      try {
        await writeText(text);
      } catch {
        throw createBleError("CharacteristicWriteFailed");
      } finally {
        isWriting = false;
      }
    },
    startMonitor: (serviceUuid, uuid, listener) => {
      const characteristic = findCharacteristic(serviceUuid, uuid);
      const activeAtMs = clock.getMonotonicMs() + SUBSCRIPTION_DELAY_MS;
      monitor = { listener, activeAtMs };
      if (!characteristic.isNotifiable && !characteristic.isIndicatable) {
        endMonitor("CharacteristicNotifyChangeFailed");
      }
      return { remove: () => endMonitor("OperationCancelled") };
    },
    /** Text sent before the subscription is active is lost. */
    notify: (text) => {
      if (!monitor || clock.getMonotonicMs() < monitor.activeAtMs) return;
      monitor.listener(null, { value: btoa(text) });
    },
  };
};
