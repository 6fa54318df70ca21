import { BRAKE_PADS_KEY } from "./padWear";

// Earlier engines were filled with conventional oil, which is changed twice as often.
const FIRST_SYNTHETIC_OIL_YEAR = 2010;
const FIRST_BATTERY_FILTER_YEAR = 2016;

const definePart = (templateKey, name, intervalMi, intervalMonths) => ({
  templateKey,
  name,
  intervalMi,
  intervalMonths,
});

/** Returns the usual US service schedule for `car`. The coolant intervals are those after the first change. */
export const listDefaultParts = ({ year }) => [
  year >= FIRST_SYNTHETIC_OIL_YEAR
    ? definePart("oil", "Oil change", 10_000, 12)
    : definePart("oil", "Oil change", 5_000, 6),
  definePart("tireRotation", "Tire rotation", 5_000, 6),
  definePart("brakeInspection", "Brake inspection", 5_000, 6),
  definePart(BRAKE_PADS_KEY, "Brake pads", null, null),
  definePart("cabinFilter", "Cabin air filter", 30_000, 36),
  definePart("engineAirFilter", "Engine air filter", 30_000, 36),
  ...(year >= FIRST_BATTERY_FILTER_YEAR
    ? [definePart("batteryFilter", "Hybrid battery filter", 20_000, 24)]
    : []),
  definePart("brakeFluid", "Brake fluid", 30_000, 36),
  definePart("engineCoolant", "Engine coolant", 50_000, 60),
  definePart("inverterCoolant", "Inverter coolant", 50_000, 60),
  definePart("sparkPlugs", "Spark plugs", 120_000, 144),
];
