import { insertCar } from "../../src/database/carRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { insertWearPart } from "../../src/database/wearPartRepository";
import {
  createTripHealthCollector,
  saveTripHealth,
} from "../../src/services/health/tripHealth";
import { saveServiceRecord } from "../../src/services/maintenance/serviceEditing";
import { buildCar, buildTrip } from "./builders";
import { createTestServices } from "./testDatabase";

export const CAR_ID = buildCar().id;
export const OIL_PART_ID = "oil-part";

export const createServicesWithCar = async (platform) => {
  const services = await createTestServices(platform);
  await insertCar(services.database, buildCar());
  return services;
};

/** Inserts a part, by default an oil change every 10,000 mi or 12 months. */
export const insertPart = ({ database }, overrides) =>
  insertWearPart(database, {
    id: OIL_PART_ID,
    carId: CAR_ID,
    name: "Oil change",
    intervalMi: 10_000,
    intervalMonths: 12,
    ...overrides,
  });

/** Logs a service, by default of the oil part. */
export const logService = (services, values) =>
  saveServiceRecord(services, {
    carId: CAR_ID,
    values: {
      partId: OIL_PART_ID,
      odometerMi: null,
      costMinor: null,
      note: "",
      ...values,
    },
  });

/** Inserts a car whose oil change is due on 2027-01-16, 10 days after the virtual clock starts. */
export const seedOilChangeDueSoon = async (services) => {
  await insertCar(services.database, buildCar());
  await insertPart(services);
  await logService(services, { date: "2026-01-16" });
};

/** Inserts a 20-minute trip that starts at the ISO 8601 `startTime`. */
export const insertTripAt = ({ database }, startTime, overrides) =>
  insertTrip(
    database,
    buildTrip({
      id: `trip-${startTime}`,
      startAt: Date.parse(startTime),
      ...overrides,
    }),
  );

/** Returns the trip health result of one reading a second with each of `valuesList`. */
export const collectTripHealth = (valuesList) => {
  const collector = createTripHealthCollector();
  valuesList.forEach((values, index) =>
    collector.addReading({ status: "ok", monotonicMs: index * 1000, values }),
  );
  return collector.getResult();
};

/** Inserts a trip at `startTime` with the health result of `valuesList`, and returns the trip. */
export const insertTripWithHealth = async (services, startTime, valuesList) => {
  const trip = await insertTripAt(services, startTime);
  await saveTripHealth(services, {
    trip,
    result: collectTripHealth(valuesList),
  });
  return trip;
};

/** Returns the signal values of `stepCount` 40 A steps on a pack of `resistanceMOhm`. */
export const buildCurrentSteps = (resistanceMOhm, stepCount = 10) =>
  Array.from({ length: stepCount + 1 }, (_, index) => {
    const battCurrentA = (index % 2) * 40;
    return {
      battCurrentA,
      battVoltageV: 220 - (resistanceMOhm / 1000) * battCurrentA,
    };
  });

/** Returns a reading of 14 blocks at 16 V, except for those in `voltagesByIndex`. */
export const buildBlockReading = (battCurrentA, voltagesByIndex = {}) => ({
  battCurrentA,
  moduleVoltages: Object.assign(Array(14).fill(16), voltagesByIndex),
});

/** Returns `readingCount` distinct discharging readings with `voltagesByIndex`. */
export const buildBlockReadings = (voltagesByIndex, readingCount = 3) =>
  Array.from({ length: readingCount }, (_, index) =>
    buildBlockReading(50 + index, voltagesByIndex),
  );
