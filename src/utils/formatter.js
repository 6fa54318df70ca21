import { DISPLAY_UNITS } from "./displayUnits";
import { formatNumber, UNKNOWN_VALUE_TEXT } from "./numberFormat";

/**
 * Returns the functions that show and read quantities in the user's units.
 * `quantity` is a key of a DISPLAY_UNITS table, such as "distanceMi". A null
 * value formats as a dash. `fractionDigits` overrides the unit's precision.
 */
export const createFormatter = ({ unitSystem, currencySymbol }) => {
  const units = DISPLAY_UNITS[unitSystem];
  // A symbol that ends in a letter takes a no-break space: "CHF 0.80".
  const currencyPrefix = currencySymbol.replace(/\p{L}$/u, "$&\u00A0");

  const convertToDisplay = (quantity, storedValue) =>
    storedValue === null ? null : units[quantity].convertToDisplay(storedValue);

  const convertFromDisplay = (quantity, displayValue) =>
    displayValue === null
      ? null
      : units[quantity].convertFromDisplay(displayValue);

  /** Returns the unit alone: "mi", "$/gal". */
  const getUnitLabel = (quantity) => {
    const { isCurrency, label } = units[quantity];
    return isCurrency ? `${currencySymbol}${label}` : label;
  };

  /** Returns the number alone: "1,234.5". */
  const formatValue = (quantity, storedValue, { fractionDigits } = {}) =>
    formatNumber(
      convertToDisplay(quantity, storedValue),
      fractionDigits ?? units[quantity].maxFractionDigits,
      fractionDigits ?? units[quantity].minFractionDigits,
    );

  /** Returns the number with its unit: "1,234.5 mi", "-$0.80". */
  const formatQuantity = (quantity, storedValue, options) => {
    const { isCurrency, label } = units[quantity];
    const text = formatValue(quantity, storedValue, options);
    if (text === UNKNOWN_VALUE_TEXT) return text;
    if (!isCurrency) return `${text} ${label}`;
    const sign = text.startsWith("-") ? "-" : "";
    return `${sign}${currencyPrefix}${text.slice(sign.length)}${label}`;
  };

  /** Returns the initial text of a form field: no grouping, and empty for null. */
  const formatFieldText = (quantity, storedValue, options) =>
    storedValue === null
      ? ""
      : formatValue(quantity, storedValue, options).replaceAll(",", "");

  /** Returns the economy of a trip or a period, which has no MPG when `fuelGal` is 0. */
  const formatEconomy = ({ mpg, fuelGal }) =>
    fuelGal === 0 ? "All electric" : formatQuantity("economyMpg", mpg);

  return {
    unitSystem,
    currencySymbol,
    getMaxFractionDigits: (quantity) => units[quantity].maxFractionDigits,
    convertToDisplay,
    convertFromDisplay,
    getUnitLabel,
    formatValue,
    formatQuantity,
    formatFieldText,
    formatEconomy,
  };
};
