import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createLocation } from "../../src/platform/location";
import { createFakeExpoLocation } from "../fakes/fakeExpoLocation";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const buildLocation = (coords) => ({
  timestamp: 1000.4,
  coords: {
    latitude: 42.28,
    longitude: -83.74,
    speed: 10,
    accuracy: 5,
    ...coords,
  },
});

const buildTaskBody = (coords) => ({
  data: { locations: [buildLocation(coords)] },
  error: null,
});

const createFixture = () => {
  const { controls, defineTask, ...locationFunctions } =
    createFakeExpoLocation();
  TaskManager.defineTask.mockImplementation(defineTask);
  for (const [name, implementation] of Object.entries(locationFunctions)) {
    jest.spyOn(Location, name).mockImplementation(implementation);
  }
  const clock = createVirtualClock();
  return {
    controls,
    clock,
    location: createLocation(clock),
    onFixes: jest.fn(),
  };
};

test("requests a navigation fix every second, without automatic pauses", async () => {
  const { controls, location, onFixes } = createFixture();

  await location.startUpdates(onFixes);

  expect(controls.listRegisteredOptions()).toMatchObject([
    {
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    },
  ]);
});

test("delivers a fix with its own integer timestamp and speed in km/h", async () => {
  const { controls, location, onFixes } = createFixture();
  await location.startUpdates(onFixes);

  await controls.runTasks(buildTaskBody());

  expect(onFixes).toHaveBeenCalledWith([
    { at: 1000, lat: 42.28, lng: -83.74, speedKmh: 36, accuracyM: 5 },
  ]);
});

test("converts a negative speed to null", async () => {
  const { controls, location, onFixes } = createFixture();
  await location.startUpdates(onFixes);

  await controls.runTasks(buildTaskBody({ speed: -1 }));

  expect(onFixes).toHaveBeenCalledWith([
    expect.objectContaining({ speedKmh: null }),
  ]);
});

test("keeps delivering fixes after a task error", async () => {
  const { controls, location, onFixes } = createFixture();
  await location.startUpdates(onFixes);

  await controls.runTasks({ data: null, error: { code: 0 } });
  await controls.runTasks(buildTaskBody());

  expect(onFixes).toHaveBeenCalledTimes(1);
});

test("starts in the foreground after a rejection in the background", async () => {
  const { controls, location, onFixes } = createFixture();
  controls.isForegrounded = false;
  await expect(location.startUpdates(onFixes)).rejects.toThrow();
  controls.isForegrounded = true;

  await location.startUpdates(onFixes);

  expect(controls.listRegisteredOptions()).toHaveLength(1);
});

test("stopUpdates stops a start that is still pending", async () => {
  const { controls, location, onFixes } = createFixture();

  await Promise.all([location.startUpdates(onFixes), location.stopUpdates()]);

  expect(controls.listRegisteredOptions()).toEqual([]);
});

test("stopUpdates resolves when no task is registered", async () => {
  await expect(createFixture().location.stopUpdates()).resolves.toBeUndefined();
});

test("a task left by an earlier process stops at its first event", async () => {
  const { clock, controls, location, onFixes } = createFixture();
  await location.startUpdates(onFixes);
  createLocation(clock);

  await controls.runTasks(buildTaskBody());

  expect(controls.listRegisteredOptions()).toEqual([]);
});

test("getCurrentPosition resolves to lat and lng", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocation());

  expect(await createFixture().location.getCurrentPosition()).toEqual({
    lat: 42.28,
    lng: -83.74,
  });
});

test("getCurrentPosition rejects when no fix arrives", async () => {
  const { clock, location } = createFixture();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  await expect(
    clock.runUntilSettled(location.getCurrentPosition()),
  ).rejects.toThrow("No fix in 20000 ms");
});
