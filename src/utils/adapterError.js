/**
 * A failure of the link to the OBD2 adapter. `code` is one of bluetoothOff,
 * bluetoothUnauthorized, bluetoothUnsupported, locationServicesOff,
 * deviceNotFound, bondingRequired, unsupportedDevice, connectionFailed,
 * disconnected, noResponse and otherAppConnected.
 */
export class AdapterError extends Error {
  name = "AdapterError";

  constructor(code, options) {
    super(`Adapter link failed with code "${code}"`, options);
    this.code = code;
  }
}
