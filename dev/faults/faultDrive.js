import { listSamples } from "../../src/database/sampleRepository";
import { AdapterError } from "../../src/utils/adapterError";
import { FAULTS } from "./faultActions";
import { createFaultEnvironment } from "./faultEnvironment";
import { FAULT_PERIOD_MS, RECOVERY_PERIOD_MS } from "./faultScenario";
import { checkImpairmentShown, checkReadingValues } from "./liveInvariants";
import { checkTrip } from "./tripInvariants";

const CHECK_INTERVAL_MS = 250;
const MAX_PAIRING_ATTEMPT_COUNT = 3;
const TRIP_END_TIMEOUT_MS = 60_000;
const CAR_FIELDS = {
  make: "toyota",
  model: "Prius",
  year: 2012,
  nickname: "Prius",
  fuelPriceMilli: 4000,
};

/** Pairs the vehicle at `vehicleIndex`, retrying a failed link as a driver would, and returns its carId. */
const pairVehicle = async (environment, vehicleIndex) => {
  const { clock, simulator } = environment;
  const { pairing } = environment.getServices();
  environment.moveAdapter(vehicleIndex);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      const identification = await clock.runUntilSettled(
        pairing.identifyVehicle(simulator.device),
      );
      if (!identification.capabilities) {
        throw new Error(
          `pairing a supported car gave the outcome ${identification.outcome}`,
        );
      }
      return (await pairing.saveCar(identification, CAR_FIELDS)).id;
    } catch (error) {
      if (
        !(error instanceof AdapterError) ||
        attemptCount === MAX_PAIRING_ATTEMPT_COUNT
      )
        throw error;
    }
  }
};

/** Returns the carId of each vehicle, and leaves the adapter in the first. */
const pairVehicles = async (
  environment,
  { vehicleKeys, shouldPairSecondVehicle },
) => {
  const isSecondPaired = shouldPairSecondVehicle && vehicleKeys[1] !== "plugIn";
  const secondCarId = isSecondPaired ? await pairVehicle(environment, 1) : null;
  return [await pairVehicle(environment, 0), secondCarId];
};

const listFaultEdges = (faults) =>
  faults
    .flatMap(({ name, startMs, durationMs }) => [
      { name, offsetMs: startMs, isActive: true },
      { name, offsetMs: startMs + durationMs, isActive: false },
    ])
    .sort((first, second) => first.offsetMs - second.offsetMs);

/** Plays the drive with its faults, parks, and returns the violations seen meanwhile. */
const playScenario = async (environment, scenario) => {
  const { clock, simulator } = environment;
  const violations = [];
  const getState = () => environment.getServices().drive.liveStore.getState();

  const advanceUntil = async (endMs, isDone = () => false) => {
    while (clock.getMonotonicMs() < endMs && !isDone()) {
      await clock.advance(
        Math.min(CHECK_INTERVAL_MS, endMs - clock.getMonotonicMs()),
      );
      violations.push(...checkImpairmentShown(environment));
    }
  };

  const expectState = async (predicate, timeoutMs) => {
    await advanceUntil(clock.getMonotonicMs() + timeoutMs, () =>
      predicate(getState()),
    );
    if (!predicate(getState()))
      violations.push(`hang: ${JSON.stringify(getState())}`);
  };

  const startMs = clock.getMonotonicMs();
  simulator.playDrive(scenario.drive, { onFix: environment.emitFix });
  for (const { name, offsetMs, isActive } of listFaultEdges(scenario.faults)) {
    await advanceUntil(startMs + offsetMs);
    await FAULTS[name](environment, isActive);
  }
  await advanceUntil(startMs + FAULT_PERIOD_MS);
  await expectState(
    (state) => state.isRecording && state.impairment === null,
    RECOVERY_PERIOD_MS,
  );
  simulator.setIgnition(false);
  simulator.stopDrive();
  await expectState(
    (state) => !state.isRecording && state.impairment === null,
    TRIP_END_TIMEOUT_MS,
  );
  return violations;
};

const checkSavedData = async (environment, { carIds, getTrueState }) => {
  const { observer } = environment;
  const { database } = environment.getServices();
  const savedTrips = await database.all("SELECT * FROM trips");
  const violations = savedTrips
    .filter(({ state }) => state === "recording")
    .map(({ startAt }) => `leftRecording: the trip with startAt ${startAt}`);
  const weakReadings = await database.all(
    "SELECT * FROM batteryReadings WHERE carId = ? AND weakModuleIndex IS NOT NULL",
    [carIds[0]],
  );
  if (weakReadings.length > 0)
    violations.push("falseWeakBlock: in the healthy first vehicle");
  for (const observedTrip of observer.trips) {
    const savedTrip =
      savedTrips.find(({ startAt }) => startAt === observedTrip.startAt) ??
      null;
    const record = {
      observedTrip,
      savedTrip,
      samples: savedTrip ? await listSamples(database, savedTrip.id) : [],
      carVehicleIndex: carIds.indexOf(savedTrip?.carId),
    };
    violations.push(...checkTrip(record, getTrueState));
  }
  return violations;
};

/**
 * Runs `scenario` through the app's services and the real BLE AdapterLink.
 * Resolves to the violated invariants, each as "name: details".
 */
export const runFaultDrive = async (scenario) => {
  const environment = await createFaultEnvironment(scenario);
  const { clock, simulator, observer } = environment;
  try {
    await environment.launchApp();
    simulator.setReplyFaultRates(scenario.replyFaultRates);
    simulator.loadDrive(scenario.drive);
    const carIds = await pairVehicles(environment, scenario);
    const startMs = clock.getMonotonicMs();
    const getTrueState = (atMs) =>
      scenario.drive.getStateAt(Math.max(atMs - startMs, 0));
    const violations = [
      ...(await playScenario(environment, scenario)),
      ...observer.unexpectedErrors.map((text) => `crash: ${text}`),
      ...observer.readings.flatMap((reading) =>
        checkReadingValues(reading, getTrueState),
      ),
      ...(await checkSavedData(environment, {
        carIds,
        getTrueState,
      })),
    ];
    return [...new Set(violations)];
  } catch (error) {
    return [`crash: ${error.stack}`];
  } finally {
    environment.killApp();
    await environment.closeDatabase();
  }
};
