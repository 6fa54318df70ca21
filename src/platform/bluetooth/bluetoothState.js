import { AdapterError } from "../../utils/adapterError";

// iOS reports Unknown at first and for as long as its permission prompt is open.
const TRANSIENT_STATES = ["Unknown", "Resetting"];
const ERROR_CODES_BY_STATE = {
  PoweredOff: "bluetoothOff",
  Unauthorized: "bluetoothUnauthorized",
  Unsupported: "bluetoothUnsupported",
};

/** Resolves to the first state of the BleManager `manager` that is not transient. */
export const waitForStableState = (manager) =>
  new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (TRANSIENT_STATES.includes(state)) return;
      subscription.remove();
      resolve(state);
    }, true);
  });

/** Returns the AdapterError for a `state` in which Bluetooth is unusable, else null. */
export const getStateError = (state) =>
  state in ERROR_CODES_BY_STATE
    ? new AdapterError(ERROR_CODES_BY_STATE[state])
    : null;
