import {
  KM_PER_MILE,
  KPA_PER_PSI,
  LITERS_PER_GALLON,
  LITERS_PER_IMPERIAL_GALLON,
  METERS_PER_FOOT,
  MILLI_PER_CURRENCY_UNIT,
  MINOR_PER_CURRENCY_UNIT,
} from "./units";

/** Returns a unit whose displayed value is the stored value times `factor`. */
const defineUnit = (
  label,
  factor,
  maxFractionDigits,
  minFractionDigits = 0,
) => ({
  label,
  minFractionDigits,
  maxFractionDigits,
  isCurrency: false,
  convertToDisplay: (storedValue) => storedValue * factor,
  convertFromDisplay: (displayValue) => displayValue / factor,
});

const defineCurrencyUnit = (label, factor, maxFractionDigits) => ({
  ...defineUnit(label, factor, maxFractionDigits, 2),
  isCurrency: true,
  convertFromDisplay: (displayValue) => Math.round(displayValue / factor),
});

// MPG and L/100 km are reciprocal, so one function converts in both directions.
const invertEconomy = (value) =>
  (100 * LITERS_PER_GALLON) / KM_PER_MILE / value;

const US_UNITS = {
  distanceMi: defineUnit("mi", 1, 1),
  speedKmh: defineUnit("mph", 1 / KM_PER_MILE, 0),
  speedMph: defineUnit("mph", 1, 0),
  volumeGal: defineUnit("gal", 1, 2, 2),
  economyMpg: defineUnit("MPG", 1, 1),
  temperatureC: {
    ...defineUnit("°F", 1, 0),
    convertToDisplay: (celsius) => celsius * 1.8 + 32,
    convertFromDisplay: (fahrenheit) => (fahrenheit - 32) / 1.8,
  },
  pressureKpa: defineUnit("psi", 1 / KPA_PER_PSI, 0),
  radiusM: defineUnit("ft", 1 / METERS_PER_FOOT, 0),
  moneyMinor: defineCurrencyUnit("", 1 / MINOR_PER_CURRENCY_UNIT, 2),
  fuelPriceMilli: defineCurrencyUnit("/gal", 1 / MILLI_PER_CURRENCY_UNIT, 3),
  costPerMileMinor: defineCurrencyUnit("/mi", 1 / MINOR_PER_CURRENCY_UNIT, 2),
};

const UK_UNITS = {
  ...US_UNITS,
  volumeGal: defineUnit("L", LITERS_PER_GALLON, 2, 2),
  economyMpg: defineUnit(
    "MPG",
    LITERS_PER_IMPERIAL_GALLON / LITERS_PER_GALLON,
    1,
  ),
  temperatureC: defineUnit("°C", 1, 0),
  radiusM: defineUnit("m", 1, 0),
  fuelPriceMilli: defineCurrencyUnit(
    "/L",
    1 / MILLI_PER_CURRENCY_UNIT / LITERS_PER_GALLON,
    3,
  ),
};

const METRIC_UNITS = {
  ...UK_UNITS,
  distanceMi: defineUnit("km", KM_PER_MILE, 1),
  speedKmh: defineUnit("km/h", 1, 0),
  speedMph: defineUnit("km/h", KM_PER_MILE, 0),
  economyMpg: {
    ...defineUnit("L/100 km", 1, 1, 1),
    convertToDisplay: invertEconomy,
    convertFromDisplay: invertEconomy,
  },
  pressureKpa: defineUnit("kPa", 1, 0),
  costPerMileMinor: defineCurrencyUnit(
    "/km",
    1 / MINOR_PER_CURRENCY_UNIT / KM_PER_MILE,
    2,
  ),
};

/** Display units by unit system and quantity. A quantity's name ends in its stored unit. */
export const DISPLAY_UNITS = {
  us: US_UNITS,
  uk: UK_UNITS,
  metric: METRIC_UNITS,
};
