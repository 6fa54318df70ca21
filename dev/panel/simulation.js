import { createStore } from "zustand/vanilla";
import { createAdapterSimulator } from "../simulator/adapterSimulator";
import { GENERATED_VEHICLES } from "../simulator/generatedVehicles";
import { createScaledClock } from "../standIns/scaledClock";
import { createParkingDrive, LOOPED_DRIVE } from "./panelDrives";

/** Returns the dev entry point's clock and car, with the dev panel's controls and their `store`. */
export const createSimulation = () => {
  const store = createStore(() => ({
    vehicleKey: "gen3",
    carState: "parked",
    isPlugged: true,
    isBluetoothEnabled: true,
    timeScale: 1,
  }));
  const clock = createScaledClock(() => store.getState().timeScale);
  const simulator = createAdapterSimulator({
    clock,
    vehicle: GENERATED_VEHICLES[store.getState().vehicleKey],
  });

  const parkCar = async () => {
    const { speedKmh } = simulator.getVehicleState();
    await simulator.playDrive(createParkingDrive(speedKmh));
    if (store.getState().carState !== "driving") simulator.stopDrive();
  };

  return {
    store,
    clock,
    simulator,
    /** Moves the adapter to another car, which interrupts its power. */
    setVehicleKey: (vehicleKey) => {
      simulator.setPlugged(false);
      simulator.setVehicle(GENERATED_VEHICLES[vehicleKey]);
      simulator.setPlugged(true);
      store.setState({ vehicleKey, isPlugged: true });
    },
    /** `carState` is "off", "parked" or "driving". */
    setCarState: (carState) => {
      simulator.setIgnition(carState !== "off");
      const wasDriving = store.getState().carState === "driving";
      if (carState === "driving" && !wasDriving)
        simulator.playDrive(LOOPED_DRIVE);
      if (carState !== "driving" && wasDriving) parkCar();
      store.setState({ carState });
    },
    setPlugged: (isPlugged) => {
      simulator.setPlugged(isPlugged);
      store.setState({ isPlugged });
    },
    setBluetoothEnabled: (isBluetoothEnabled) => {
      simulator.setBluetoothEnabled(isBluetoothEnabled);
      store.setState({ isBluetoothEnabled });
    },
    setTimeScale: (timeScale) => store.setState({ timeScale }),
  };
};
