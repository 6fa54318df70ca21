import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { launchAppProcess } from "../../dev/faults/appProcess";
import { createAdapterSimulator } from "../../dev/simulator/adapterSimulator";

export const CAR_FIELDS = { nickname: "Blue Prius", fuelPriceMilli: 4000 };
export const PRIUS_2012 = { make: "toyota", model: "Prius", year: 2012 };
// 1 km and 0.06 L a minute.
export const CRUISING = {
  speedKmh: 60,
  rpm: 1500,
  fuelRateLph: 3.6,
  pedalPct: 50,
};
export const STOPPED = { speedKmh: 0 };
export const START_LAT = 42;
export const LAT_PER_SECOND = 0.0001;

const WAIT_STEP_MS = 100;
const DEFAULT_WAIT_TIMEOUT_MS = 60_000;

/** Launches the app's services, without React, against the adapter simulator. */
export const createDriveHarness = async (simulatorOptions) => {
  const platform = createFakePlatform();
  const { clock } = platform;
  const simulator = createAdapterSimulator({ clock, ...simulatorOptions });
  let isDiskFailing = false;
  let fixCount = 0;

  const harness = {
    platform,
    clock,
    simulator,
    /** Adds the services, `appClock` and `kill` of a new process. */
    launch: async () => {
      const { services, ...controls } = await launchAppProcess({
        phone: platform,
        createAdapterLink: () => simulator.adapterLink,
        shouldFailWrite: () => isDiskFailing,
      });
      Object.assign(harness, services, controls, { platform });
    },
    setDiskFailing: (value) => {
      isDiskFailing = value;
    },
    getState: () => harness.drive.liveStore.getState(),
    listTrips: () =>
      harness.database.all("SELECT * FROM trips ORDER BY tripKey"),
    waitUntil: async (predicate, timeoutMs = DEFAULT_WAIT_TIMEOUT_MS) => {
      const deadlineMs = clock.getMonotonicMs() + timeoutMs;
      while (!predicate(harness.getState())) {
        if (clock.getMonotonicMs() >= deadlineMs) {
          throw new Error(
            `predicate is false after ${timeoutMs} ms for ${JSON.stringify(harness.getState())}`,
          );
        }
        await clock.advance(WAIT_STEP_MS);
      }
    },
    identifyVehicle: () =>
      clock.runUntilSettled(harness.pairing.identifyVehicle(simulator.device)),
    /** Pairs the simulated vehicle, waits for its trip to start, and returns its Car. */
    pairCar: async (fields) => {
      const identification = await harness.identifyVehicle();
      const car = await harness.pairing.saveCar(identification, {
        ...CAR_FIELDS,
        ...fields,
      });
      await harness.waitUntil(
        (state) => state.isRecording && state.carId === car.id,
      );
      return car;
    },
    /** Holds `vehicleState` for `durationSec`, with one location fix a second. */
    holdState: async (vehicleState, durationSec) => {
      simulator.overrideVehicleState(vehicleState);
      for (let second = 0; second < durationSec; second += 1) {
        platform.location.emitFix({
          at: clock.getTimeMs(),
          lat: START_LAT + fixCount * LAT_PER_SECOND,
          lng: -83,
          speedKmh: vehicleState.speedKmh,
          accuracyM: 5,
        });
        fixCount += 1;
        await clock.advance(1000);
      }
    },
    /** Stops, switches the ignition off and waits past its 10 s timeout. */
    parkCar: async () => {
      await harness.holdState(STOPPED, 2);
      simulator.setIgnition(false);
      await harness.holdState(STOPPED, 12);
    },
    moveAdapter: (vehicle) => {
      simulator.setPlugged(false);
      simulator.setVehicle(vehicle);
      simulator.setIgnition(true);
      simulator.setPlugged(true);
    },
  };
  await harness.launch();
  return harness;
};

/** Like `createDriveHarness`, with a paired `car` whose trip has just started. */
export const createRecordingHarness = async (simulatorOptions) => {
  const harness = await createDriveHarness(simulatorOptions);
  harness.car = await harness.pairCar();
  return harness;
};
