import { useStore } from "zustand";
import { GENERATED_VEHICLES } from "../simulator/generatedVehicles";
import { PanelChoice } from "./PanelChoice";

const CAR_STATE_OPTIONS = [
  { value: "off", label: "Ignition off" },
  { value: "parked", label: "Parked" },
  { value: "driving", label: "Driving" },
];
const TIME_SCALE_OPTIONS = [1, 5, 20, 60].map((value) => ({
  value,
  label: `${value}x`,
}));
const ADAPTER_OPTIONS = [
  { value: true, label: "Plugged in" },
  { value: false, label: "Unplugged" },
];
const BLUETOOTH_OPTIONS = [
  { value: true, label: "On" },
  { value: false, label: "Off" },
];
const VEHICLE_OPTIONS = Object.entries(GENERATED_VEHICLES).map(
  ([value, { label }]) => ({
    value,
    label,
  }),
);

export const SimulationControls = ({ simulation }) => {
  const state = useStore(simulation.store);
  return (
    <>
      <PanelChoice
        label="Car state"
        options={CAR_STATE_OPTIONS}
        value={state.carState}
        onChange={simulation.setCarState}
      />
      <PanelChoice
        label="Time speed"
        options={TIME_SCALE_OPTIONS}
        value={state.timeScale}
        onChange={simulation.setTimeScale}
      />
      <PanelChoice
        label="Adapter"
        options={ADAPTER_OPTIONS}
        value={state.isPlugged}
        onChange={simulation.setPlugged}
      />
      <PanelChoice
        label="Vehicle"
        options={VEHICLE_OPTIONS}
        value={state.vehicleKey}
        onChange={simulation.setVehicleKey}
      />
      <PanelChoice
        label="Phone’s Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={state.isBluetoothEnabled}
        onChange={simulation.setBluetoothEnabled}
      />
    </>
  );
};
