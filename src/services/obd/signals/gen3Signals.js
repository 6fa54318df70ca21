import { ENGINE_HEADER, HYBRID_HEADER } from "../ecuAddresses";
import { readWord, readWords } from "../hexBytes";
import { CHASSIS_QUERIES } from "./chassisSignals";
import { defineQuery, RARE_INTERVAL_MS, SLOW_INTERVAL_MS } from "./queries";
import {
  decodeBatteryTemperatureC,
  decodePercent,
  decodeSignedHundredths,
  decodeTemperatureC,
} from "./sharedFormulas";
import { STANDARD_PIDS } from "./standardSignals";
import { KWP_CODE_REQUEST } from "./troubleCodeDecoder";

// Below BATTERY_INTERVAL_MS, because on a slow adapter the many other queries
// of this family displace some readings, which would leave less than 1 Hz.
const BLOCK_INTERVAL_MS = 900;

const DRIVING_DATA = {
  header: HYBRID_HEADER,
  request: "2101",
  minByteCount: 22,
  maxByteCount: 22,
  signals: {
    ambientC: (bytes) => decodeTemperatureC(bytes[3]),
    speedKmh: (bytes) => bytes[8],
    pedalSensorPct: (bytes) => decodePercent(bytes[12]),
    socPct: (bytes) => decodePercent(bytes[21]),
  },
};

// One word per block, then the 12 V level and the pack voltage.
const BLOCK_VOLTAGES = {
  header: HYBRID_HEADER,
  request: "2181",
  minByteCount: 20,
  signals: {
    moduleVoltages: (bytes) =>
      readWords(bytes)
        .slice(0, -2)
        .map((word) => (word * 79.99) / 65535),
    battVoltageV: (bytes) => readWords(bytes).pop() / 10,
  },
};

const PACK_CURRENT = {
  header: HYBRID_HEADER,
  request: "2198",
  minByteCount: 2,
  signals: {
    battCurrentA: (bytes) => decodeSignedHundredths(readWord(bytes, 0)),
  },
};

const ALTERNATE_PACK_CURRENT = {
  ...PACK_CURRENT,
  request: "218A",
  fallbackFor: [PACK_CURRENT],
};

const BATTERY_TEMPERATURE = {
  header: HYBRID_HEADER,
  request: "2187",
  minByteCount: 4,
  // The first word is the cooling air.
  signals: { battTempC: (bytes) => decodeBatteryTemperatureC(bytes.slice(2)) },
};

const AIR_CONDITIONING = {
  header: HYBRID_HEADER,
  request: "217D",
  minByteCount: 3,
  signals: { acOn: (bytes) => bytes[2] > 0 },
};

const MISFIRES = {
  header: ENGINE_HEADER,
  request: "2145",
  minByteCount: 7,
  signals: { misfireCounts: (bytes) => bytes.slice(3, 7) },
};

const BLOCK_PARAMETERS = [BLOCK_VOLTAGES, PACK_CURRENT, ALTERNATE_PACK_CURRENT];

/** Cars of about 2010 to 2018 that answer mode 21 on the hybrid ECU. */
export const GEN3_FAMILY = {
  identifyingParameter: BLOCK_VOLTAGES,
  blockParameters: BLOCK_PARAMETERS,
  batchParameters: [DRIVING_DATA, ...BLOCK_PARAMETERS],
  speedParameters: [
    DRIVING_DATA,
    {
      ...STANDARD_PIDS.speed,
      header: HYBRID_HEADER,
      fallbackFor: [DRIVING_DATA],
    },
    { ...STANDARD_PIDS.speed, header: ENGINE_HEADER },
  ],
  queries: [
    defineQuery(BLOCK_PARAMETERS, BLOCK_INTERVAL_MS, "outsideBrakingPause"),
    defineQuery([AIR_CONDITIONING], SLOW_INTERVAL_MS, "notDecelerating"),
    defineQuery([BATTERY_TEMPERATURE], RARE_INTERVAL_MS, "notDecelerating"),
    defineQuery([MISFIRES], RARE_INTERVAL_MS, "engineUnderLoad"),
    ...CHASSIS_QUERIES,
  ],
  troubleCodeRequests: [
    { header: ENGINE_HEADER, request: KWP_CODE_REQUEST, isOptional: true },
    { header: HYBRID_HEADER, request: KWP_CODE_REQUEST },
  ],
};
