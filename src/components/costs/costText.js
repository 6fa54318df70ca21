import { formatCalendarDate } from "../../utils/calendarDates";
import { formatCount } from "../../utils/numberFormat";

const WHOLE_NUMBER = { fractionDigits: 0 };

/** Returns "mile" or "km", to follow "per". */
export const getDistanceUnitName = (formatter) => {
  const unitLabel = formatter.getUnitLabel("distanceMi");
  return unitLabel === "mi" ? "mile" : unitLabel;
};

/** Returns the distance and its source: "9,840 mi by odometer". */
export const describeDistance = (
  { distanceMi, odometerDistanceMi },
  formatter,
) => {
  if (distanceMi === 0) return "No distance recorded";
  const distanceText = formatter.formatQuantity(
    "distanceMi",
    distanceMi,
    WHOLE_NUMBER,
  );
  if (odometerDistanceMi === 0) return `${distanceText} of recorded trips`;
  return odometerDistanceMi === distanceMi
    ? `${distanceText} by odometer`
    : `${distanceText} by odometer and recorded trips`;
};

export const describeMonthlyChange = (
  { monthStart, previousMonthStart, differenceMinor },
  formatter,
) => {
  const monthName = formatCalendarDate(monthStart, "MMMM");
  const previousMonthName = formatCalendarDate(previousMonthStart, "MMMM");
  if (differenceMinor === 0) {
    return `${monthName} cost the same as ${previousMonthName}`;
  }
  const amountText = formatter.formatQuantity(
    "moneyMinor",
    Math.abs(differenceMinor),
  );
  return `${monthName} cost ${amountText} ${differenceMinor > 0 ? "more" : "less"} than ${previousMonthName}`;
};

export const describeForecastBasis = (
  { fuelProjection, observedMonthCount, amountsMinor, totalMinor },
  formatter,
) => {
  const historyText = `${formatCount(observedMonthCount, "month")} of expenses, with insurance and tax renewed as they run out.`;
  if (!fuelProjection) return `Based on ${historyText}`;
  const { yearlyDistanceMi, mpg, fuelPriceMilli } = fuelProjection;
  const distanceText = formatter.formatQuantity(
    "distanceMi",
    yearlyDistanceMi,
    WHOLE_NUMBER,
  );
  const economyText = formatter.formatQuantity("economyMpg", mpg);
  const priceText = formatter.formatQuantity("fuelPriceMilli", fuelPriceMilli);
  const fuelText = `Fuel follows your recent driving: ${distanceText} a year at ${economyText} and ${priceText}.`;
  return amountsMinor.fuel === totalMinor
    ? `${fuelText} Add insurance, service and tax for the whole picture.`
    : `${fuelText} The rest follows ${historyText}`;
};
