import { KM_PER_MILE } from "../../../utils/units";
import {
  TNGA_BATTERY_HEADER,
  TNGA_ENGINE_HEADER,
  TNGA_HYBRID_HEADER,
} from "../ecuAddresses";
import { readUnsigned, readWords } from "../hexBytes";
import { CHASSIS_QUERIES } from "./chassisSignals";
import {
  BATTERY_INTERVAL_MS,
  defineQuery,
  FAST_INTERVAL_MS,
  GAUGE_INTERVAL_MS,
  RARE_INTERVAL_MS,
  SLOW_INTERVAL_MS,
} from "./queries";
import { decodeBatteryTemperatureC, PACK_SIGNALS } from "./sharedFormulas";
import { STANDARD_PIDS } from "./standardSignals";
import { UDS_CODE_REQUEST } from "./troubleCodeDecoder";

const KM_PER_ODOMETER_UNIT = { 1: 1, 2: KM_PER_MILE };

/** Returns the mode 22 identifier 1Fxx, which has the layout of `standardPid` xx. */
const defineMirror = (standardPid, header) => ({
  header,
  request: `221F${standardPid.request.slice(2)}`,
  minByteCount: standardPid.byteCount,
  signals: standardPid.signals,
});

const defineFallback = (standardPid) => ({
  ...defineMirror(standardPid, TNGA_HYBRID_HEADER),
  fallbackFor: [standardPid],
});

const PACK = defineFallback(STANDARD_PIDS.pack);
const PEDAL = defineFallback(STANDARD_PIDS.pedal);
const STATE_OF_CHARGE = defineFallback(STANDARD_PIDS.stateOfCharge);
const AMBIENT = defineFallback(STANDARD_PIDS.ambient);

const ODOMETER = {
  header: TNGA_HYBRID_HEADER,
  request: "220103",
  minByteCount: 4,
  fallbackFor: [STANDARD_PIDS.odometer],
  signals: {
    odometerKm: (bytes) =>
      bytes[0] in KM_PER_ODOMETER_UNIT
        ? readUnsigned(bytes, 1, 3) * KM_PER_ODOMETER_UNIT[bytes[0]]
        : null,
  },
};

const AIR_CONDITIONING = {
  header: TNGA_HYBRID_HEADER,
  request: "22106E",
  minByteCount: 1,
  signals: { acOn: (bytes) => bytes[0] > 0 },
};

const NIMH_TEMPERATURE = {
  header: TNGA_HYBRID_HEADER,
  request: "221814",
  minByteCount: 2,
  signals: { battTempC: decodeBatteryTemperatureC },
};

/** Only cars with a lithium pack have this ECU. No layout is known for NiMH blocks. */
export const CELL_VOLTAGES = {
  header: TNGA_BATTERY_HEADER,
  request: "22182E",
  minByteCount: 2,
  signals: {
    cellVoltages: (bytes) => readWords(bytes).map((word) => (word * 5) / 65535),
  },
};

// Its voltage is left out: an offset between two ECUs would bias the resistance estimate.
const CELL_CURRENT = {
  ...defineMirror(STANDARD_PIDS.pack, TNGA_BATTERY_HEADER),
  prerequisite: CELL_VOLTAGES,
  signals: { battCurrentA: PACK_SIGNALS.battCurrentA },
};

const LITHIUM_TEMPERATURE = {
  ...NIMH_TEMPERATURE,
  header: TNGA_BATTERY_HEADER,
  prerequisite: CELL_VOLTAGES,
  fallbackFor: [NIMH_TEMPERATURE],
};

const MISFIRES = {
  header: TNGA_ENGINE_HEADER,
  request: "2210A7",
  minByteCount: 4,
  signals: { misfireCounts: (bytes) => bytes.slice(0, 4) },
};

/** Cars from about 2016 on that answer mode 22. */
export const TNGA_FAMILY = {
  identifyingParameter: PACK,
  blockParameters: [STANDARD_PIDS.pack, PACK, CELL_VOLTAGES],
  speedParameters: [
    defineMirror(STANDARD_PIDS.speed, TNGA_HYBRID_HEADER),
    {
      ...defineMirror(STANDARD_PIDS.speed, TNGA_ENGINE_HEADER),
      prerequisite: MISFIRES,
    },
  ],
  queries: [
    defineQuery([PACK], BATTERY_INTERVAL_MS, "outsideBrakingPause"),
    defineQuery([PEDAL], FAST_INTERVAL_MS, "outsideBrakingPause"),
    defineQuery([STATE_OF_CHARGE], GAUGE_INTERVAL_MS, "outsideBrakingPause"),
    defineQuery([AMBIENT], RARE_INTERVAL_MS, "notDecelerating"),
    defineQuery([AIR_CONDITIONING], SLOW_INTERVAL_MS, "notDecelerating"),
    defineQuery([ODOMETER], RARE_INTERVAL_MS, "notDecelerating"),
    defineQuery([NIMH_TEMPERATURE], RARE_INTERVAL_MS, "notDecelerating"),
    defineQuery(
      [CELL_VOLTAGES, CELL_CURRENT],
      SLOW_INTERVAL_MS,
      "spareCapacity",
    ),
    defineQuery([LITHIUM_TEMPERATURE], RARE_INTERVAL_MS, "spareCapacity"),
    defineQuery([MISFIRES], RARE_INTERVAL_MS, "engineUnderLoad"),
    ...CHASSIS_QUERIES,
  ],
  troubleCodeRequests: [
    { header: TNGA_ENGINE_HEADER, request: UDS_CODE_REQUEST, isOptional: true },
    { header: TNGA_HYBRID_HEADER, request: UDS_CODE_REQUEST },
    {
      header: TNGA_BATTERY_HEADER,
      request: UDS_CODE_REQUEST,
      prerequisite: CELL_VOLTAGES,
    },
  ],
};
