import { UNKNOWN_VALUE_TEXT } from "../../utils/numberFormat";

// Economy grows without bound as the fuel rate nears 0; the car's own gauge stops here too.
const MAX_SHOWN_ECONOMY = 99;

const formatCappedEconomy = (formatter, mpg) => {
  if (formatter.convertToDisplay("economyMpg", mpg) > MAX_SHOWN_ECONOMY)
    return `${MAX_SHOWN_ECONOMY}+`;
  return formatter.formatValue("economyMpg", mpg, {
    fractionDigits: formatter.unitSystem === "metric" ? 1 : 0,
  });
};

export const formatInstantEconomy = (
  formatter,
  { motion, engineOn, instantMpg },
) =>
  motion === "moving" && engineOn === false
    ? "EV"
    : formatCappedEconomy(formatter, instantMpg);

export const formatTripEconomy = (formatter, { distanceMi, fuelGal, mpg }) => {
  if (!distanceMi) return UNKNOWN_VALUE_TEXT;
  return fuelGal === 0 ? "EV" : formatCappedEconomy(formatter, mpg);
};
