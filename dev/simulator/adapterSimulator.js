import { createAdapterDevice } from "./adapter/adapterDevice";
import { createSimulatedAdapterLink } from "./adapter/simulatedAdapterLink";
import { createDrivePlayer } from "./drivePlayer";
import { GENERATED_VEHICLES } from "./generatedVehicles";
import { getParkedState } from "./vehicleState";

/**
 * Returns a BLE ELM327 adapter plugged into `vehicle`, which is parked, warm and
 * switched on until `playDrive`. The app reaches it through `adapterLink`, or
 * through a fake BleManager around `device`. Every command takes
 * 1 / `commandsPerSecond` s on `clock`, plus 2 ms for each reply frame after the
 * first. `seed` fixes the order of ECU replies and all reply faults.
 *
 * See adapter/adapterLimits.js for `adapterLimits`, and adapter/adapterDevice.js
 * for `device` and the adapter's fault controls.
 */
export const createAdapterSimulator = ({
  clock,
  vehicle: initialVehicle = GENERATED_VEHICLES.gen3,
  commandsPerSecond = 8,
  adapterLimits,
  seed = 1,
}) => {
  let vehicle = initialVehicle;
  let stateOverrides = {};
  let isIgnitionOn = true;
  let hasBusError = false;

  const getVehicleState = () => {
    const state = {
      ...getParkedState(clock.getMonotonicMs()),
      ...vehicle.state,
      ...player.getSignals(),
      ...stateOverrides,
      vin: vehicle.vin,
    };
    state.odometerKm += player.getDistanceKm();
    return state;
  };

  const bus = {
    hasError: () => hasBusError,
    sendRequest: (message) =>
      isIgnitionOn ? vehicle.answerRequest(message, getVehicleState()) : [],
  };
  const { device, controls } = createAdapterDevice({
    clock,
    bus,
    commandsPerSecond,
    adapterLimits,
    seed,
  });
  const player = createDrivePlayer({
    clock,
    onOutageChange: (isOutage) => controls.setInRange(!isOutage),
  });

  return {
    ...createSimulatedAdapterLink({ clock, device }),
    ...controls,
    device,
    deviceId: device.id,
    getVehicleState,
    loadDrive: player.loadDrive,
    playDrive: player.playDrive,
    stopDrive: () => player.loadDrive(null),
    /** Pins fields of the vehicle state, also during a drive, until the next call. */
    overrideVehicleState: (overrides) => {
      stateOverrides = overrides;
    },
    /** Swaps the car. To move the adapter as a driver would, unplug it first. */
    setVehicle: (nextVehicle) => {
      vehicle = nextVehicle;
    },
    setIgnition: (value) => {
      isIgnitionOn = value;
    },
    /** While true, every request is answered with CAN ERROR. */
    setBusError: (value) => {
      hasBusError = value;
    },
  };
};
