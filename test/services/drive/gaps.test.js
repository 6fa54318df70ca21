import { listSamples } from "../../../src/database/sampleRepository";
import { KM_PER_MILE } from "../../../src/utils/units";
import {
  createRecordingHarness,
  CRUISING,
  LAT_PER_SECOND,
  START_LAT,
  STOPPED,
} from "../../helpers/driveHarness";

const createUnpluggedTrip = async () => {
  const harness = await createRecordingHarness();
  await harness.holdState(CRUISING, 15);
  harness.simulator.setPlugged(false);
  return harness;
};

describe("an outage of 60 s between two 15 s stretches at 60 km/h", () => {
  let trip;
  let gapSamples;

  beforeAll(async () => {
    const harness = await createUnpluggedTrip();
    await harness.holdState(CRUISING, 60);
    harness.simulator.setPlugged(true);
    await harness.waitUntil((state) => state.speedKmh === 60);
    await harness.holdState(CRUISING, 15);
    await harness.parkCar();
    [trip] = await harness.listTrips();
    const samples = await listSamples(harness.database, trip.id);
    gapSamples = samples.filter((sample) => sample.isGap);
  });

  test("counts one gap despite several failed attempts", () => {
    expect(trip.gapCount).toBe(1);
  });

  test("adds no distance", () => {
    expect(trip.distanceMi * KM_PER_MILE).toBeCloseTo(0.5, 1);
  });

  test("logs a position for each second", () => {
    expect(
      gapSamples.filter(({ lat }) => lat !== null).length,
    ).toBeGreaterThanOrEqual(60);
  });

  test("logs no value of the car", () => {
    expect(
      gapSamples.filter(
        ({ speedKmh, coolantC }) => (speedKmh ?? coolantC) !== null,
      ),
    ).toEqual([]);
  });
});

test("reports a lost link at once", async () => {
  const harness = await createUnpluggedTrip();

  await harness.clock.advance(0);

  expect(harness.getState()).toMatchObject({
    isRecording: true,
    connectionStatus: "reconnecting",
    impairment: "noCarData",
    speedKmh: null,
  });
});

test("names Bluetooth as the problem when it is switched off", async () => {
  const harness = await createRecordingHarness();

  harness.simulator.setBluetoothEnabled(false);
  await harness.holdState(CRUISING, 5);

  expect(harness.getState()).toMatchObject({
    connectionStatus: "reconnecting",
    connectionProblem: "bluetoothOff",
  });
});

test.each([
  ["moving", CRUISING],
  ["stopped", STOPPED],
])(
  "takes the motion %s from GPS during a gap",
  async (motion, vehicleState) => {
    const harness = await createUnpluggedTrip();

    await harness.holdState(vehicleState, 2);

    expect(harness.getState().motion).toBe(motion);
  },
);

test("allows End with neither car nor GPS speed", async () => {
  const harness = await createUnpluggedTrip();
  await harness.clock.advance(6000);
  expect(harness.getState().motion).toBe("unknown");

  await harness.drive.endTrip();

  expect(harness.getState()).toMatchObject({
    isRecording: false,
    connectionStatus: "disconnected",
  });
});

test("ends the trip at its last car data after 10 min without a link", async () => {
  const harness = await createUnpluggedTrip();

  await harness.holdState({ speedKmh: 5 }, 601);

  const [trip] = await harness.listTrips();
  expect(trip).toMatchObject({ state: "ended", gapCount: 1 });
  expect(trip.endAt - trip.startAt).toBeLessThanOrEqual(15_100);
  expect(trip.endLat).toBeLessThanOrEqual(START_LAT + 15 * LAT_PER_SECOND);
});

test("treats a silent car as a gap while GPS shows driving", async () => {
  const harness = await createRecordingHarness();
  await harness.holdState(CRUISING, 5);

  harness.simulator.setIgnition(false);
  await harness.holdState(CRUISING, 30);
  harness.simulator.setIgnition(true);
  await harness.holdState(CRUISING, 10);
  await harness.parkCar();

  expect(await harness.listTrips()).toMatchObject([{ gapCount: 1 }]);
});
