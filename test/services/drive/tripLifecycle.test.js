import { listSamples } from "../../../src/database/sampleRepository";
import { updateCar, deleteCar } from "../../../src/database/carRepository";
import { KM_PER_MILE, LITERS_PER_GALLON } from "../../../src/utils/units";
import {
  createRecordingHarness,
  CRUISING,
  STOPPED,
} from "../../helpers/driveHarness";

const createStoppedTrip = async (simulatorOptions) => {
  const harness = await createRecordingHarness(simulatorOptions);
  await harness.holdState(CRUISING, 10);
  await harness.holdState(STOPPED, 3);
  return harness;
};

describe("trip start", () => {
  test("starts at launch when the car is already moving", async () => {
    const harness = await createRecordingHarness();
    harness.kill();
    harness.simulator.overrideVehicleState(CRUISING);

    await harness.launch();
    await harness.clock.advance(5000);

    expect(harness.getState()).toMatchObject({
      isRecording: true,
      speedKmh: 60,
    });
  });

  test("does not restart after End while the car stays stopped", async () => {
    const harness = await createStoppedTrip();

    await harness.drive.endTrip();
    harness.simulator.dropConnection();
    await harness.holdState(STOPPED, 10);

    expect(harness.getState()).toMatchObject({
      isRecording: false,
      connectionStatus: "connected",
    });
  });

  test("restarts after End on Start", async () => {
    const harness = await createStoppedTrip();
    await harness.drive.endTrip();

    harness.drive.startTrip();

    expect(harness.getState().isRecording).toBe(true);
  });

  test("restarts after End on motion", async () => {
    const harness = await createStoppedTrip();
    await harness.drive.endTrip();

    await harness.holdState(CRUISING, 2);

    expect(harness.getState().isRecording).toBe(true);
  });

  test("restarts after End at the next ignition-on", async () => {
    const harness = await createStoppedTrip();
    await harness.drive.endTrip();
    await harness.parkCar();

    harness.simulator.setIgnition(true);
    await harness.holdState(STOPPED, 10);

    expect(harness.getState().isRecording).toBe(true);
  });
});

describe("trip end", () => {
  test("saves the distance and fuel of 2 min at 60 km/h and 3.6 L/h", async () => {
    const harness = await createRecordingHarness();

    await harness.holdState(CRUISING, 120);
    await harness.parkCar();

    const [trip] = await harness.listTrips();
    expect(trip).toMatchObject({
      id: harness.getState().lastSavedTripId,
      state: "ended",
      gapCount: 0,
    });
    expect(trip.distanceMi * KM_PER_MILE).toBeCloseTo(2, 1);
    expect(trip.fuelGal * LITERS_PER_GALLON).toBeCloseTo(0.12, 2);
  });

  test("stores one sample a second", async () => {
    const harness = await createRecordingHarness({ commandsPerSecond: 28 });
    await harness.holdState(CRUISING, 20);
    await harness.parkCar();

    const samples = await listSamples(
      harness.database,
      harness.getState().lastSavedTripId,
    );

    expect(samples.slice(0, 20).map(({ t }) => Math.floor(t / 1000))).toEqual([
      ...Array(20).keys(),
    ]);
  });

  test("continues through 9 s without an ECU reply", async () => {
    const harness = await createStoppedTrip();

    harness.simulator.setIgnition(false);
    await harness.holdState(STOPPED, 9);

    expect(harness.getState().isRecording).toBe(true);
  });

  test("ends after 10 s without an ECU reply", async () => {
    const harness = await createStoppedTrip();

    harness.simulator.setIgnition(false);
    await harness.holdState(STOPPED, 11);

    expect(harness.getState()).toMatchObject({
      isRecording: false,
      connectionStatus: "ignitionOff",
    });
  });

  test("ends after 10 min at speed 0", async () => {
    const harness = await createStoppedTrip({ commandsPerSecond: 4 });

    await harness.clock.advance(590_000);
    expect(harness.getState().isRecording).toBe(true);
    await harness.clock.advance(15_000);

    expect(await harness.listTrips()).toMatchObject([{ state: "ended" }]);
  });

  test("ignores End while the car moves", async () => {
    const harness = await createRecordingHarness();
    await harness.holdState(CRUISING, 3);

    await harness.drive.endTrip();

    expect(harness.getState()).toMatchObject({
      isRecording: true,
      motion: "moving",
    });
  });

  test("discards a trip without movement", async () => {
    const harness = await createRecordingHarness();

    await harness.parkCar();

    expect(await harness.listTrips()).toEqual([]);
    expect(harness.getState().lastSavedTripId).toBeNull();
  });

  test("stores the fuel price at the end of the trip", async () => {
    const harness = await createStoppedTrip();

    await updateCar(harness.database, harness.car.id, { fuelPriceMilli: 5000 });
    await harness.drive.endTrip();

    expect(await harness.listTrips()).toMatchObject([{ fuelPriceMilli: 5000 }]);
  });

  test("keeps the duration when the wall clock jumps back an hour", async () => {
    const harness = await createStoppedTrip();

    harness.clock.jumpWallTime(-3_600_000);
    await harness.drive.endTrip();

    const [trip] = await harness.listTrips();
    expect((trip.endAt - trip.startAt) / 1000).toBeCloseTo(13, 0);
  });

  test("stops recording when the car is deleted", async () => {
    const harness = await createStoppedTrip();

    await deleteCar(harness.database, harness.car.id);
    await harness.holdState(CRUISING, 10);

    expect(harness.getState()).toMatchObject({
      isRecording: false,
      impairment: null,
      connectionProblem: "unknownCar",
    });
  });
});
