export const DUE_STATUS_TONES = {
  overdue: "error",
  dueSoon: "warning",
  ok: "success",
  unknown: "secondary",
};

const ICONS_BY_TEMPLATE_KEY = {
  oil: "oil",
  tireRotation: "tire",
  brakeInspection: "car-brake-alert",
  brakePads: "car-brake-worn-linings",
  cabinFilter: "air-filter",
  engineAirFilter: "air-filter",
  batteryFilter: "fan",
  brakeFluid: "car-brake-fluid-level",
  engineCoolant: "car-coolant-level",
  inverterCoolant: "car-coolant-level",
  sparkPlugs: "flash-outline",
};

export const getPartIcon = ({ templateKey }) =>
  ICONS_BY_TEMPLATE_KEY[templateKey] ?? "wrench-outline";
