import { sum } from "simple-statistics";
import { sumField } from "../../utils/fieldStatistics";
import {
  MILLI_PER_CURRENCY_UNIT,
  MINOR_PER_CURRENCY_UNIT,
} from "../../utils/units";

const MILLI_PER_MINOR = MILLI_PER_CURRENCY_UNIT / MINOR_PER_CURRENCY_UNIT;

const roundToMinor = (amountMilli) => Math.round(amountMilli / MILLI_PER_MINOR);

/** Returns null when `fuelGal` is unknown, or 0 as on an all-electric trip. */
export const calculateMpg = (distanceMi, fuelGal) =>
  fuelGal > 0 ? distanceMi / fuelGal : null;

export const calculateFuelCostMinor = (fuelGal, fuelPriceMilli) =>
  fuelGal === null ? null : roundToMinor(fuelGal * fuelPriceMilli);

/**
 * Returns `{ gallonsSaved, moneySavedMinor }` of `trips` against their
 * baselines, each trip at its own price. Extra fuel is negative. Both are null
 * when no trip has a baseline.
 */
export const calculateSavings = (trips) => {
  const ratedTrips = trips.filter((trip) => trip.baselineGal !== null);
  if (ratedTrips.length === 0) {
    return { gallonsSaved: null, moneySavedMinor: null };
  }
  const getSavedGal = (trip) => trip.baselineGal - trip.fuelGal;
  return {
    gallonsSaved: sum(ratedTrips.map(getSavedGal)),
    moneySavedMinor: roundToMinor(
      sum(ratedTrips.map((trip) => getSavedGal(trip) * trip.fuelPriceMilli)),
    ),
  };
};

/** Returns the totals that a month and a week of `trips` share. MPG is total miles over total gallons. */
export const summarizeEconomy = (trips) => {
  const fuelGal = sumField(trips, "fuelGal");
  return {
    tripCount: trips.length,
    distanceMi: sumField(trips, "distanceMi") ?? 0,
    fuelGal,
    mpg: calculateMpg(sumField(trips, "meteredDistanceMi"), fuelGal),
    ...calculateSavings(trips),
  };
};
