export const KM_PER_MILE = 1.609344;
export const LITERS_PER_GALLON = 3.785411784;
export const LITERS_PER_IMPERIAL_GALLON = 4.54609;
export const KPA_PER_PSI = 6.894757;
export const METERS_PER_FOOT = 0.3048;
export const STANDARD_GRAVITY_MPS2 = 9.80665;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

// Money is stored in hundredths, and fuel prices in thousandths, of the currency unit.
export const MINOR_PER_CURRENCY_UNIT = 100;
export const MILLI_PER_CURRENCY_UNIT = 1000;

export const convertMphToKmh = (speedMph) => speedMph * KM_PER_MILE;

export const convertKmToMiles = (distanceKm) => distanceKm / KM_PER_MILE;

export const convertKmhToMps = (speedKmh) => speedKmh / 3.6;

export const convertLitersToGallons = (volumeL) => volumeL / LITERS_PER_GALLON;
