import { formatNumber } from "../../utils/numberFormat";

export const NOT_REPORTED_TEXT = "Not reported by this car";

export const formatResistance = (resistanceMOhm) =>
  `${formatNumber(resistanceMOhm)} mΩ`;

export const formatVoltage = (voltageV) => `${formatNumber(voltageV, 2)} V`;

/** Returns "Block 3" for the zero-based `moduleIndex` 2. */
export const formatModuleName = (moduleType, moduleIndex) =>
  `${moduleType === "cell" ? "Cell" : "Block"} ${moduleIndex + 1}`;
