import { z } from "zod";
import { MAX_CALENDAR_DATE } from "./calendarDates";
import { parseDecimalCandidates } from "./decimalText";
import { formatNumber } from "./numberFormat";

const MAX_NUMBER_TEXT_LENGTH = 24;
const DIGIT_GROUP_LENGTH = 3;
// The first Toyota hybrid was sold in 1997.
const MIN_FORM_DATE = "1997-01-01";

const roundToDigits = (value, fractionDigits) =>
  Number(value.toFixed(fractionDigits));

/** Returns `{ value }` for the number in `text`, or `{ message }` naming what is wrong. */
const readNumber = (text, { min, max, fractionDigits }) => {
  if (text === "") return { message: "Enter a number." };
  const candidates =
    text.length > MAX_NUMBER_TEXT_LENGTH ? [] : parseDecimalCandidates(text);
  const rangeText = `from ${formatNumber(min, fractionDigits, 0)} to ${formatNumber(max, fractionDigits, 0)}`;
  if (candidates.length === 0)
    return { message: `Enter a number ${rangeText}.` };

  // "3,799" is a decimal in a field with three decimals, and "45,000" a whole
  // number in a field with none. In other fields either reading is plausible.
  const [decimalValue, groupedValue = decimalValue] = candidates;
  if (
    candidates.length > 1 &&
    fractionDigits > 0 &&
    fractionDigits < DIGIT_GROUP_LENGTH
  ) {
    return {
      message: `“${text}” could mean ${groupedValue} or ${decimalValue.toFixed(fractionDigits)}. Type the one you mean.`,
    };
  }
  const value = fractionDigits === 0 ? groupedValue : decimalValue;
  if (value !== roundToDigits(value, fractionDigits)) {
    return {
      message:
        fractionDigits === 0
          ? "Enter a whole number."
          : `Round it, for example to ${value.toFixed(fractionDigits)}.`,
    };
  }
  return value < min || value > max
    ? { message: `Enter a number ${rangeText}.` }
    : { value };
};

/**
 * Returns a zod schema from typed text to a number between `min` and `max`.
 * Empty text is null when `isOptional`. `ignoredText`, such as the currency
 * symbol, may be typed along with the number.
 */
export const buildNumberSchema = ({
  min,
  max,
  fractionDigits = 0,
  isOptional = false,
  ignoredText = "",
}) =>
  z.string().transform((typedText, context) => {
    const text = typedText.replace(ignoredText, "").trim();
    if (text === "" && isOptional) return null;
    const { value, message } = readNumber(text, { min, max, fractionDigits });
    if (message) context.addIssue({ code: "custom", message });
    return message ? z.NEVER : value;
  });

/**
 * Returns a zod schema from text typed in the units of `formatter` to the
 * stored value of `quantity`. `min` and `max` are stored values.
 */
export const buildQuantitySchema = (
  formatter,
  quantity,
  {
    min,
    max,
    isOptional,
    fractionDigits = formatter.getMaxFractionDigits(quantity),
  },
) => {
  // L/100 km falls as MPG rises, so either limit can become the lower one.
  const displayLimits = [min, max].map((limit) =>
    roundToDigits(formatter.convertToDisplay(quantity, limit), fractionDigits),
  );
  const smallestDisplayValue = min > 0 ? 10 ** -fractionDigits : 0;
  return buildNumberSchema({
    min: Math.max(Math.min(...displayLimits), smallestDisplayValue),
    max: Math.max(...displayLimits),
    fractionDigits,
    isOptional,
    ignoredText: formatter.currencySymbol,
  }).transform((displayValue) => {
    const storedValue = formatter.convertFromDisplay(quantity, displayValue);
    // A rounded display limit can convert to a value just outside the stored range.
    return storedValue === null
      ? null
      : Math.min(Math.max(storedValue, min), max);
  });
};

/** Returns a zod schema for trimmed text. Empty text fails with `requiredMessage`, when given. */
export const buildTextSchema = ({ maxLength, requiredMessage }) =>
  z
    .string()
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(
      maxLength,
      `Keep it to ${formatNumber(maxLength)} characters or fewer.`,
    );

/** A calendar date from the date picker, whose years are unbounded on iOS. */
export const formDateSchema = z.iso
  .date("Choose a date.")
  .refine(
    (date) => date >= MIN_FORM_DATE && date <= MAX_CALENDAR_DATE,
    "Check the year.",
  );
