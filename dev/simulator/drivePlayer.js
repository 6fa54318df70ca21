import { MS_PER_HOUR } from "../../src/utils/units";
import { UNKNOWN_DRIVE_SIGNALS } from "./vehicleState";

const FIX_INTERVAL_MS = 1000;
const FIX_ACCURACY_M = 5;

/** Plays one drive at a time on `clock`, and calls `onOutageChange(isOutage)` at its gaps. */
export const createDrivePlayer = ({ clock, onOutageChange }) => {
  let loadedDrive = null;
  let playback = null;
  let isOutage = false;
  let distanceKm = 0;

  const getElapsedMs = () =>
    playback ? clock.getMonotonicMs() - playback.startMs : 0;

  /** Returns the drive signals at this moment, or null without a drive. */
  const getSignals = () =>
    loadedDrive && {
      ...UNKNOWN_DRIVE_SIGNALS,
      ...loadedDrive.getStateAt(
        Math.min(getElapsedMs(), loadedDrive.durationMs),
      ),
    };

  const setOutage = (value) => {
    if (value !== isOutage) onOutageChange(value);
    isOutage = value;
  };

  const startTimer = (callback, delayMs) => {
    const { cancelFunctions } = playback;
    const cancel = clock.startTimeout(() => {
      cancelFunctions.delete(cancel);
      callback();
    }, delayMs);
    cancelFunctions.add(cancel);
  };

  const trackPosition = (onFix) => {
    const { lat, lng, speedKmh } = getSignals();
    distanceKm += (speedKmh * FIX_INTERVAL_MS) / MS_PER_HOUR;
    if (getElapsedMs() + FIX_INTERVAL_MS <= loadedDrive.durationMs) {
      startTimer(() => trackPosition(onFix), FIX_INTERVAL_MS);
    }
    if (lat === null || lng === null || isOutage) return;
    onFix?.({
      at: clock.getTimeMs(),
      lat,
      lng,
      speedKmh,
      accuracyM: FIX_ACCURACY_M,
    });
  };

  /** Stops any playback and holds the first row of `drive`. Null parks the car. */
  const loadDrive = (drive) => {
    playback?.cancelFunctions.forEach((cancel) => cancel());
    playback?.resolve();
    playback = null;
    loadedDrive = drive;
    setOutage(false);
  };

  /** Resolves when `drive` ends or is replaced. Its last row holds after the end. */
  const playDrive = (drive, { onFix } = {}) =>
    new Promise((resolve) => {
      loadDrive(drive);
      playback = {
        startMs: clock.getMonotonicMs(),
        cancelFunctions: new Set(),
        resolve,
      };
      for (const { startMs, endMs } of drive.outages ?? []) {
        startTimer(() => setOutage(true), startMs);
        startTimer(() => setOutage(false), endMs);
      }
      startTimer(resolve, drive.durationMs);
      trackPosition(onFix);
    });

  return { loadDrive, playDrive, getSignals, getDistanceKm: () => distanceKm };
};
