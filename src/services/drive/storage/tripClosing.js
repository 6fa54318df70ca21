import { getCar } from "../../../database/carRepository";
import {
  deleteSamplesAfter,
  listSamples,
} from "../../../database/sampleRepository";
import {
  deleteTripCheckpoint,
  getTripCheckpoint,
} from "../../../database/tripCheckpointRepository";
import { deleteTrip } from "../../../database/tripRepository";
import { saveTripHealth } from "../../health/tripHealth";
import { completeTrip } from "../../trips/tripCompletion";
import {
  addSampleToTotals,
  createTripTotals,
  getLiveTotals,
} from "../../trips/tripTotals";
import { getModelProfile } from "../../vehicle/modelTable";

/**
 * Completes the recording `trip` at `endT` from its stored samples and
 * checkpoint, in one transaction. Resolves to the Trip, or to null when it was
 * discarded because the car never moved or has been deleted.
 */
export const closeTrip = (
  { database, platform },
  { trip, totals, endT, state },
) =>
  database.transact(async (transaction) => {
    const storage = { database: transaction, platform };
    // Read again, since the fuel price may have changed during the trip.
    const car = await getCar(transaction, trip.carId);
    if (car === null || getLiveTotals(totals).distanceMi === 0) {
      await deleteTrip(transaction, trip.id);
      return null;
    }
    await deleteSamplesAfter(transaction, trip.id, endT);
    const completedTrip = await completeTrip(storage, {
      trip,
      car,
      totals,
      samples: await listSamples(transaction, trip.id),
      // endT is monotonic, so a change of the phone's clock leaves the duration intact.
      endAt: trip.startAt + endT,
      state,
    });
    const checkpoint = await getTripCheckpoint(transaction, trip.id);
    if (checkpoint !== null) {
      await saveTripHealth(storage, {
        trip: completedTrip,
        result: checkpoint.healthResult,
      });
      await deleteTripCheckpoint(transaction, trip.id);
    }
    return completedTrip;
  });

/** Closes a `trip` that an earlier process left recording, at its last sample with car data. */
export const closeInterruptedTrip = async (storage, trip) => {
  const car = await getCar(storage.database, trip.carId);
  if (car === null) return;
  const profile = getModelProfile(car);
  const samples = await listSamples(storage.database, trip.id);
  let totals = createTripTotals();
  let endT = 0;
  for (const sample of samples) {
    totals = addSampleToTotals(
      totals,
      { ...sample, isSpeedFresh: true },
      profile,
    );
    if (!sample.isGap) endT = sample.t;
  }
  await closeTrip(storage, { trip, totals, endT, state: "interrupted" });
};
