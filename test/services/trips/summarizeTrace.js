import { summarizeTrip } from "../../../src/services/trips/tripSummary";
import { buildCar } from "../../helpers/builders";
import {
  buildTrace,
  reduceSamples,
  TEST_PROFILE,
} from "../../helpers/sampleTraces";

/** Returns the Trip columns for the `phases` of buildTrace. `car` and `profile` hold overrides. */
export const summarizeTrace = (phases, { rateHz, car, profile } = {}) => {
  const fullProfile = { ...TEST_PROFILE, ...profile };
  return summarizeTrip({
    totals: reduceSamples(buildTrace(phases, rateHz), fullProfile),
    car: buildCar(car),
    profile: fullProfile,
  });
};

export const KMH_PER_MPH = 1.609344;

/** A phase of 1 mi at 30 mph on 0.02 gal. */
export const ONE_MILE = {
  durationSec: 120,
  speedKmh: 30 * KMH_PER_MPH,
  fuelRateLph: 0.6 * 3.785411784,
};
