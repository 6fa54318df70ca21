import { encodeByte, encodeWord } from "../../../src/services/demo/hexEncoding";
import {
  createSignalEncoder,
  encodePercent,
} from "../../../src/services/demo/mode01Responder";
import { SENSOR_POINTS_PER_TRAVEL_PCT } from "../../../src/services/vehicle/glideThresholds";
import { distributePackVoltage } from "./batteryPack";
import {
  createCodeListEncoder,
  ENGINE_OBD_ENCODERS,
  HYBRID_OBD_ENCODERS,
} from "./commonEncoders";
import { encodeList, encodeRecord } from "./recordEncoding";

const BLOCK_COUNT = 14;
const AC_REQUEST_BIT = 0x02;

const encodeHundredths = (value) => encodeWord((value + 327.68) * 100);

const encodeCurrent = createSignalEncoder("battCurrentA", encodeHundredths);

const encodeBatteryData = (state) =>
  encodeRecord(31, {
    0: encodeByte((state.socPct ?? 0) * 2),
    1: encodeCurrent(state),
    3: encodeList(distributePackVoltage(state, BLOCK_COUNT), encodeHundredths),
  });

const encodeBatteryTemperatures = createSignalEncoder(
  "battTempC",
  (battTempC) =>
    encodeRecord(16, { 10: encodeHundredths(battTempC).repeat(3) }),
);

// Torque has no "no value" code, so the ECU refuses the record without it.
const encodeMotorData = createSignalEncoder(
  "brakeDemandNm",
  (brakeDemandNm, state) =>
    encodeRecord(37, {
      4: encodeByte(state.regenOperationNm / 4).repeat(2),
      14: encodeWord(state.rpm ?? 0),
      17: encodeByte((512 - brakeDemandNm) / 4),
      18: encodePercent(state.socPct ?? 0),
      28: encodeByte((state.battVoltageV ?? 0) / 2),
      30:
        state.battCurrentA === null
          ? null
          : encodeByte(state.battCurrentA / 2 + 128),
    }),
);

const encodeDriverInputs = createSignalEncoder("pedalPct", (pedalPct, state) =>
  encodeRecord(15, {
    1: encodeByte(state.acPowerW > 0 ? AC_REQUEST_BIT : 0),
    2: encodePercent(pedalPct / SENSOR_POINTS_PER_TRAVEL_PCT),
  }),
);

/** The diagnostic bus of a 2004-09 Prius. */
export const GEN2_ECUS = [
  {
    header: "7E0",
    pids: ["01", "05", "07", "0C", "0D", "10", "24", "3C", "44", "46"],
    encoders: {
      ...ENGINE_OBD_ENCODERS,
      "13B0": createCodeListEncoder("engine", "stored"),
    },
  },
  {
    header: "7E2",
    pids: ["05", "0C", "0D", "46", "49"],
    encoders: {
      ...HYBRID_OBD_ENCODERS,
      "13B0": createCodeListEncoder("hybrid", "stored"),
      "21C3": encodeMotorData,
      "21C4": encodeDriverInputs,
    },
  },
  {
    header: "7E3",
    pids: ["05", "0C", "0D"],
    acceptsMode21Batches: true,
    encoders: {
      1380: createCodeListEncoder("battery", "stored"),
      "21CE": encodeBatteryData,
      "21CF": encodeBatteryTemperatures,
    },
  },
];
