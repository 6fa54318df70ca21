import {
  encodeByte,
  encodeUnsigned,
  encodeWord,
} from "../../../src/services/demo/hexEncoding";
import {
  COACHING_PID_ENCODERS,
  createSignalEncoder,
  GASOLINE_GPS_PER_LPH,
} from "../../../src/services/demo/mode01Responder";

export const AIR_GPS_PER_FUEL_LPH = 14.7 * GASOLINE_GPS_PER_LPH;

// What recorded cars report while they burn nothing.
const ENGINE_OFF_INTAKE = { mafGps: 0.18, commanded: 1, measured: 1 };
const FUEL_CUT_INTAKE = { mafGps: 3, commanded: 0.82, measured: 1.23 };

const MIL_BIT = 0x80;
// Misfire, fuel, components, catalyst, evaporative, O2, O2 heater and EGR monitors.
const SUPPORTED_MONITORS = "07E5";
// Decodes to -1,638 A, which no pack can carry.
const INVALID_CURRENT_WORD = 0x4000;
const WORD_RANGE = 0x10000;

/** Returns the air flow and lambdas that yield `fuelRateLph`. */
const modelIntake = ({ rpm, fuelRateLph, mafGps = null }) => {
  if (rpm === 0) {
    return { ...ENGINE_OFF_INTAKE, mafGps: mafGps ?? ENGINE_OFF_INTAKE.mafGps };
  }
  if (fuelRateLph === 0) return FUEL_CUT_INTAKE;
  const airGps = fuelRateLph * AIR_GPS_PER_FUEL_LPH;
  return { mafGps: airGps, commanded: 1, measured: 1 };
};

const createIntakeEncoder = (encodeIntake) =>
  createSignalEncoder("fuelRateLph", (fuelRateLph, state) =>
    encodeIntake(modelIntake(state)),
  );

const encodeLambda = (lambda) => encodeWord(lambda * 32768);

const encodeOxygenSensor = createIntakeEncoder(
  ({ measured }) => `${encodeLambda(measured)}8000`,
);

const encodeMonitorStatus = ({ troubleCodes, incompleteMonitorBits }) => {
  const codeCount = troubleCodes.filter(
    ({ ecu, status }) => ecu === "engine" && status === "stored",
  ).length;
  return (
    encodeByte(codeCount > 0 ? MIL_BIT + codeCount : 0) +
    SUPPORTED_MONITORS +
    encodeByte(incompleteMonitorBits)
  );
};

const encodePackData = ({ battVoltageV, battCurrentA }) => {
  const currentWord =
    battCurrentA === null
      ? INVALID_CURRENT_WORD
      : (Math.round(battCurrentA * 10) + WORD_RANGE) % WORD_RANGE;
  const voltageWord = Math.round(battVoltageV ?? 0) * 64;
  return `0600${encodeWord(voltageWord)}${encodeWord(currentWord)}`;
};

/** Mode 01 PID to a function from the vehicle state to hex data, or null. */
export const STANDARD_PID_ENCODERS = {
  ...COACHING_PID_ENCODERS,
  "01": encodeMonitorStatus,
  "07": ({ longFuelTrimPct }) => encodeByte((longFuelTrimPct + 100) * 1.28),
  10: createIntakeEncoder(({ mafGps }) => encodeWord(mafGps * 100)),
  24: encodeOxygenSensor,
  34: encodeOxygenSensor,
  "3C": ({ catalystC }) => encodeWord((catalystC + 40) * 10),
  44: createIntakeEncoder(({ commanded }) => encodeLambda(commanded)),
  "9A": encodePackData,
  A6: ({ odometerKm }) => encodeUnsigned(odometerKm * 10, 4),
};
