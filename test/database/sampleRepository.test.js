import { insertCar } from "../../src/database/carRepository";
import {
  insertSamples,
  listSamples,
} from "../../src/database/sampleRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { buildCar, buildTrip } from "../helpers/builders";
import { createTestDatabase } from "../helpers/testDatabase";

const TRIP_ID = "trip-1";
const FULL_SAMPLE = {
  t: 0,
  speedKmh: 130,
  rpm: 2480,
  engineOn: true,
  coolantC: 88,
  socPct: 61.2,
  fuelRateLph: 7.345,
  battCurrentA: -42.17,
  battVoltageV: 331.25,
  battTempC: 31.5,
  brakePressure: null,
  pedalPct: 24.3,
  ambientC: -12,
  acOn: false,
  lat: 47.606209,
  lng: -122.332071,
  isGap: false,
  hardBrakeEvent: "escalation",
};

const createTripDatabase = async () => {
  const database = await createTestDatabase();
  await insertCar(database, buildCar());
  await insertTrip(database, buildTrip({ id: TRIP_ID, tripKey: 3650 }));
  return database;
};

const getSizeBytes = async (database) => {
  const { sizeBytes } = await database.get(
    "SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size",
  );
  return sizeBytes;
};

test("returns a sample as it was inserted", async () => {
  const database = await createTripDatabase();

  await insertSamples(database, TRIP_ID, [FULL_SAMPLE]);

  expect(await listSamples(database, TRIP_ID)).toEqual([FULL_SAMPLE]);
});

test("distinguishes 0 from null", async () => {
  const database = await createTripDatabase();

  await insertSamples(database, TRIP_ID, [
    { t: 0, isGap: true, speedKmh: 0, rpm: null },
  ]);

  expect(await listSamples(database, TRIP_ID)).toMatchObject([
    { speedKmh: 0, rpm: null, engineOn: null },
  ]);
});

test("stores a sample with every signal in at most 64 bytes", async () => {
  const database = await createTripDatabase();
  const samples = Array.from({ length: 3600 }, (_, second) => ({
    ...FULL_SAMPLE,
    t: second * 1000,
  }));
  const emptySizeBytes = await getSizeBytes(database);

  await insertSamples(database, TRIP_ID, samples);

  const addedBytes = (await getSizeBytes(database)) - emptySizeBytes;
  expect(await listSamples(database, TRIP_ID)).toHaveLength(samples.length);
  expect(addedBytes / samples.length).toBeLessThanOrEqual(64);
});
