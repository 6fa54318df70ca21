import { listRecordingTrips } from "../../../database/tripRepository";
import { updateLiveState } from "../liveStore";
import { closeTrip } from "./tripClosing";
import { createTripWriter } from "./tripWriter";
import { createWriteRetrier } from "./writeRetrier";

/** The recorder's only access to the database. A failed write is retried until it succeeds. */
export const createTripStorage = ({
  database,
  platform,
  deadlines,
  liveStore,
  adapterLog,
  onDataChanged,
  onFailureChange,
  onCarDeleted,
}) => {
  const retrier = createWriteRetrier({
    deadlines,
    adapterLog,
    onFailureChange,
  });

  const onTripSaved = async (tripId) => {
    await onDataChanged();
    updateLiveState(liveStore, { lastSavedTripId: tripId });
  };

  return {
    hasFailedWrite: retrier.hasFailedWrite,
    openTripWriter: (car, getProgress) =>
      createTripWriter({
        database,
        platform,
        retrier,
        car,
        getProgress,
        onTripSaved,
        onCarDeleted,
      }),
    /** Must be called before the first trip of this process starts. */
    closeInterruptedTrips: async () => {
      for (const trip of await listRecordingTrips(database)) {
        await retrier.submit(async () => {
          await closeTrip({ database, platform }, trip, "interrupted");
          await onDataChanged();
        });
      }
    },
  };
};
