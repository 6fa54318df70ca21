import { CONDITION_SERIES } from "../../services/health/conditionSeries";
import { formatCount, formatNumber } from "../../utils/numberFormat";
import { formatVoltage } from "./carText";

export const CONDITION_KINDS = {
  tirePressure: {
    icon: "car-tire-alert",
    title: "Tires",
    warning: "Low tire pressure",
    advice:
      "Inflate it to the pressure on the label in the driver’s door. If it drops again, have it checked for a puncture.",
  },
  coolant: {
    icon: "coolant-temperature",
    title: "Engine temperature",
    warning: "The engine ran hot",
    advice:
      "Check the coolant level once the engine is cold, and have the cooling system looked at before a long drive.",
  },
  misfire: {
    icon: "flash-outline",
    title: "Ignition",
    warning: "The engine is misfiring",
    advice:
      "If this repeats, or the engine shakes when it starts, have the plugs, coils and coolant level checked.",
  },
  emissions: {
    icon: "leaf",
    title: "Emissions",
    warning: "The fuel mixture is off",
    advice:
      "If it stays this way for several trips, have the air-flow sensor and the intake checked.",
  },
  brake: { icon: "car-brake-alert", title: "Brakes" },
};

const defineTire = (label) => ({
  label,
  explanation: "The first pressure of each trip, before the tire warms up.",
});

export const SERIES_TEXTS = {
  misfireCount: {
    label: "Misfires",
    explanation: "The highest count seen on each trip. A few are normal.",
  },
  fuelTrim: {
    label: "Fuel correction",
    explanation:
      "How much the engine adjusts its fuel to burn cleanly. Near zero is best.",
  },
  catalystTemperature: {
    label: "Converter heat",
    explanation: "The catalytic converter’s highest temperature on each trip.",
  },
  tireFL: defineTire("Front left"),
  tireFR: defineTire("Front right"),
  tireRL: defineTire("Rear left"),
  tireRR: defineTire("Rear right"),
  tire1: defineTire("Tire 1"),
  tire2: defineTire("Tire 2"),
  tire3: defineTire("Tire 3"),
  tire4: defineTire("Tire 4"),
  padBrakingShare: {
    label: "Braking on pads",
    explanation:
      "The estimated share of braking that was too hard to recharge the battery. Less means longer pad life.",
  },
  brakeSensorRest: {
    label: "Pressure sensor",
    explanation:
      "The brake pressure sensor’s lowest signal on each trip: about 0.5 V with the brakes released.",
  },
  coolantTemperature: {
    label: "Hottest coolant",
    explanation: "The highest coolant temperature on each trip.",
  },
};

const QUANTITIES_BY_UNIT = { kPa: "pressureKpa", "°C": "temperatureC" };
const PLAIN_UNITS = {
  count: {
    label: "Misfires",
    format: (count) => formatCount(count, "misfire"),
  },
  "%": { label: "%", format: (value) => `${formatNumber(value, 1)}%` },
  V: { label: "V", format: formatVoltage },
};

/** Returns the axis `label` of `series`, and functions that `convert` and `format` its values, in the user's units. */
export const getSeriesUnit = (series, formatter) => {
  const { unit } = CONDITION_SERIES[series];
  const quantity = QUANTITIES_BY_UNIT[unit];
  if (quantity) {
    return {
      label: formatter.getUnitLabel(quantity),
      convert: (value) => formatter.convertToDisplay(quantity, value),
      format: (value) => formatter.formatQuantity(quantity, value),
    };
  }
  return { ...PLAIN_UNITS[unit], convert: (value) => value };
};
