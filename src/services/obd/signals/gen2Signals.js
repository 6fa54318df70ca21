import { sum } from "simple-statistics";
import { BATTERY_HEADER, ENGINE_HEADER, HYBRID_HEADER } from "../ecuAddresses";
import { readWord, readWords } from "../hexBytes";
import {
  BATTERY_INTERVAL_MS,
  defineQuery,
  FAST_INTERVAL_MS,
  RARE_INTERVAL_MS,
} from "./queries";
import {
  decodePercent,
  decodeSignedHundredths,
  findBatteryTemperatureC,
} from "./sharedFormulas";
import { applySignalRange } from "./signalRanges";
import { STANDARD_PIDS } from "./standardSignals";
import { KWP_CODE_REQUEST } from "./troubleCodeDecoder";

const decodeBlockVoltages = (bytes) =>
  readWords(bytes.slice(3)).map(decodeSignedHundredths);

const decodePackVoltageV = (bytes) => {
  const voltages = applySignalRange(
    "moduleVoltages",
    decodeBlockVoltages(bytes),
  );
  return voltages && sum(voltages);
};

const BATTERY = {
  header: BATTERY_HEADER,
  request: "21CE",
  minByteCount: 31,
  maxByteCount: 31,
  signals: {
    socPct: (bytes) => bytes[0] / 2,
    battCurrentA: (bytes) => decodeSignedHundredths(readWord(bytes, 1)),
    battVoltageV: decodePackVoltageV,
    moduleVoltages: decodeBlockVoltages,
  },
};

const BATTERY_TEMPERATURE = {
  header: BATTERY_HEADER,
  request: "21CF",
  minByteCount: 16,
  signals: {
    battTempC: (bytes) =>
      findBatteryTemperatureC(
        readWords(bytes.slice(10, 16)).map(decodeSignedHundredths),
      ),
  },
};

const BRAKE_TORQUE = {
  header: HYBRID_HEADER,
  request: "21C3",
  minByteCount: 31,
  signals: {
    regenOperationNm: (bytes) => 4 * bytes[4],
    brakeDemandNm: (bytes) => 512 - 4 * bytes[17],
  },
};

const PEDAL = {
  header: HYBRID_HEADER,
  request: "21C4",
  minByteCount: 3,
  fallbackFor: [STANDARD_PIDS.pedal],
  signals: { pedalTravelPct: (bytes) => decodePercent(bytes[2]) },
};

/** The 2004 to 2009 Prius. Its chassis ECUs are not on the diagnostic CAN bus. */
export const GEN2_FAMILY = {
  identifyingParameter: BATTERY,
  blockParameters: [BATTERY],
  speedParameters: [
    { ...STANDARD_PIDS.speed, header: BATTERY_HEADER },
    { ...STANDARD_PIDS.speed, header: HYBRID_HEADER },
  ],
  queries: [
    defineQuery([BATTERY], BATTERY_INTERVAL_MS, "outsideBrakingPause"),
    defineQuery([BATTERY_TEMPERATURE], RARE_INTERVAL_MS, "notDecelerating"),
    defineQuery([PEDAL], FAST_INTERVAL_MS, "outsideBrakingPause"),
    defineQuery([BRAKE_TORQUE], FAST_INTERVAL_MS, "deceleratingOnFastLink"),
  ],
  troubleCodeRequests: [
    { header: ENGINE_HEADER, request: KWP_CODE_REQUEST, isOptional: true },
    { header: HYBRID_HEADER, request: KWP_CODE_REQUEST },
    { header: BATTERY_HEADER, request: "1380" },
  ],
};
