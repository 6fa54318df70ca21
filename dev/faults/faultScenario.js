import { MS_PER_HOUR } from "../../src/utils/units";
import { createSeededRandom } from "../simulator/seededRandom";
import { FAULTS } from "./faultActions";
import { createRandomDrive } from "./randomDrive";

export const FAULT_PERIOD_MS = 150_000;
// After the last fault, the app has this long to be recording again.
export const RECOVERY_PERIOD_MS = 60_000;
const MAX_FAULT_DURATION_MS = 40_000;

const ADAPTER_LIMITS = [
  {},
  {},
  { supportsMultiPid: false },
  { supportsMultiPid: false, supportsMode22: false },
  { supportsFlowControl: false, alwaysPrintsSpaces: true },
  { needsReceiveFilter: true, needsFlowControl: true },
];

const REPLY_FAULT_RATES = [
  {},
  { split: 0.5, garbled: 0.01 },
  { merged: 0.002, late: 0.002, garbled: 0.005, split: 0.2 },
  { merged: 0.005, late: 0.005, garbled: 0.03, split: 0.2 },
];

const drawFault = (random) => {
  const durationMs = random.getInteger(500, MAX_FAULT_DURATION_MS);
  return {
    name: random.pickItem(Object.keys(FAULTS)),
    startMs: random.getInteger(0, FAULT_PERIOD_MS - durationMs),
    durationMs,
  };
};

/** Returns the cars, adapter, drive and faults of `seed`. Faults may overlap. */
export const createFaultScenario = (seed) => {
  const random = createSeededRandom(seed);
  return {
    seed,
    vehicleKeys: [
      random.pickItem(["gen2", "gen3", "tnga", "noVin"]),
      random.pickItem(["weakBlock", "weakBlock", "plugIn"]),
    ],
    shouldPairSecondVehicle: random.pickItem([true, false]),
    commandsPerSecond: random.pickItem([4, 8, 8, 28]),
    adapterLimits: random.pickItem(ADAPTER_LIMITS),
    replyFaultRates: random.pickItem(REPLY_FAULT_RATES),
    clockJumpMs: random.pickItem([-MS_PER_HOUR, -30_000, 30_000, MS_PER_HOUR]),
    writeFailureRate: random.pickItem([0.3, 1]),
    faults: Array.from({ length: random.getInteger(2, 7) }, () =>
      drawFault(random),
    ),
    drive: createRandomDrive(random, FAULT_PERIOD_MS + RECOVERY_PERIOD_MS),
  };
};
