import { createDeadlineScheduler } from "../../utils/deadlineScheduler";
import { UserError } from "../../utils/userError";
import { identifySavedCar } from "./connection/carIdentification";
import { createDrivePipeline } from "./drivePipeline";
import { createKeepAwakeLock } from "./keepAwakeLock";
import { createLiveStore, updateLiveState } from "./liveStore";
import { createLocationTracker } from "./locationTracker";
import { createStandby } from "./standby";
import { createTripStorage } from "./storage/tripStorage";

/**
 * Records trips from the adapter in `preferences`, for the life of the
 * process. It decides when the connection, location updates and keep-awake run.
 * `onDataChanged` is awaited after a trip is saved.
 */
export const createDriveController = ({
  platform,
  database,
  preferences,
  adapterLog,
  onDataChanged,
}) => {
  const { appState, clock, keepAwake, reminderScheduler } = platform;
  const deadlines = createDeadlineScheduler(clock);
  const liveStore = createLiveStore();
  const setKeepAwake = createKeepAwakeLock(keepAwake);
  const readingListeners = new Set();
  // True from disconnect() until connect(), as while Pairing uses the adapter.
  let isPaused = false;

  const location = createLocationTracker({
    platform,
    deadlines,
    onChange: () => handlePlatformEvent(),
  });
  const standby = createStandby({
    deadlines,
    onChange: () => updateBackgroundWork(),
  });
  const tripStorage = createTripStorage({
    database,
    platform,
    deadlines,
    liveStore,
    onDataChanged,
    onFailureChange: () => recorder.refresh(),
    onCarDeleted: (carId) => handleCarDeleted(carId),
  });
  const { recorder, connectionLoop } = createDrivePipeline({
    platform,
    preferences,
    deadlines,
    liveStore,
    adapterLink: platform.adapterLink,
    adapterLog,
    identifyCar: (session) =>
      identifySavedCar({ database, preferences }, session),
    location,
    tripStorage,
    onReading: (reading) =>
      readingListeners.forEach((listener) => listener(reading)),
    onTripEnded: standby.handleTripEnded,
    onAttemptEnded: standby.handleAttemptEnded,
  });

  // Timers may be stopped, so every event also advances the deadlines.
  const handlePlatformEvent = () => {
    recorder.refresh();
    deadlines.runDueCallbacks();
  };

  const updateBackgroundWork = () => {
    const isNeeded = recorder.isRecording() || standby.isActive();
    location.setEnabled(isNeeded);
    if (!isNeeded && !appState.isActive()) connectionLoop.stop();
  };

  const connect = () => {
    isPaused = false;
    const { adapter } = preferences.get();
    if (adapter === null) {
      updateLiveState(liveStore, { connectionStatus: "noAdapter" });
    } else if (appState.isActive() || recorder.isRecording()) {
      if (connectionLoop.getConnection() === null) standby.handleConnecting();
      connectionLoop.start(adapter.id);
    }
  };

  /** Ends the trip of a stopped car. The trip of a moving car continues as a gap. */
  const disconnect = async () => {
    isPaused = true;
    standby.stop();
    const saving = recorder.isMoving()
      ? null
      : recorder.endTrip("disconnected");
    await Promise.all([saving, connectionLoop.stop()]);
  };

  const reconnect = () => {
    const wasPaused = isPaused;
    disconnect();
    if (!wasPaused) connect();
  };

  const handleCarDeleted = (carId) => {
    if (liveStore.getState().carId !== carId) return;
    recorder.endTrip("carDeleted");
    reconnect();
  };

  const handleLiveStateChange = (state, previousState) => {
    if (state.isRecording !== previousState.isRecording) {
      setKeepAwake(state.isRecording);
      reminderScheduler.setBannersSuppressed(state.isRecording);
      updateBackgroundWork();
    }
    const hasStopped =
      state.motion === "stopped" && previousState.motion !== "stopped";
    if (hasStopped && state.connectionProblem === "busError") connect();
  };

  const handleAppStateChange = (isActive) => {
    handlePlatformEvent();
    if (isActive && !isPaused) connect();
    updateBackgroundWork();
  };

  const initialize = async () => {
    location.stopLeftoverUpdates();
    await tripStorage.closeInterruptedTrips();
    liveStore.subscribe(handleLiveStateChange);
    preferences.store.subscribe(({ adapter }, previousValues) => {
      if (adapter?.id !== previousValues.adapter?.id) reconnect();
    });
    appState.subscribe(handleAppStateChange);
    connect();
  };

  return {
    liveStore,
    initialize,
    connect,
    disconnect,
    startTrip: recorder.startTripIfStopped,
    endTrip: recorder.endTripIfStopped,
    /** Calls `callback({ session, capabilities, carId })`. Its requests take turns with polling. */
    runWithSession: async (callback) => {
      const connection = connectionLoop.getConnection();
      if (connection === null) {
        throw new UserError(
          "Turn the car on and wait for the adapter to connect, then try again.",
        );
      }
      return callback(connection);
    },
    subscribeToReadings: (listener) => {
      readingListeners.add(listener);
      return () => readingListeners.delete(listener);
    },
  };
};
