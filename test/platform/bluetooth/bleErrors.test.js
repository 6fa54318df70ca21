import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleErrorCode,
} from "react-native-ble-plx";
import { convertBleError } from "../../../src/platform/bluetooth/bleErrors";
import {
  BLE_ERROR_CODES,
  createBleError,
} from "../../fakes/fakeGattConnection";

test("the fake manager's error codes are the library's", () => {
  expect(BleErrorCode).toMatchObject(BLE_ERROR_CODES);
});

test.each([
  ["InvalidIdentifiers", "deviceNotFound"],
  ["BluetoothUnsupported", "bluetoothUnsupported"],
  ["BluetoothUnauthorized", "bluetoothUnauthorized"],
  ["BluetoothPoweredOff", "bluetoothOff"],
  ["DeviceNotFound", "deviceNotFound"],
  ["LocationServicesDisabled", "locationServicesOff"],
  ["UnknownError", "connectionFailed"],
])("converts %s to %s", (codeName, expectedCode) => {
  const error = { errorCode: BleErrorCode[codeName] };

  expect(convertBleError(error, "connectionFailed").code).toBe(expectedCode);
});

test.each([
  { attErrorCode: BleATTErrorCode.InsufficientAuthentication },
  { attErrorCode: BleATTErrorCode.InsufficientEncryption },
  { androidErrorCode: BleAndroidErrorCode.AuthFail },
])("converts %j to bondingRequired", (fields) => {
  const error = createBleError("CharacteristicWriteFailed", fields);

  expect(convertBleError(error, "disconnected").code).toBe("bondingRequired");
});
