import { encodeByte, encodeWord } from "../../../src/services/demo/hexEncoding";
import { createSignalEncoder } from "../../../src/services/demo/mode01Responder";
import { distributePackVoltage } from "./batteryPack";
import {
  createCodeListEncoder,
  createPackTemperatureEncoder,
  encodeAcPower,
  encodeMisfireCounts,
  encodeTirePressure,
  ENGINE_OBD_ENCODERS,
  HYBRID_OBD_ENCODERS,
} from "./commonEncoders";
import { encodeList, encodeRecord } from "./recordEncoding";
import { STANDARD_PID_ENCODERS } from "./standardPidEncoders";

const DEFAULT_BLOCK_COUNT = 14;

// Zero is a valid rpm, so the ECU refuses the record while rpm is unknown.
const encodeVehicleData = createSignalEncoder("rpm", (rpm, state) => {
  const encodePid = (pid) => STANDARD_PID_ENCODERS[pid](state);
  return encodeRecord(22, {
    3: encodePid("46"),
    5: encodePid("05"),
    6: encodePid("0C"),
    8: encodePid("0D"),
    12: encodePid("49"),
    21: encodePid("5B"),
  });
});

const encodeBlockVoltages = (state) => {
  const blockCount = state.moduleVoltages?.length ?? DEFAULT_BLOCK_COUNT;
  return encodeRecord(2 * blockCount + 5, {
    0: encodeList(distributePackVoltage(state, blockCount), (voltageV) =>
      encodeWord((voltageV * 65535) / 79.99),
    ),
    [2 * blockCount + 2]: encodeWord(Math.round(state.battVoltageV ?? 0) * 10),
  });
};

const encodeCurrent = createSignalEncoder("battCurrentA", (battCurrentA) =>
  encodeWord((battCurrentA + 327.68) * 100),
);

export const GEN3_ENGINE_ECU = {
  header: "7E0",
  pids: ["01", "05", "07", "0C", "0D", "10", "24", "34", "3C", "44"],
  encoders: {
    ...ENGINE_OBD_ENCODERS,
    "0A": createCodeListEncoder("engine", "permanent"),
    "13B0": createCodeListEncoder("engine", "stored"),
    2145: (state) => encodeRecord(13, { 3: encodeMisfireCounts(state) }),
  },
};

/** The diagnostic bus of a 2010-15 Prius. */
export const GEN3_ECUS = [
  GEN3_ENGINE_ECU,
  {
    header: "7E2",
    pids: ["05", "0C", "0D", "46", "49", "5B"],
    acceptsMode21Batches: true,
    encoders: {
      ...HYBRID_OBD_ENCODERS,
      "0A": createCodeListEncoder("hybrid", "permanent"),
      "13B0": createCodeListEncoder("hybrid", "stored"),
      2101: encodeVehicleData,
      "217D": (state) => encodeAcPower(state)?.padStart(6, "0"),
      2181: encodeBlockVoltages,
      2187: createPackTemperatureEncoder(4),
      "218A": (state) => encodeRecord(2, { 0: encodeCurrent(state) }),
      2198: (state) => encodeRecord(8, { 0: encodeCurrent(state) }),
    },
  },
  {
    header: "7B0",
    encoders: {
      2107: ({ wheelCylinderSensorV }) => encodeByte(wheelCylinderSensorV * 51),
    },
  },
  {
    header: "750",
    extendedAddress: "2A",
    encoders: {
      2130: ({ tirePressuresKpa }) =>
        encodeRecord(5, {
          0: encodeList(tirePressuresKpa, encodeTirePressure),
        }),
    },
  },
];
