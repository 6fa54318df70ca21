/** The signals that a drive controls. Those that it lacks stay null while it plays. */
export const UNKNOWN_DRIVE_SIGNALS = {
  speedKmh: null,
  rpm: null,
  pedalPct: null,
  fuelRateLph: null,
  mafGps: null,
  coolantC: null,
  ambientC: null,
  socPct: null,
  battCurrentA: null,
  battVoltageV: null,
  moduleVoltages: null,
  battTempC: null,
  acPowerW: null,
  brakeDemandNm: null,
  regenOperationNm: null,
  lat: null,
  lng: null,
};

const PARKED_STATE = {
  ...UNKNOWN_DRIVE_SIGNALS,
  speedKmh: 0,
  rpm: 0,
  pedalPct: 0,
  fuelRateLph: 0,
  coolantC: 85,
  ambientC: 18,
  socPct: 60,
  battTempC: 25,
  acPowerW: 0,
  brakeDemandNm: 0,
  regenOperationNm: 0,
  // The car's condition, which a drive leaves as it is.
  odometerKm: 96_500,
  troubleCodes: [],
  incompleteMonitorBits: 0,
  misfireCounts: [0, 0, 0, 0],
  longFuelTrimPct: 1.6,
  catalystC: 480,
  wheelCylinderSensorV: 0.49,
  // In sensor order. Positions are 1 FL, 2 FR, 3 RL and 4 RR.
  tirePressuresKpa: [243, 240, 229, 231],
  tirePositions: [2, 1, 4, 3],
  weakBlockIndex: null,
};

const OPEN_CIRCUIT_VOLTAGE_V = 216;
const PACK_RESISTANCE_OHM = 0.28;
// The 12 V load varies, so successive readings of a real pack are never identical.
const IDLE_CURRENT_A = 2;
const IDLE_RIPPLE_A = 0.8;
const IDLE_RIPPLE_MS_PER_RADIAN = 700;

export const calculatePackVoltageV = (battCurrentA) =>
  OPEN_CIRCUIT_VOLTAGE_V - PACK_RESISTANCE_OHM * battCurrentA;

/** Returns the state at `timeMs` of a warm, healthy car that is parked in READY. */
export const getParkedState = (timeMs) => {
  const battCurrentA =
    IDLE_CURRENT_A +
    IDLE_RIPPLE_A * Math.sin(timeMs / IDLE_RIPPLE_MS_PER_RADIAN);
  const battVoltageV = calculatePackVoltageV(battCurrentA);
  return { ...PARKED_STATE, battCurrentA, battVoltageV };
};
