import { computeDestinationPoint } from "geolib";
import { DEMO_DRIVE } from "../../src/services/demo/demoDrive";
import { convertKmhToMps, MS_PER_SECOND } from "../../src/utils/units";
import { calculatePackVoltageV } from "./vehicleState";

// One percent of a 6.5 Ah pack.
const AMPERE_SECONDS_PER_SOC_PCT = 234;
const BATTERY_TEMP_C = 26;
const ROUTE_CENTER = { latitude: 42.2808, longitude: -83.743 };
const ROUTE_RADIUS_M = 1500;

const LAP_SEC = DEMO_DRIVE.durationMs / MS_PER_SECOND;

const listLapDistancesM = () => {
  const distancesM = [0];
  for (let timeSec = 0; timeSec < LAP_SEC; timeSec += 1) {
    const { speedKmh } = DEMO_DRIVE.getStateAt(timeSec * MS_PER_SECOND);
    distancesM.push(distancesM.at(-1) + convertKmhToMps(speedKmh));
  }
  return distancesM;
};

const LAP_DISTANCES_M = listLapDistancesM();

const getPositionAt = (t) => {
  const timeSec = Math.floor(t / MS_PER_SECOND);
  const distanceM =
    Math.floor(timeSec / LAP_SEC) * LAP_DISTANCES_M.at(-1) +
    LAP_DISTANCES_M[timeSec % LAP_SEC];
  const bearingDeg = (distanceM / ROUTE_RADIUS_M) * (180 / Math.PI);
  const point = computeDestinationPoint(
    ROUTE_CENTER,
    ROUTE_RADIUS_M,
    bearingDeg,
  );
  return { lat: point.latitude, lng: point.longitude };
};

const getStateAt = (t) => {
  const state = DEMO_DRIVE.getStateAt(t);
  const socDropPct =
    state.socPct - DEMO_DRIVE.getStateAt(t + MS_PER_SECOND).socPct;
  const battCurrentA = socDropPct * AMPERE_SECONDS_PER_SOC_PCT;
  return {
    ...state,
    ...getPositionAt(t),
    battCurrentA,
    battVoltageV: calculatePackVoltageV(battCurrentA),
    battTempC: BATTERY_TEMP_C,
    acPowerW: 0,
  };
};

/** The demo drive without end, on a circular route and with battery data. */
export const GENERATED_DRIVE = { durationMs: Infinity, getStateAt };
