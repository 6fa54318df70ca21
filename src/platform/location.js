import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { createSerialQueue } from "../utils/serialQueue";
import { convertKmhToMps } from "../utils/units";

const TRIP_LOCATION_TASK = "trip-location";
const MPS_PER_KMH = convertKmhToMps(1);
// The system can wait indefinitely for a fix indoors.
const CURRENT_POSITION_TIMEOUT_MS = 20_000;

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // The native iOS default is true, which ends the updates at a long stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Feathermile is following your drive",
    notificationBody: "It stops by itself after you turn the car off.",
  },
};

// iOS reports an unknown speed or accuracy as a negative number.
const isMeasured = (value) => typeof value === "number" && value >= 0;

const convertLocation = ({ timestamp, coords }) => ({
  at: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  speedKmh: isMeasured(coords.speed) ? coords.speed / MPS_PER_KMH : null,
  accuracyM: isMeasured(coords.accuracy) ? coords.accuracy : null,
});

/**
 * Returns the location provider and defines its background task. Call it while
 * the entry file loads: the system can run the task without any UI.
 *
 * - `startUpdates(onFixes)` delivers batches of `{ at, lat, lng, speedKmh,
 *   accuracyM }` and keeps the app running in the background. It rejects
 *   without permission, and on Android when called from the background.
 * - `stopUpdates()` also stops a task that an earlier process left registered.
 * - `getCurrentPosition()` resolves to `{ lat, lng }`, or rejects after 20 s.
 */
export const createLocation = (clock) => {
  const enqueue = createSerialQueue();
  let fixListener = null;

  const stopTask = async () => {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TRIP_LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(TRIP_LOCATION_TASK);
    }
  };

  const stopOrphanedTask = () =>
    enqueue(async () => {
      if (!fixListener) await stopTask();
    });

  TaskManager.defineTask(TRIP_LOCATION_TASK, async ({ data }) => {
    if (!fixListener) await stopOrphanedTask();
    // An event without locations carries an error, such as no signal in a tunnel.
    else if (data?.locations?.length > 0) {
      fixListener(data.locations.map(convertLocation));
    }
  });

  const startUpdates = (onFixes) =>
    enqueue(async () => {
      await Location.startLocationUpdatesAsync(
        TRIP_LOCATION_TASK,
        UPDATE_OPTIONS,
      );
      fixListener = onFixes;
    });

  const stopUpdates = () =>
    enqueue(() => {
      fixListener = null;
      return stopTask();
    });

  const getCurrentPosition = () =>
    new Promise((resolve, reject) => {
      const cancelTimeout = clock.startTimeout(
        () => reject(new Error(`No fix in ${CURRENT_POSITION_TIMEOUT_MS} ms`)),
        CURRENT_POSITION_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(convertLocation)
        .then(({ lat, lng }) => resolve({ lat, lng }), reject)
        .finally(cancelTimeout);
    });

  return { startUpdates, stopUpdates, getCurrentPosition };
};
