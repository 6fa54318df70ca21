import { KM_PER_MILE } from "../../../src/utils/units";
import {
  createDriveHarness,
  createRecordingHarness,
  CRUISING,
  STOPPED,
} from "../../helpers/driveHarness";

const enterBackground = (harness) => {
  harness.platform.appState.setActive(false);
  harness.appClock.setTimersStopped(true);
};

const createTripWithoutLocation = async () => {
  const harness = await createDriveHarness();
  harness.platform.permissions.setStatus("location", "denied");
  await harness.pairCar();
  return harness;
};

const relaunchParked = async (harness) => {
  await harness.parkCar();
  harness.kill();
  await harness.launch();
  await harness.clock.advance(0);
};

describe("with timers stopped", () => {
  test("records and ends a trip on adapter replies alone", async () => {
    const harness = await createTripWithoutLocation();
    enterBackground(harness);

    harness.simulator.overrideVehicleState(CRUISING);
    await harness.clock.advance(60_000);
    harness.simulator.setIgnition(false);
    await harness.clock.advance(12_000);

    const [trip] = await harness.listTrips();
    expect(trip).toMatchObject({ state: "ended", gapCount: 0 });
    expect(trip.distanceMi * KM_PER_MILE).toBeCloseTo(1, 1);
  });

  test("reconnects on the native connect timeout alone", async () => {
    const harness = await createTripWithoutLocation();
    enterBackground(harness);

    harness.simulator.setPlugged(false);
    await harness.clock.advance(95_000);
    harness.simulator.setPlugged(true);
    await harness.clock.advance(5000);

    expect(harness.getState().connectionStatus).toBe("connected");
  });

  test("recovers from a lost prompt on location fixes", async () => {
    const harness = await createRecordingHarness();
    enterBackground(harness);

    harness.simulator.injectReplyFault("merged");
    await harness.holdState(CRUISING, 12);

    expect(harness.getState()).toMatchObject({
      speedKmh: 60,
      impairment: null,
    });
  });
});

describe("without a trip", () => {
  test("starts one when the driver opens the app, leaves it and turns the car on", async () => {
    const harness = await createRecordingHarness();
    await relaunchParked(harness);
    enterBackground(harness);
    await harness.holdState(STOPPED, 30);

    harness.simulator.setIgnition(true);
    await harness.holdState(CRUISING, 12);

    expect(harness.getState()).toMatchObject({
      isRecording: true,
      impairment: null,
    });
  });

  test("starts one in the background after one failed attempt among the ignition checks", async () => {
    const harness = await createRecordingHarness();
    await relaunchParked(harness);
    enterBackground(harness);
    await harness.holdState(STOPPED, 30);
    harness.simulator.setInRange(false);
    await harness.holdState(STOPPED, 14);

    harness.simulator.setInRange(true);
    harness.simulator.setIgnition(true);
    await harness.holdState(CRUISING, 12);

    expect(harness.getState().isRecording).toBe(true);
  });

  test("sends nothing to a parked car after a trip ends in the background", async () => {
    const harness = await createRecordingHarness();
    harness.platform.appState.setActive(false);
    await harness.parkCar();
    const commandCount = harness.simulator.getCommandLog().length;

    await harness.clock.advance(600_000);

    expect(harness.simulator.getCommandLog()).toHaveLength(commandCount);
  });

  test("stops location updates when the adapter is out of range", async () => {
    const harness = await createRecordingHarness();
    await relaunchParked(harness);
    harness.simulator.setInRange(false);
    expect(harness.platform.location.isUpdating()).toBe(true);

    await harness.clock.advance(25_000);

    expect(harness.platform.location.isUpdating()).toBe(false);
  });
});

describe("location", () => {
  test("reports a denied permission and keeps recording", async () => {
    const harness = await createTripWithoutLocation();

    expect(harness.getState()).toMatchObject({
      isRecording: true,
      impairment: "locationUnavailable",
    });
  });

  test("starts once the permission is granted in the system settings", async () => {
    const harness = await createTripWithoutLocation();
    const { appState, permissions } = harness.platform;

    appState.setActive(false);
    permissions.setStatus("location", "granted");
    appState.setActive(true);
    await harness.clock.advance(0);

    expect(harness.getState().impairment).toBeNull();
  });

  test("reports a permission that is revoked during the trip", async () => {
    const harness = await createRecordingHarness();

    harness.platform.permissions.setStatus("location", "denied");
    await harness.holdState(CRUISING, 5);

    expect(harness.getState().impairment).toBe("locationUnavailable");
  });

  test("clears the report when a revoked permission returns", async () => {
    const harness = await createRecordingHarness();
    harness.platform.permissions.setStatus("location", "denied");
    await harness.holdState(CRUISING, 5);

    harness.platform.permissions.setStatus("location", "granted");
    await harness.holdState(CRUISING, 3);

    expect(harness.getState().impairment).toBeNull();
  });

  test("reports 30 s of driving without a fix", async () => {
    const harness = await createRecordingHarness();
    await harness.holdState(CRUISING, 1);

    await harness.clock.advance(30_000);

    expect(harness.getState().impairment).toBe("locationUnavailable");
  });

  test.each([
    ["an hour old", { ageMs: 3_600_000, accuracyM: 5 }],
    ["accurate to 900 m", { ageMs: 0, accuracyM: 900 }],
  ])("ignores a fix that is %s", async (_, { ageMs, accuracyM }) => {
    const harness = await createRecordingHarness();
    const at = harness.clock.getTimeMs() - ageMs;

    harness.platform.location.emitFix({
      at,
      lat: 10,
      lng: 10,
      speedKmh: 0,
      accuracyM,
    });
    await harness.clock.advance(3000);
    await harness.holdState(CRUISING, 5);
    await harness.parkCar();

    expect(await harness.listTrips()).toMatchObject([{ startLng: -83 }]);
  });
});

test("holds the screen, location and banner suppression only during a trip", async () => {
  const harness = await createDriveHarness();
  const { keepAwake, location, reminderScheduler } = harness.platform;
  const suppression = jest.spyOn(reminderScheduler, "setBannersSuppressed");
  const getFlags = () => [
    keepAwake.isActive(),
    location.isUpdating(),
    suppression.mock.lastCall[0],
  ];

  await harness.pairCar();
  expect(getFlags()).toEqual([true, true, true]);

  await harness.parkCar();
  expect(getFlags()).toEqual([false, false, false]);
});
