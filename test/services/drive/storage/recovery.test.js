import { listSamples } from "../../../../src/database/sampleRepository";
import { KM_PER_MILE } from "../../../../src/utils/units";
import {
  createDriveHarness,
  createRecordingHarness,
  CRUISING,
} from "../../../helpers/driveHarness";

const killAndRelaunchParked = async (harness) => {
  harness.kill();
  harness.simulator.setIgnition(false);
  await harness.clock.advance(3_600_000);
  await harness.launch();
};

describe("a killed process", () => {
  test.each([20, 21, 22, 23])(
    "loses at most 5 s of a trip killed at %i s",
    async (durationSec) => {
      const harness = await createRecordingHarness();
      await harness.holdState(CRUISING, durationSec);

      await killAndRelaunchParked(harness);

      const [trip] = await harness.listTrips();
      const savedSec = trip.distanceMi * KM_PER_MILE * 60;
      expect(savedSec).toBeGreaterThanOrEqual(durationSec - 5);
      expect(savedSec).toBeLessThanOrEqual(durationSec);
    },
  );

  test("closes the trip as interrupted at its last sample", async () => {
    const harness = await createRecordingHarness();
    await harness.holdState(CRUISING, 10);

    await killAndRelaunchParked(harness);

    const [trip] = await harness.listTrips();
    const samples = await listSamples(harness.database, trip.id);
    expect(trip.state).toBe("interrupted");
    expect(Math.abs(trip.endAt - trip.startAt - samples.at(-1).t)).toBeLessThan(
      1000,
    );
  });

  test("keeps the battery resistance of the trip", async () => {
    const harness = await createRecordingHarness();
    for (let cycle = 0; cycle < 8; cycle += 1) {
      await harness.holdState(
        { ...CRUISING, battCurrentA: 0, battVoltageV: 220 },
        2,
      );
      await harness.holdState(
        { ...CRUISING, battCurrentA: 40, battVoltageV: 210 },
        2,
      );
    }

    await killAndRelaunchParked(harness);

    const reading = await harness.database.get("SELECT * FROM batteryReadings");
    expect(reading.resistanceMOhm).toBeCloseTo(250, -1);
  });

  test("closes the trip once a disk that failed at launch recovers", async () => {
    const harness = await createRecordingHarness();
    await harness.holdState(CRUISING, 10);
    await harness.database.exec(
      "CREATE TRIGGER failUpdates BEFORE UPDATE ON trips BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );
    await killAndRelaunchParked(harness);
    expect(harness.getState().impairment).toBe("storageFailed");

    await harness.database.exec("DROP TRIGGER failUpdates");
    await harness.clock.advance(10_000);

    expect(await harness.listTrips()).toMatchObject([{ state: "interrupted" }]);
  });
});

describe("a failing disk", () => {
  test("is reported within 5 s while coaching continues", async () => {
    const harness = await createRecordingHarness();

    harness.setDiskFailing(true);
    await harness.holdState(CRUISING, 5);

    expect(harness.getState()).toMatchObject({
      impairment: "storageFailed",
      speedKmh: 60,
    });
  });

  test("loses nothing when it fails for a whole trip and recovers later", async () => {
    const harness = await createDriveHarness({ commandsPerSecond: 28 });
    await harness.pairCar();
    await harness.drive.endTrip();
    harness.setDiskFailing(true);
    await harness.holdState(CRUISING, 30);
    await harness.parkCar();

    harness.setDiskFailing(false);
    await harness.waitUntil((state) => state.impairment === null);

    const [trip] = await harness.listTrips();
    const samples = await listSamples(harness.database, trip.id);
    expect(trip.distanceMi * KM_PER_MILE).toBeCloseTo(0.5, 1);
    expect(samples.filter(({ speedKmh }) => speedKmh === 60)).toHaveLength(30);
  });
});
