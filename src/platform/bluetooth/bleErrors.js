import { AdapterError } from "../../utils/adapterError";

// The numbers are those of react-native-ble-plx, which this directory does not
// import so that it also loads in Node.
const OPERATION_CANCELLED_CODE = 2;
const ADAPTER_CODES_BY_BLE_CODE = {
  // An identifier in the other system's format, from a migrated phone.
  5: "deviceNotFound",
  100: "bluetoothUnsupported",
  101: "bluetoothUnauthorized",
  102: "bluetoothOff",
  204: "deviceNotFound",
  601: "locationServicesOff",
};
// Insufficient authentication and insufficient encryption.
const BONDING_ATT_CODES = [5, 15];
const ANDROID_AUTH_FAIL_CODE = 0x89;

export const isCancellation = (error) =>
  error.errorCode === OPERATION_CANCELLED_CODE;

const isBondingError = (error) =>
  BONDING_ATT_CODES.includes(error.attErrorCode) ||
  error.androidErrorCode === ANDROID_AUTH_FAIL_CODE;

/** Converts the BleError `error` to an AdapterError, with `defaultCode` when no specific code applies. */
export const convertBleError = (error, defaultCode) => {
  if (error instanceof AdapterError) return error;
  const code = isBondingError(error)
    ? "bondingRequired"
    : (ADAPTER_CODES_BY_BLE_CODE[error.errorCode] ?? defaultCode);
  return new AdapterError(code, { cause: error });
};
