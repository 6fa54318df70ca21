import { isBitSet, parseHexBytes } from "../hexBytes";

const MIL_BIT = 7;
// Bit indexes in the "supported" and "incomplete" fields of PID 01.
const CONTINUOUS_MONITOR_BITS = { misfire: 0, fuelSystem: 1, components: 2 };
const PERIODIC_MONITOR_BITS = {
  catalyst: 0,
  heatedCatalyst: 1,
  evap: 2,
  secondaryAir: 3,
  oxygenSensor: 5,
  oxygenSensorHeater: 6,
  egrVvt: 7,
};

const decodeMonitors = (monitorBits, supportedField, incompleteField) =>
  Object.entries(monitorBits).map(([monitor, bitIndex]) => {
    const state = isBitSet(incompleteField, bitIndex)
      ? "incomplete"
      : "complete";
    return [monitor, isBitSet(supportedField, bitIndex) ? state : "na"];
  });

/**
 * Returns `milOn` and `readiness` (monitor to "complete", "incomplete" or "na")
 * from the `payload` of a reply to 0101. Both are null when it is too short.
 */
export const decodeMonitorStatus = (payload) => {
  const bytes = parseHexBytes(payload).slice(2);
  if (bytes.length < 4) {
    return { milOn: null, readiness: null };
  }
  return {
    milOn: isBitSet(bytes[0], MIL_BIT),
    readiness: Object.fromEntries([
      ...decodeMonitors(CONTINUOUS_MONITOR_BITS, bytes[1], bytes[1] >> 4),
      ...decodeMonitors(PERIODIC_MONITOR_BITS, bytes[2], bytes[3]),
    ]),
  };
};
