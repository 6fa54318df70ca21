import { getTripBatteryReading } from "../../src/database/batteryReadingRepository";
import { getTrip } from "../../src/database/tripRepository";
import { MS_PER_MINUTE } from "../../src/utils/units";
import { createCoachingRateMeter } from "./coachingRateMeter";
import { GENERATED_VEHICLES } from "./generatedVehicles";
import { identifySimulatedVehicle, startSimulatedApp } from "./simulatedApp";

const FUEL_PRICE_MILLI = 4000;
const RECORDING_TIMEOUT_MS = 15 * MS_PER_MINUTE;

const waitForRecordingState = async ({ clock, services }, isRecording) => {
  const { liveStore } = services.drive;
  const isReached = () => liveStore.getState().isRecording === isRecording;
  if (isReached()) return;
  let unsubscribe;
  let cancelTimeout;
  await clock.runUntilSettled(
    new Promise((resolve) => {
      unsubscribe = liveStore.subscribe(() => isReached() && resolve());
      cancelTimeout = clock.startTimeout(resolve, RECORDING_TIMEOUT_MS);
    }),
  );
  unsubscribe();
  cancelTimeout();
  if (isReached()) return;
  const { connectionStatus, connectionProblem } = liveStore.getState();
  throw new Error(
    `isRecording did not become ${isRecording}; connectionStatus is ${connectionStatus}, connectionProblem is ${connectionProblem}`,
  );
};

const connectCar = async (app, carFields) => {
  const { drive, pairing, preferences } = app.services;
  if (preferences.get().adapter) return drive.connect();
  return pairing.saveCar(await identifySimulatedVehicle(app), {
    nickname: "Replay",
    fuelPriceMilli: FUEL_PRICE_MILLI,
    ...carFields,
  });
};

const playObservedDrive = async (
  { clock, simulator, services },
  drive,
  onLiveState,
) => {
  const { liveStore, subscribeToReadings } = services.drive;
  const startMs = clock.getMonotonicMs();
  const rateMeter = createCoachingRateMeter(drive);
  const unsubscribe = subscribeToReadings((reading) => {
    rateMeter.addReading(reading);
    onLiveState?.(liveStore.getState(), reading.monotonicMs - startMs, reading);
  });
  const onFix = services.platform.location.emitFix;
  await clock.runUntilSettled(simulator.playDrive(drive, { onFix }));
  unsubscribe();
  return rateMeter.getRateHz();
};

/**
 * Resolves to `{ clock, simulator, services, recordDrive }` for playing drives
 * into one database. The car is the generated Prius of `family`, saved as `make`,
 * `model` and `year` where given. Other options are those of `startSimulatedApp`.
 */
export const createReplaySession = async ({
  family = "gen3",
  make,
  model,
  year,
  ...appOptions
} = {}) => {
  const app = await startSimulatedApp({
    vehicle: GENERATED_VEHICLES[family],
    ...appOptions,
  });
  const { clock, simulator, services } = app;
  const getLastSavedTripId = () =>
    services.drive.liveStore.getState().lastSavedTripId;

  /**
   * Switches the car on at the wall time `startTimeMs`, pairs it if it is new,
   * plays `drive` once recording has begun and switches the car off. Calls
   * `onLiveState(liveState, t, reading)` for each reading. Resolves to `{ trip,
   * batteryReading, coachingRateHz }`; the first two are null if no trip was saved.
   */
  const recordDrive = async (drive, { startTimeMs, onLiveState } = {}) => {
    const previousTripId = getLastSavedTripId();
    if (startTimeMs) clock.jumpWallTime(startTimeMs - clock.getTimeMs());
    // The first row holds meanwhile, so no value of the parked car enters the trip.
    simulator.loadDrive(drive);
    simulator.setIgnition(true);
    await connectCar(app, { make, model, year });
    await waitForRecordingState(app, true);
    const coachingRateHz = await playObservedDrive(app, drive, onLiveState);
    simulator.setIgnition(false);
    await waitForRecordingState(app, false);

    const tripId = getLastSavedTripId();
    if (tripId === previousTripId)
      return { trip: null, batteryReading: null, coachingRateHz };
    return {
      trip: await getTrip(services.database, tripId),
      batteryReading: await getTripBatteryReading(services.database, tripId),
      coachingRateHz,
    };
  };

  return { ...app, recordDrive };
};

/** Records `drive` in a new session, and resolves to the session's members and the result. */
export const replayDrive = async ({
  drive,
  onLiveState,
  ...sessionOptions
}) => {
  const session = await createReplaySession(sessionOptions);
  return { ...session, ...(await session.recordDrive(drive, { onLiveState })) };
};
