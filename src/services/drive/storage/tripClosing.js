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
import { getLiveTotals } from "../../trips/tripTotals";

/**
 * Moves the recording `trip` to `state`, "ended" or "interrupted", from its
 * latest checkpoint and in one transaction. Resolves to false when the trip is
 * discarded instead, because the car never moved.
 */
export const closeTrip = ({ database, platform }, trip, state) =>
  database.transact(async (transaction) => {
    const checkpoint = await getTripCheckpoint(transaction, trip.id);
    if (
      checkpoint === null ||
      getLiveTotals(checkpoint.totals).distanceMi === 0
    ) {
      await deleteTrip(transaction, trip.id);
      return false;
    }
    const { endT, totals, healthResult } = checkpoint;
    const storage = { database: transaction, platform };
    await deleteSamplesAfter(transaction, trip.id, endT);
    const completedTrip = await completeTrip(storage, {
      trip,
      // Read again, since the fuel price may have changed during the trip.
      car: await getCar(transaction, trip.carId),
      totals,
      samples: await listSamples(transaction, trip.id),
      // endT is monotonic, so setting the phone's clock back leaves the duration intact.
      endAt: trip.startAt + endT,
      state,
    });
    await saveTripHealth(storage, {
      trip: completedTrip,
      result: healthResult,
    });
    await deleteTripCheckpoint(transaction, trip.id);
    return true;
  });
