import { insertSamples } from "../../src/database/sampleRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { createHardBrakeDetector } from "../../src/services/drive/cues/hardBrakeDetector";
import { completeTrip } from "../../src/services/trips/tripCompletion";
import { buildRecordingTrip } from "../../src/services/trips/tripSummary";
import {
  addSampleToTotals,
  createTripTotals,
} from "../../src/services/trips/tripTotals";
import { getModelProfile } from "../../src/services/vehicle/modelTable";
import { generateMotionStates } from "./driverModel";
import { generateSamples } from "./powertrainModel";

/**
 * Returns `{ samples, totals }` of `car` driving `plan`, through the app's
 * hard-brake detector and totals reducer. The result can be saved repeatedly.
 */
export const generateRecording = (
  { car, plan, sampleIntervalSec = 1 },
  random,
) => {
  const profile = getModelProfile(car);
  const detector = createHardBrakeDetector(profile);
  const motionStates = generateMotionStates(plan, random);
  const samples = generateSamples(motionStates, profile, plan).filter(
    (_, index) => index % sampleIntervalSec === 0,
  );
  let totals = createTripTotals();
  for (const sample of samples) {
    sample.hardBrakeEvent = detector.update(sample).hardBrakeEvent;
    totals = addSampleToTotals(totals, sample, profile);
  }
  return { samples, totals };
};

/**
 * Saves `recording` as an ended trip of `car` at the `startAt`, `utcOffsetMin`
 * and `fuelPriceMilli` of `plan`, and returns the Trip.
 */
export const saveRecording = async (
  { database, platform },
  { car, plan, recording: { samples, totals }, shouldStoreSamples },
) => {
  const trip = await insertTrip(
    database,
    buildRecordingTrip({
      id: platform.createId(),
      carId: car.id,
      startAt: plan.startAt,
      utcOffsetMin: plan.utcOffsetMin,
      fuelSource: "fuelVolumeRate",
    }),
  );
  if (shouldStoreSamples) await insertSamples(database, trip.id, samples);
  return completeTrip(
    { database, platform },
    {
      trip,
      car: { ...car, fuelPriceMilli: plan.fuelPriceMilli },
      totals,
      samples,
      endAt: plan.startAt + samples.at(-1).t,
      state: "ended",
    },
  );
};
