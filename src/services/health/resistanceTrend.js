import { getFieldMedian } from "../../utils/fieldStatistics";
import { MS_PER_DAY } from "../../utils/units";

// Resistance changes by about 2% per °C, so temperature explains at most 10% within a band.
export const TEMPERATURE_BAND_WIDTH_C = 5;
// Single trips scatter by 9%, so each end of the comparison is a median.
export const COMPARED_READING_COUNT = 5;
// A pack does not age measurably in less time.
const MIN_COMPARISON_SPAN_MS = 30 * MS_PER_DAY;
// More than the band's width and the scatter can explain together.
const RISING_RESISTANCE_SHARE = 0.25;

/** Returns the lower bound of the temperature band of `battTempC`, or null when it is unknown. */
export const getTemperatureBandC = (battTempC) =>
  battTempC === null
    ? null
    : Math.floor(battTempC / TEMPERATURE_BAND_WIDTH_C) *
      TEMPERATURE_BAND_WIDTH_C;

/**
 * Compares the `oldestReadings` and `newestReadings` of one temperature band.
 * Returns `{ changeShare, limitMOhm, isRising }`, or null while the two
 * groups are too small, overlap or lie too close together.
 */
export const compareResistances = (oldestReadings, newestReadings) => {
  if (oldestReadings.length < COMPARED_READING_COUNT) return null;
  const baselineEndAt = Math.max(...oldestReadings.map(({ at }) => at));
  if (newestReadings.some(({ at }) => at <= baselineEndAt)) return null;
  const spanMs =
    getFieldMedian(newestReadings, "at") - getFieldMedian(oldestReadings, "at");
  if (spanMs < MIN_COMPARISON_SPAN_MS) return null;

  const baselineMOhm = getFieldMedian(oldestReadings, "resistanceMOhm");
  const changeShare =
    getFieldMedian(newestReadings, "resistanceMOhm") / baselineMOhm - 1;
  return {
    changeShare,
    limitMOhm: baselineMOhm * (1 + RISING_RESISTANCE_SHARE),
    isRising: changeShare > RISING_RESISTANCE_SHARE,
  };
};
