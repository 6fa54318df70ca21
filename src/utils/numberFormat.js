export const UNKNOWN_VALUE_TEXT = "–";

// Constructing an Intl.NumberFormat is slow on Hermes, and Drive formats several values per reading.
const numberFormatsByDigits = new Map();

const getNumberFormat = (minimumFractionDigits, maximumFractionDigits) => {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  if (!numberFormatsByDigits.has(key)) {
    numberFormatsByDigits.set(
      key,
      new Intl.NumberFormat("en-US", {
        minimumFractionDigits,
        maximumFractionDigits,
      }),
    );
  }
  return numberFormatsByDigits.get(key);
};

/** Formats `value` with digit grouping, or returns a dash when it is not a finite number. */
export const formatNumber = (
  value,
  maxFractionDigits = 0,
  minFractionDigits = maxFractionDigits,
) => {
  if (!Number.isFinite(value)) return UNKNOWN_VALUE_TEXT;
  // A small negative value would otherwise read "-0".
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** maxFractionDigits;
  return getNumberFormat(minFractionDigits, maxFractionDigits).format(
    roundsToZero ? 0 : value,
  );
};

/** Formats `share`, from 0 to 1, as a whole percentage. */
export const formatShare = (share) =>
  Number.isFinite(share) ? `${formatNumber(share * 100)}%` : UNKNOWN_VALUE_TEXT;

/** Returns "1 trip" or "2 trips". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
