import { createStore } from "zustand/vanilla";

/** The live fields that describe a trip, as they are while none is recorded. */
export const NO_TRIP_STATE = {
  isRecording: false,
  tripMpg: null,
  tripDistanceMi: null,
  tripFuelGal: null,
  // null, "glide" or "hardBrake".
  cue: null,
  // null or { distanceMi, mpg, fuelGal, evShare }.
  stopSummary: null,
};

const INITIAL_STATE = {
  // noAdapter, disconnected, connecting, ignitionOff, connected or reconnecting.
  connectionStatus: "noAdapter",
  // null, an AdapterError code, unknownCar, unsupportedVehicle or busError.
  connectionProblem: null,
  carId: null,
  glidePedalThresholdPct: null,
  // stopped, moving or unknown.
  motion: "unknown",
  speedKmh: null,
  instantMpg: null,
  socPct: null,
  coolantC: null,
  pedalPct: null,
  engineOn: null,
  ...NO_TRIP_STATE,
  // null, storageFailed, noCarData or locationUnavailable.
  impairment: null,
  lastSavedTripId: null,
};

/**
 * Returns the zustand store from which the Drive screen renders. Listeners run
 * inside the poll loop, so their errors go to `onListenerError` and cannot end it.
 */
export const createLiveStore = (onListenerError) => {
  const store = createStore(() => INITIAL_STATE);
  const subscribe = (listener) =>
    store.subscribe((state, previousState) => {
      try {
        listener(state, previousState);
      } catch (error) {
        onListenerError(error);
      }
    });
  return { ...store, subscribe };
};

/** Applies `changes`, and notifies subscribers only if a field has a new value. */
export const updateLiveState = (liveStore, changes) => {
  const state = liveStore.getState();
  const hasNewValue = Object.keys(changes).some(
    (field) => state[field] !== changes[field],
  );
  if (hasNewValue) liveStore.setState(changes);
};
