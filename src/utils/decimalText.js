// Spaces of any kind and apostrophes only ever group digits: "1 200", "1'200".
const GROUPING_SPACE_PATTERN = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const COMMA_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const DOT_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

const matchNumber = (text, pattern) => {
  const match = pattern.exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, integerPart, fractionPart = ""] = match;
  return Number(`0${integerPart.replace(/\D/g, "")}.${fractionPart}0`);
};

/**
 * Returns every non-negative number that `text` can mean, with a comma or a
 * dot as the decimal separator: none for text that is not a number, and two,
 * the decimal reading first, for text such as "1,200".
 */
export const parseDecimalCandidates = (text) => {
  const compactText = text.trim().replace(GROUPING_SPACE_PATTERN, "");
  return [UNGROUPED_PATTERN, COMMA_GROUPED_PATTERN, DOT_GROUPED_PATTERN]
    .map((pattern) => matchNumber(compactText, pattern))
    .filter((value) => value !== null);
};
