// Physically possible values, inclusive. ECUs send all-zero and all-one replies
// while they start up, which would decode to values such as -327.68 A.
const SIGNAL_RANGES = {
  speedKmh: [0, 254],
  rpm: [0, 8000],
  coolantC: [-39, 150],
  ambientC: [-39, 70],
  // The sensor reads about 16% with the pedal released.
  pedalSensorPct: [1, 100],
  pedalTravelPct: [0, 100],
  mafGps: [0, 400],
  fuelRateGps: [0, 30],
  fuelRateLph: [0, 150],
  commandedLambda: [0.4, 1.5],
  measuredLambda: [0.4, 2],
  longFuelTrimPct: [-60, 60],
  catalystC: [-39, 1200],
  odometerKm: [1, 3_000_000],
  socPct: [1, 100],
  battCurrentA: [-320, 500],
  battVoltageV: [100, 450],
  battTempC: [-45, 90],
  moduleVoltages: [4, 32],
  cellVoltages: [1, 4.6],
  brakeDemandNm: [0, 508],
  regenOperationNm: [0, 512],
  wheelCylinderSensorV: [0.1, 4.9],
  misfireCounts: [0, 254],
};

const isInRange = (number, range) => number >= range[0] && number <= range[1];

/** Returns `value`, or null when it or any of its elements is out of range for `signal`. */
export const applySignalRange = (signal, value) => {
  const range = SIGNAL_RANGES[signal];
  if (value === null || !range) {
    return value;
  }
  const isValid = Array.isArray(value)
    ? value.every((element) => isInRange(element, range))
    : isInRange(value, range);
  return isValid ? value : null;
};
