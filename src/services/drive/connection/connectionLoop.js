import { updateLiveState } from "../liveStore";
import { createCancellableLink } from "./cancellableLink";
import { getRetryDelayMs } from "./retryDelay";

/**
 * Repeats `runConnection` from `start(deviceId)` until `stop()`, and keeps
 * `connectionStatus` and `connectionProblem` in `liveStore`. A retry leaves
 * both unchanged until it has an outcome, so that the screen does not flicker.
 */
export const createConnectionLoop = ({
  adapterLink,
  clock,
  deadlines,
  liveStore,
  recorder,
  runConnection,
  onAttemptEnded,
}) => {
  let activeLink = null;
  let connection = null;
  let failureCount = 0;
  let skipRetryDelay = null;
  let pendingDisconnect = Promise.resolve();

  const setStatus = (connectionStatus, connectionProblem = null) =>
    updateLiveState(liveStore, { connectionStatus, connectionProblem });

  const handleConnected = (newConnection) => {
    connection = newConnection;
    failureCount = 0;
    setStatus("connected");
  };

  const handleOutcome = (outcome) => {
    const wasConnected = connection !== null;
    connection = null;
    failureCount += 1;
    if (outcome === "ignitionOff") {
      setStatus("ignitionOff");
      recorder.handleIgnitionOff();
    } else {
      setStatus(
        recorder.isRecording() ? "reconnecting" : "disconnected",
        outcome,
      );
      recorder.detachCar();
    }
    onAttemptEnded?.({ outcome, wasConnected });
  };

  const waitBeforeRetry = (delayMs) =>
    new Promise((resolve) => {
      const cancelDeadline = deadlines.schedule(resolve, delayMs);
      skipRetryDelay = () => {
        cancelDeadline();
        resolve();
      };
    });

  const runAttempts = async (link, deviceId) => {
    await pendingDisconnect;
    let previousOutcome = null;
    while (!link.isCancelled()) {
      const startMs = clock.getMonotonicMs();
      const outcome = await runConnection({
        adapterLink: link,
        deviceId,
        onConnected: handleConnected,
      });
      if (link.isCancelled()) return;
      handleOutcome(outcome);
      const delayMs = getRetryDelayMs({
        outcome,
        previousOutcome,
        failureCount,
        attemptDurationMs: clock.getMonotonicMs() - startMs,
        isRecording: recorder.isRecording(),
      });
      previousOutcome = outcome;
      if (delayMs > 0 && !link.isCancelled()) await waitBeforeRetry(delayMs);
    }
  };

  /** Starts connecting. A loop that is waiting to retry does so at once. */
  const start = (deviceId) => {
    if (connection !== null) return;
    failureCount = 0;
    skipRetryDelay?.();
    if (activeLink === null) {
      activeLink = createCancellableLink(adapterLink);
      runAttempts(activeLink, deviceId);
    }
    setStatus(recorder.isRecording() ? "reconnecting" : "connecting");
  };

  /** Resolves when the adapter is disconnected. */
  const stop = () => {
    if (activeLink !== null) {
      pendingDisconnect = Promise.all([pendingDisconnect, activeLink.cancel()]);
      activeLink = null;
      connection = null;
      skipRetryDelay?.();
      setStatus("disconnected");
      recorder.detachCar();
    }
    return pendingDisconnect;
  };

  liveStore.subscribe(
    ({ isRecording, connectionStatus, connectionProblem }) => {
      if (!isRecording && connectionStatus === "reconnecting") {
        setStatus("disconnected", connectionProblem);
      }
    },
  );

  return {
    start,
    stop,
    /** Returns `{ session, capabilities, carId }` while connected, else null. */
    getConnection: () => connection,
  };
};
