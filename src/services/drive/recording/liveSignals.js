import { convertKmToMiles, convertLitersToGallons } from "../../../utils/units";
import { calculateMpg } from "../../trips/economy";

/** Returns Infinity while the car moves without fuel, as in fuel cut, and null when unknown. */
const calculateInstantMpg = ({ speedKmh, fuelRateLph }) => {
  if (speedKmh === null || fuelRateLph === null) return null;
  if (speedKmh > 0 && fuelRateLph === 0) return Infinity;
  return calculateMpg(
    convertKmToMiles(speedKmh),
    convertLitersToGallons(fuelRateLph),
  );
};

/** Returns the live fields that describe the car, with or without a trip. */
export const selectLiveSignals = ({ signals, motion }) => ({
  motion,
  speedKmh: signals.speedKmh,
  instantMpg: calculateInstantMpg(signals),
  socPct: signals.socPct,
  coolantC: signals.coolantC,
  pedalPct: signals.pedalPct,
  engineOn: signals.engineOn,
});
