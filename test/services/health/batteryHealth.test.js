import { getBatteryHealth } from "../../../src/services/health/batteryHealth";
import {
  buildBlockReadings,
  buildCurrentSteps,
  CAR_ID,
  createServicesWithCar,
  insertTripWithHealth,
} from "../../helpers/carRecords";

let services;

beforeEach(async () => {
  services = await createServicesWithCar();
});

const loadHealth = () => getBatteryHealth(services.database, CAR_ID);

/** Inserts five trips on `date`. */
const insertMeasuredTrips = async (date, resistanceMOhm, battTempC) => {
  for (const hour of [10, 11, 12, 13, 14]) {
    await insertTripWithHealth(services, `${date}T${hour}:00Z`, [
      { battTempC },
      ...buildCurrentSteps(resistanceMOhm),
    ]);
  }
};

test("has no results before the first trip", async () => {
  expect(await loadHealth()).toEqual({
    resistance: null,
    weakFinding: null,
    packCode: null,
    drivingReading: null,
    stoppedReading: null,
  });
});

test("reports a 30% rise at the same temperature as rising", async () => {
  await insertMeasuredTrips("2026-05-01", 250, 26);
  await insertMeasuredTrips("2026-09-01", 325, 27);

  expect((await loadHealth()).resistance.comparison).toMatchObject({
    changeShare: expect.closeTo(0.3),
    isRising: true,
  });
});

test("does not compare winter trips with summer trips", async () => {
  await insertMeasuredTrips("2026-07-01", 250, 30);
  await insertMeasuredTrips("2026-12-01", 380, 2);

  expect((await loadHealth()).resistance.comparison).toBeNull();
});

test("compares this winter with the previous winter", async () => {
  await insertMeasuredTrips("2026-01-01", 360, 3);
  await insertMeasuredTrips("2026-07-01", 250, 30);
  await insertMeasuredTrips("2026-12-01", 378, 2);

  expect((await loadHealth()).resistance.comparison).toMatchObject({
    changeShare: expect.closeTo(0.05),
    isRising: false,
  });
});

test("does not compare trips of unknown temperature", async () => {
  await insertMeasuredTrips("2026-07-01", 250, null);
  await insertMeasuredTrips("2026-12-01", 380, null);

  expect((await loadHealth()).resistance.comparison).toBeNull();
});

test("does not compare trips a week apart", async () => {
  await insertMeasuredTrips("2026-07-01", 250, 26);
  await insertMeasuredTrips("2026-07-08", 325, 26);

  expect((await loadHealth()).resistance.comparison).toBeNull();
});

test("keeps a weak block finding after a trip without one", async () => {
  await insertTripWithHealth(
    services,
    "2026-12-01",
    buildBlockReadings({ 9: 15.4 }),
  );
  await insertTripWithHealth(services, "2026-12-20", buildBlockReadings({}));

  expect((await loadHealth()).weakFinding.reading.weakModuleIndex).toBe(9);
});

test("drops a weak block finding once a trip 31 days later has none", async () => {
  await insertTripWithHealth(
    services,
    "2026-12-01",
    buildBlockReadings({ 9: 15.4 }),
  );
  await insertTripWithHealth(services, "2027-01-01", buildBlockReadings({}));

  expect((await loadHealth()).weakFinding).toBeNull();
});
