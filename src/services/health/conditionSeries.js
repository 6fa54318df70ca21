// Door labels on these cars ask for about 230 to 250 kPa; the dashboard lamp waits until a quarter is lost.
const MIN_TIRE_PRESSURE_KPA = 200;
// The live counters of cars without a fault reach 3.
const MAX_MISFIRE_COUNT = 10;
// Workshops treat a long-term correction beyond 10% as a fault in the making.
const MAX_FUEL_TRIM_PCT = 10;
// The thermostat and the radiator fans hold a sound engine below about 100 °C.
const MAX_COOLANT_C = 105;

const defineSeries = (kind, unit, signal, limits) => ({
  kind,
  unit,
  signal,
  minValue: null,
  maxValue: null,
  ...limits,
});

const TIRE_SERIES = defineSeries("tirePressure", "kPa", "tirePressuresKpa", {
  minValue: MIN_TIRE_PRESSURE_KPA,
});

/**
 * The measures stored once per trip. `signal` is the capability that a car
 * needs to report one. Tires are numbered on cars that report no positions.
 */
export const CONDITION_SERIES = {
  misfireCount: defineSeries("misfire", "count", "misfireCounts", {
    maxValue: MAX_MISFIRE_COUNT,
  }),
  fuelTrim: defineSeries("emissions", "%", "longFuelTrimPct", {
    minValue: -MAX_FUEL_TRIM_PCT,
    maxValue: MAX_FUEL_TRIM_PCT,
  }),
  catalystTemperature: defineSeries("emissions", "°C", "catalystC"),
  tireFL: TIRE_SERIES,
  tireFR: TIRE_SERIES,
  tireRL: TIRE_SERIES,
  tireRR: TIRE_SERIES,
  tire1: TIRE_SERIES,
  tire2: TIRE_SERIES,
  tire3: TIRE_SERIES,
  tire4: TIRE_SERIES,
  padBrakingShare: defineSeries("brake", "%", "speedKmh"),
  brakeSensorRest: defineSeries("brake", "V", "wheelCylinderSensorV"),
  coolantTemperature: defineSeries("coolant", "°C", "coolantC", {
    maxValue: MAX_COOLANT_C,
  }),
};

export const isPastLimit = (series, value) => {
  const { minValue, maxValue } = CONDITION_SERIES[series];
  return value < (minValue ?? -Infinity) || value > (maxValue ?? Infinity);
};
