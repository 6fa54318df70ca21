import { DEMO_DRIVE } from "../../src/services/demo/demoDrive";
import { MS_PER_SECOND } from "../../src/utils/units";
import { calculatePackVoltageV } from "./vehicleState";

// One percent of a 6.5 Ah pack.
const AMPERE_SECONDS_PER_SOC_PCT = 234;
const BATTERY_TEMP_C = 26;

const getStateAt = (t) => {
  const state = DEMO_DRIVE.getStateAt(t);
  const socDropPct =
    state.socPct - DEMO_DRIVE.getStateAt(t + MS_PER_SECOND).socPct;
  const battCurrentA = socDropPct * AMPERE_SECONDS_PER_SOC_PCT;
  return {
    ...state,
    battCurrentA,
    battVoltageV: calculatePackVoltageV(battCurrentA),
    battTempC: BATTERY_TEMP_C,
    acPowerW: 0,
  };
};

/** The demo drive without end, plus the battery data that its charge implies. */
export const GENERATED_DRIVE = { durationMs: Infinity, getStateAt };
