import { createStore } from "zustand/vanilla";
import { MS_PER_MINUTE } from "../../utils/units";

// Time to open the app, switch to navigation and turn the car on.
const CONNECTING_STANDBY_MS = 2 * MS_PER_MINUTE;
// After these ends of a trip, a car may still be on and drive off.
const STANDBY_MS_BY_END_REASON = {
  idle: 30 * MS_PER_MINUTE,
  carChanged: CONNECTING_STANDBY_MS,
  noData: CONNECTING_STANDBY_MS,
};
// Android often fails the first attempt. After two in a row, the car is not nearby.
const MAX_FAILURE_COUNT = 2;

/**
 * Standby is the limited time without a trip in which one is expected. Like a
 * trip, it keeps location updates and the connection running in the background.
 */
export const createStandby = (deadlines) => {
  const isActiveStore = createStore(() => false);
  let cancelTimeout = null;
  let failureCount = 0;

  const stop = () => {
    cancelTimeout?.();
    isActiveStore.setState(false);
  };

  const start = (durationMs) => {
    cancelTimeout?.();
    failureCount = 0;
    cancelTimeout = deadlines.schedule(stop, durationMs);
    isActiveStore.setState(true);
  };

  return {
    isActive: isActiveStore.getState,
    subscribe: isActiveStore.subscribe,
    stop,
    handleConnecting: () => start(CONNECTING_STANDBY_MS),
    handleAttemptEnded: ({ outcome, wasConnected }) => {
      if (outcome === "ignitionOff") {
        failureCount = 0;
        if (wasConnected) stop();
        return;
      }
      failureCount = wasConnected ? 1 : failureCount + 1;
      if (failureCount >= MAX_FAILURE_COUNT) stop();
    },
    handleTripEnded: (reason) => {
      if (reason in STANDBY_MS_BY_END_REASON)
        start(STANDBY_MS_BY_END_REASON[reason]);
      else stop();
    },
  };
};
