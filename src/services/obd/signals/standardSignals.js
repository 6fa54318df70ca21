import { BROADCAST_HEADER } from "../ecuAddresses";
import { readUnsigned, readWord } from "../hexBytes";
import {
  BATTERY_INTERVAL_MS,
  defineQuery,
  GAUGE_INTERVAL_MS,
  RARE_INTERVAL_MS,
  SLOW_INTERVAL_MS,
} from "./queries";
import {
  decodePercent,
  decodeTemperatureC,
  PACK_SIGNALS,
} from "./sharedFormulas";

// Enrichment lasts a second or two.
const COMMANDED_LAMBDA_INTERVAL_MS = 500;

// Mode 01 is broadcast, because pedal and fuel come from different ECUs.
const definePid = (request, byteCount, signals) => ({
  header: BROADCAST_HEADER,
  request,
  minByteCount: byteCount,
  byteCount,
  signals,
});

const decodeLambda = (bytes) => readWord(bytes, 0) / 32768;

/**
 * The SAE J1979 parameters. A parameter has a `header`, a `request`, the
 * `minByteCount` and optional `maxByteCount` of valid data, and `signals`: one
 * decoder per signal name, given the bytes after the echoed identifier.
 * Batching also needs the exact `byteCount`.
 */
export const STANDARD_PIDS = {
  speed: definePid("010D", 1, { speedKmh: (bytes) => bytes[0] }),
  rpm: definePid("010C", 2, { rpm: (bytes) => readWord(bytes, 0) / 4 }),
  pedal: definePid("0149", 1, {
    pedalSensorPct: (bytes) => decodePercent(bytes[0]),
  }),
  fuelMassRate: definePid("019D", 4, {
    fuelRateGps: (bytes) => readWord(bytes, 0) / 50,
  }),
  fuelVolumeRate: definePid("015E", 2, {
    fuelRateLph: (bytes) => readWord(bytes, 0) / 20,
  }),
  airFlow: definePid("0110", 2, {
    mafGps: (bytes) => readWord(bytes, 0) / 100,
  }),
  lambdaFromCurrent: definePid("0134", 4, { measuredLambda: decodeLambda }),
  lambdaFromVoltage: definePid("0124", 4, { measuredLambda: decodeLambda }),
  commandedLambda: definePid("0144", 2, { commandedLambda: decodeLambda }),
  pack: definePid("019A", 6, PACK_SIGNALS),
  coolant: definePid("0105", 1, {
    coolantC: (bytes) => decodeTemperatureC(bytes[0]),
  }),
  stateOfCharge: definePid("015B", 1, {
    socPct: (bytes) => decodePercent(bytes[0]),
  }),
  ambient: definePid("0146", 1, {
    ambientC: (bytes) => decodeTemperatureC(bytes[0]),
  }),
  odometer: definePid("01A6", 4, {
    odometerKm: (bytes) => readUnsigned(bytes, 0, 4) / 10,
  }),
  longFuelTrim: definePid("0107", 1, {
    longFuelTrimPct: (bytes) => bytes[0] / 1.28 - 100,
  }),
  catalyst: definePid("013C", 2, {
    catalystC: (bytes) => readWord(bytes, 0) / 10 - 40,
  }),
};

/** The PIDs that fill the free slots of the coaching batch. */
export const STANDARD_QUERIES = [
  defineQuery([STANDARD_PIDS.coolant], GAUGE_INTERVAL_MS),
  defineQuery([STANDARD_PIDS.stateOfCharge], GAUGE_INTERVAL_MS),
  defineQuery([STANDARD_PIDS.pack], BATTERY_INTERVAL_MS),
  defineQuery([STANDARD_PIDS.ambient], SLOW_INTERVAL_MS),
  defineQuery([STANDARD_PIDS.odometer], RARE_INTERVAL_MS),
  defineQuery(
    [STANDARD_PIDS.commandedLambda],
    COMMANDED_LAMBDA_INTERVAL_MS,
    "engineRunning",
  ),
  defineQuery([STANDARD_PIDS.longFuelTrim], SLOW_INTERVAL_MS, "engineRunning"),
  defineQuery([STANDARD_PIDS.catalyst], SLOW_INTERVAL_MS, "engineRunning"),
];
