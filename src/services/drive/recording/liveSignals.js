import { convertKmToMiles, convertLitersToGallons } from "../../../utils/units";
import { calculateMpg } from "../../trips/economy";

const calculateInstantMpg = ({ speedKmh, fuelRateLph }) =>
  speedKmh === null || fuelRateLph === null
    ? null
    : calculateMpg(
        convertKmToMiles(speedKmh),
        convertLitersToGallons(fuelRateLph),
      );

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
