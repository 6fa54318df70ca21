import { formatNumber } from "../../utils/numberFormat";

export const NOT_REPORTED_TEXT = "Not reported by this car";

export const formatResistance = (resistanceMOhm) =>
  `${formatNumber(resistanceMOhm)} mΩ`;

export const formatVoltage = (voltageV) => `${formatNumber(voltageV, 2)} V`;

/** Returns "Block 3" for the zero-based `moduleIndex` 2. */
export const formatModuleName = (moduleType, moduleIndex) =>
  `${moduleType === "cell" ? "Cell" : "Block"} ${moduleIndex + 1}`;

/** Returns "engine computer" or "hybrid and battery computers". */
export const formatEcuNames = (ecus) =>
  ecus.length === 1
    ? `${ecus[0]} computer`
    : `${ecus.slice(0, -1).join(", ")} and ${ecus.at(-1)} computers`;
