import { updateLiveState } from "./liveStore";

/**
 * Decides when `connectionLoop` and `location` run: both during a trip or
 * standby, and the connection also while the app is visible.
 */
export const createConnectionPolicy = ({
  appState,
  preferences,
  liveStore,
  recorder,
  connectionLoop,
  location,
  standby,
}) => {
  // True from disconnect() until connect(), as while Pairing uses the adapter.
  let isPaused = false;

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
    const saving = recorder.isMoving()
      ? null
      : recorder.endTrip("disconnected");
    standby.stop();
    await Promise.all([saving, connectionLoop.stop()]);
  };

  const reconnect = () => {
    if (isPaused) return;
    disconnect();
    connect();
  };

  const handleLiveStateChange = (state, previousState) => {
    if (state.isRecording !== previousState.isRecording) updateBackgroundWork();
    const hasStopped =
      state.motion === "stopped" && previousState.motion !== "stopped";
    if (hasStopped && state.connectionProblem === "busError") connect();
  };

  const handleAppStateChange = (isActive) => {
    if (isActive && !isPaused) connect();
    updateBackgroundWork();
  };

  const start = () => {
    standby.subscribe(updateBackgroundWork);
    liveStore.subscribe(handleLiveStateChange);
    appState.subscribe(handleAppStateChange);
    preferences.store.subscribe(({ adapter }, previousValues) => {
      if (adapter?.id !== previousValues.adapter?.id) reconnect();
    });
    connect();
  };

  return { start, connect, disconnect, reconnect };
};
