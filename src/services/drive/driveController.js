import { createDeadlineScheduler } from "../../utils/deadlineScheduler";
import { UserError } from "../../utils/userError";
import { identifySavedCar } from "./connection/carIdentification";
import { createConnectionPolicy } from "./connectionPolicy";
import { createDrivePipeline } from "./drivePipeline";
import { subscribeDrivingEffects } from "./drivingEffects";
import { createLiveStore } from "./liveStore";
import { createLocationTracker } from "./locationTracker";
import { createStandby } from "./standby";
import { createTripStorage } from "./storage/tripStorage";

const NOT_CONNECTED_MESSAGE =
  "Turn the car on and wait for the adapter to connect, then try again.";

/**
 * Records trips from the adapter in `preferences`, for the life of the
 * process. `onDataChanged` is awaited after a trip is saved.
 */
export const createDriveController = ({
  platform,
  database,
  preferences,
  adapterLog,
  onDataChanged,
}) => {
  const { adapterLink, appState, clock } = platform;
  const deadlines = createDeadlineScheduler(clock);
  const liveStore = createLiveStore(adapterLog.recordUnexpectedError);
  const standby = createStandby(deadlines);
  const readingListeners = new Set();

  // Timers may be stopped, so every event also advances the deadlines.
  const handlePlatformEvent = () => {
    recorder.refresh();
    deadlines.runDueCallbacks();
  };

  const handleCarDeleted = (carId) => {
    if (liveStore.getState().carId !== carId) return;
    recorder.endTrip("carDeleted");
    policy.reconnect();
  };

  const location = createLocationTracker({
    platform,
    deadlines,
    onChange: handlePlatformEvent,
  });
  const tripStorage = createTripStorage({
    database,
    platform,
    deadlines,
    liveStore,
    adapterLog,
    onDataChanged,
    onFailureChange: handlePlatformEvent,
    onCarDeleted: handleCarDeleted,
  });
  const { recorder, connectionLoop } = createDrivePipeline({
    platform,
    preferences,
    deadlines,
    liveStore,
    adapterLink,
    adapterLog,
    identifyCar: (session) =>
      identifySavedCar({ database, platform, preferences }, session),
    location,
    tripStorage,
    onReading: (reading) =>
      readingListeners.forEach((listener) => listener(reading)),
    onTripEnded: standby.handleTripEnded,
    onAttemptEnded: standby.handleAttemptEnded,
  });
  const policy = createConnectionPolicy({
    appState,
    preferences,
    liveStore,
    recorder,
    connectionLoop,
    location,
    standby,
  });

  return {
    liveStore,
    /** Cleans up after the previous process, then starts connecting. */
    initialize: async () => {
      location.stopLeftoverUpdates();
      await tripStorage.closeInterruptedTrips();
      appState.subscribe(handlePlatformEvent);
      subscribeDrivingEffects({ liveStore, platform, preferences });
      policy.start();
    },
    connect: policy.connect,
    disconnect: policy.disconnect,
    startTrip: recorder.startTripIfStopped,
    endTrip: recorder.endTripIfStopped,
    /** Calls `callback({ session, capabilities, carId })`. Its requests take turns with polling. */
    runWithSession: async (callback) => {
      const connection = connectionLoop.getConnection();
      if (connection === null) throw new UserError(NOT_CONNECTED_MESSAGE);
      return callback(connection);
    },
    subscribeToReadings: (listener) => {
      readingListeners.add(listener);
      return () => readingListeners.delete(listener);
    },
  };
};
