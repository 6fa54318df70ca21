/** Each fault as `(environment, isActive)`, called with true at its start and false at its end. */
export const FAULTS = {
  unplugged: ({ simulator }, isActive) => simulator.setPlugged(!isActive),
  outOfRange: ({ simulator }, isActive) => simulator.setInRange(!isActive),
  linkDrop: ({ simulator }) => simulator.dropConnection(),
  adapterReset: ({ simulator }, isActive) =>
    simulator.resetAdapter({ isSilent: isActive }),
  delayedReplies: (environment, isActive) =>
    environment.setRepliesDelayed(isActive),
  bluetoothOff: (environment, isActive) =>
    environment.setBluetoothOff(isActive),
  ignitionOff: ({ simulator }, isActive) => simulator.setIgnition(!isActive),
  otherCar: (environment, isActive) =>
    environment.moveAdapter(isActive ? 1 : 0),
  clockJump: (environment, isActive) => isActive && environment.jumpClock(),
  stoppedTimers: (environment, isActive) =>
    environment.setInBackground(isActive),
  revokedLocation: (environment, isActive) =>
    environment.setLocationRevoked(isActive),
  failingDisk: (environment, isActive) => environment.setDiskFailing(isActive),
  killedProcess: (environment, isActive) =>
    isActive ? environment.killApp() : environment.launchApp(),
};
