import { DEMO_DRIVE } from "../../src/services/demo/demoDrive";
import { MS_PER_HOUR, MS_PER_SECOND } from "../../src/utils/units";
import {
  calculatePackVoltageV,
  getParkedState,
} from "../simulator/vehicleState";

const PACK_CAPACITY_AH = 6.5;
// About 0.08 g, which is no hard brake.
const PARKING_DECELERATION_KMH_PER_MS = 3 / MS_PER_SECOND;

/** The demo's town drive, repeated, with the battery current that its state of charge implies. */
export const LOOPED_DRIVE = {
  durationMs: Infinity,
  getStateAt: (elapsedMs) => {
    const state = DEMO_DRIVE.getStateAt(elapsedMs);
    const nextState = DEMO_DRIVE.getStateAt(elapsedMs + MS_PER_SECOND);
    const dischargeAh =
      (PACK_CAPACITY_AH * (state.socPct - nextState.socPct)) / 100;
    const battCurrentA = (dischargeAh * MS_PER_HOUR) / MS_PER_SECOND;
    return {
      ...state,
      battCurrentA,
      battVoltageV: calculatePackVoltageV(battCurrentA),
      battTempC: getParkedState(elapsedMs).battTempC,
    };
  },
};

/** Returns a drive that slows gently from `startSpeedKmh` to a stop. */
export const createParkingDrive = (startSpeedKmh) => ({
  durationMs: startSpeedKmh / PARKING_DECELERATION_KMH_PER_MS,
  getStateAt: (elapsedMs) => ({
    ...getParkedState(elapsedMs),
    speedKmh: Math.max(
      startSpeedKmh - PARKING_DECELERATION_KMH_PER_MS * elapsedMs,
      0,
    ),
  }),
});
