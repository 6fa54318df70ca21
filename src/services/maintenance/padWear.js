import { sumTripUsage } from "../../database/tripUsageRepository";

export const BRAKE_PADS_KEY = "brakePads";
// The mean of the recorded fleet trips. docs/car-health.md has the calibration.
const AVERAGE_FRICTION_KJ_PER_MI = 34;
// Assumed for an average hybrid driver: no measured pad wear is available.
const AVERAGE_PAD_LIFE_MI = 100_000;
export const PAD_LIFE_ENERGY_KJ =
  AVERAGE_FRICTION_KJ_PER_MI * AVERAGE_PAD_LIFE_MI;

/** Returns the later of the driver's entry and the last pad service as `{ at, wearPct }`, or null. */
const getKnownWear = (part, lastService) => {
  if (lastService && lastService.at >= (part.wearSetAt ?? -Infinity))
    return { at: lastService.at, wearPct: 0 };
  return part.wearPct === null
    ? null
    : { at: part.wearSetAt, wearPct: part.wearPct };
};

/**
 * Estimates the wear of the brake pad `part`. `addedWearPct` comes from the
 * trips since the wear was last known, or from all trips if it never was; in
 * that case the total, `wearPct`, is null.
 */
export const estimatePadWear = async (database, part, lastService) => {
  const knownWear = getKnownWear(part, lastService);
  const { frictionEnergyKj } = await sumTripUsage(database, {
    carId: part.carId,
    fromAt: knownWear?.at ?? 0,
  });
  const addedWearPct = (frictionEnergyKj / PAD_LIFE_ENERGY_KJ) * 100;
  return {
    addedWearPct,
    wearPct: knownWear && Math.min(knownWear.wearPct + addedWearPct, 100),
  };
};
