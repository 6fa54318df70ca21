import {
  encodeByte,
  encodeUnsigned,
  encodeWord,
} from "../../../src/services/demo/hexEncoding";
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

const ODOMETER_UNIT_KM = "01";
const SHARED_PIDS = ["05", "0C", "0D"];
const EMISSION_PIDS = ["01", "07", "10", "34", "3C", "44"];
const ENGINE_PIDS = [...SHARED_PIDS, ...EMISSION_PIDS, "9D", "A6"];
const HYBRID_PIDS = [...SHARED_PIDS, "46", "49", "5B", "9A"];
const BATTERY_PIDS = [...SHARED_PIDS, "5B", "9A"];

// A recorded car ignored every standard request that was not a broadcast.
const defineObdEcu = (header, pids, encoders) => ({
  header,
  pids,
  encoders,
  isBroadcastOnly: true,
});

/** Returns the encoders of 221Fxx, which has the layout of 01xx. */
const mirrorPids = (pids) =>
  Object.fromEntries(
    pids.map((pid) => [`221F${pid}`, STANDARD_PID_ENCODERS[pid]]),
  );

const HYBRID_ECU = {
  header: "7D2",
  udsName: "hybrid",
  encoders: {
    ...mirrorPids(HYBRID_PIDS),
    220103: ({ odometerKm }) =>
      ODOMETER_UNIT_KM + encodeUnsigned(odometerKm, 3),
    "22106E": encodeAcPower,
  },
};

const TIRE_ECU = {
  header: "750",
  extendedAddress: "2A",
  encoders: {
    221005: ({ tirePressuresKpa }) =>
      encodeRecord(10, {
        0: encodeList(
          tirePressuresKpa,
          (pressureKpa) => `00${encodeTirePressure(pressureKpa)}`,
        ),
      }),
    222021: ({ tirePositions }) =>
      encodeRecord(5, { 0: encodeList(tirePositions, encodeByte) }),
  },
};

const defineBatteryEcu = (cellCount) => ({
  header: "747",
  udsName: "battery",
  encoders: {
    ...mirrorPids(BATTERY_PIDS),
    221814: createPackTemperatureEncoder(6),
    "22182E": (state) =>
      encodeList(distributePackVoltage(state, cellCount), (voltageV) =>
        encodeWord((voltageV * 65535) / 5),
      ),
  },
});

/** The charger of a plug-in, which a full hybrid lacks. */
export const CHARGER_ECU = defineObdEcu("7E7", SHARED_PIDS);

/** Returns the diagnostic bus of a TNGA car whose lithium pack has `cellCount` cells. */
export const listTngaEcus = (cellCount) => [
  defineObdEcu("7E0", ENGINE_PIDS, {
    ...ENGINE_OBD_ENCODERS,
    "0A": createCodeListEncoder("engine", "permanent"),
  }),
  defineObdEcu("7E2", HYBRID_PIDS, {
    ...HYBRID_OBD_ENCODERS,
    "0A": createCodeListEncoder("hybrid", "permanent"),
  }),
  defineObdEcu("7E3", BATTERY_PIDS),
  defineObdEcu("7E6", SHARED_PIDS),
  {
    header: "700",
    udsName: "engine",
    encoders: { ...mirrorPids(ENGINE_PIDS), "2210A7": encodeMisfireCounts },
  },
  HYBRID_ECU,
  defineBatteryEcu(cellCount),
  TIRE_ECU,
];
