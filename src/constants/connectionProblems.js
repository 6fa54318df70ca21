/**
 * What to tell the driver for each AdapterError code and live-store
 * `connectionProblem`. `remedy` is "retry", "systemSettings" or "pairing".
 */
export const CONNECTION_PROBLEMS = {
  bluetoothOff: {
    icon: "bluetooth-off",
    title: "Bluetooth is off",
    message: "Turn Bluetooth on. It also works in airplane mode.",
    remedy: "retry",
  },
  bluetoothUnauthorized: {
    icon: "bluetooth-off",
    title: "Bluetooth access is off",
    message:
      "Feathermile reads your car through the adapter, so it needs Bluetooth. Allow it in system settings.",
    remedy: "systemSettings",
  },
  bluetoothUnsupported: {
    icon: "bluetooth-off",
    title: "No Bluetooth LE on this phone",
    message: "The adapter needs a phone with Bluetooth 4.0 or later.",
    remedy: "retry",
  },
  locationServicesOff: {
    icon: "map-marker-off",
    title: "Location is off",
    message:
      "This phone only finds Bluetooth devices while Location is on. Turn it on and try again.",
    remedy: "retry",
  },
  deviceNotFound: {
    icon: "power-plug-off",
    title: "Adapter not found",
    message:
      "Your phone doesn’t recognize this adapter. Plug it in, turn the car on and pair it again.",
    remedy: "pairing",
  },
  bondingRequired: {
    icon: "lock-outline",
    title: "The adapter needs to pair",
    message:
      "Unplug it for 30 seconds, plug it back in and try again within 5 minutes. Accept the pairing request. If it asks for a PIN, enter 123456.",
    remedy: "retry",
  },
  unsupportedDevice: {
    icon: "help-circle-outline",
    title: "That isn’t an OBD2 adapter",
    message:
      "Choose another device. On Vgate and vLinker adapters, pick the name with “IOS”, even on Android.",
    remedy: "pairing",
  },
  connectionFailed: {
    icon: "power-plug-off",
    title: "Can’t reach the adapter",
    message:
      "Sit in the car, check that the adapter is plugged in, and close other OBD apps.",
    remedy: "retry",
  },
  disconnected: {
    icon: "power-plug-off",
    title: "The adapter disconnected",
    message:
      "Check that it’s pushed all the way into the port, then try again.",
    remedy: "retry",
  },
  noResponse: {
    icon: "power-plug-off",
    title: "The adapter isn’t answering",
    message:
      "Unplug it for 30 seconds, plug it back in and try again within 5 minutes.",
    remedy: "retry",
  },
  otherAppConnected: {
    icon: "cellphone-link",
    title: "Another app is using the adapter",
    message: "Close your other OBD apps, then try again.",
    remedy: "retry",
  },
  busError: {
    icon: "alert-outline",
    title: "Stopped reading your car",
    message:
      "The adapter keeps reporting errors on the car’s network. If a warning light is on, stop safely and unplug the adapter.",
    remedy: "retry",
  },
  ignitionOff: {
    icon: "power",
    title: "Turn the car on",
    message:
      "The adapter answers, but the car doesn’t. Press the brake and the power button until READY shows.",
    remedy: "retry",
  },
  unknownCar: {
    icon: "car-search",
    title: "This looks like another car",
    message:
      "Pair the adapter in this car while parked, so its trips are kept separate.",
    remedy: "pairing",
  },
  unsupportedVehicle: {
    icon: "car-off",
    title: "Unsupported vehicle",
    message:
      "Feathermile works with Toyota and Lexus full hybrids only. Nothing is recorded in this car.",
    remedy: "retry",
  },
};
