import { LOOPED_DRIVE } from "../../../dev/panel/panelDrives";
import { createDrive } from "../../../dev/simulator/drives";
import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import {
  createReplaySession,
  replayDrive,
} from "../../../dev/simulator/replayDrive";

// One minute at 60 km/h and 3.6 L/h: 1 km (0.621 mi) on 0.06 L (0.01585 gal).
const CRUISE = createDrive([
  { t: 0, speedKmh: 60, rpm: 1500, fuelRateLph: 3.6 },
  { t: 60_000 },
]);
const TWO_LAPS = { ...LOOPED_DRIVE, durationMs: 176_000 };

describe.each(["gen2", "gen3", "tnga"])("a %s vehicle", (family) => {
  test("yields the distance and fuel of the drive", async () => {
    const { trip } = await replayDrive({ drive: CRUISE, family });

    expect(trip.distanceMi).toBeCloseTo(0.621, 2);
    expect(trip.fuelGal).toBeCloseTo(0.01585, 3);
  });

  test("yields the 280 mΩ of the generated pack", async () => {
    const { batteryReading } = await replayDrive({ drive: TWO_LAPS, family });

    expect(batteryReading.resistanceMOhm / 280).toBeCloseTo(1, 1);
  });

  test("reports no signal that the drive lacks", async () => {
    const drive = createDrive([{ t: 0, speedKmh: 60 }, { t: 20_000 }]);

    const { trip, batteryReading } = await replayDrive({ drive, family });

    expect(trip).toMatchObject({
      fuelGal: null,
      evShare: null,
      avgAmbientC: null,
    });
    expect(batteryReading).toMatchObject({
      resistanceMOhm: null,
      moduleVoltages: null,
    });
  });
});

test("the weakBlock vehicle flags its third block", async () => {
  const vehicle = GENERATED_VEHICLES.weakBlock;

  const { batteryReading } = await replayDrive({ drive: TWO_LAPS, vehicle });

  expect(batteryReading.weakModuleIndex).toBe(2);
});

test("a drive that ends in motion causes no hard brake", async () => {
  const { trip } = await replayDrive({ drive: CRUISE });

  expect(trip.hardBrakeCount).toBe(0);
});

test("an outage becomes one gap", async () => {
  const drive = { ...CRUISE, outages: [{ startMs: 10_000, endMs: 30_000 }] };

  const { trip } = await replayDrive({ drive });

  expect(trip.gapCount).toBe(1);
});

test("positions arrive as location fixes", async () => {
  const drive = createDrive([
    { t: 0, speedKmh: 40, lat: 42, lng: -83 },
    { t: 10_000, lat: 42.001 },
    { t: 20_000 },
  ]);

  const { trip } = await replayDrive({ drive });

  expect(trip).toMatchObject({ startLat: 42, endLat: 42.001 });
});

test("a session stores successive drives as trips of one car", async () => {
  const { recordDrive } = await createReplaySession();

  const first = await recordDrive(CRUISE, {
    startTimeMs: Date.parse("2027-02-01T08:00Z"),
  });
  const second = await recordDrive(CRUISE, {
    startTimeMs: Date.parse("2027-02-02T08:00Z"),
  });

  expect(first.trip.localDate).toBe("2027-02-01");
  expect(second.trip).toMatchObject({
    carId: first.trip.carId,
    localDate: "2027-02-02",
  });
});
