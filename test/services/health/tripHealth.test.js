import { getTripBatteryReading } from "../../../src/database/batteryReadingRepository";
import {
  createTripHealthCollector,
  saveTripHealth,
} from "../../../src/services/health/tripHealth";
import { getOdometer } from "../../../src/services/maintenance/odometer";
import {
  buildBlockReadings,
  buildCurrentSteps,
  CAR_ID,
  collectTripHealth,
  createServicesWithCar,
  insertTripAt,
  insertTripWithHealth,
} from "../../helpers/carRecords";

const collectBattery = (valuesList) => collectTripHealth(valuesList).battery;
const collectConditions = (valuesList) =>
  collectTripHealth(valuesList).conditions;

describe("resistance", () => {
  test("is 250 mΩ for a 10 V sag on each 40 A step", () => {
    expect(collectBattery(buildCurrentSteps(250)).resistanceMOhm).toBeCloseTo(
      250,
    );
  });

  test("is null with 9 steps", () => {
    expect(collectBattery(buildCurrentSteps(250, 9))).toMatchObject({
      resistanceMOhm: null,
      stepCount: 9,
    });
  });

  test("is null when the voltage rises with the discharge current", () => {
    expect(collectBattery(buildCurrentSteps(-250)).resistanceMOhm).toBeNull();
  });

  test("ignores a step of exactly 20 A", () => {
    const valuesList = [
      { battCurrentA: 0, battVoltageV: 220 },
      { battCurrentA: 20, battVoltageV: 215 },
    ];

    expect(collectBattery(valuesList).stepCount).toBe(0);
  });

  test("ignores steps across gaps of 10 s", () => {
    const collector = createTripHealthCollector();
    buildCurrentSteps(250).forEach((values, index) =>
      collector.addReading({ monotonicMs: index * 10_000, values }),
    );

    expect(collector.getResult().battery.stepCount).toBe(0);
  });

  test("never pairs a voltage with the current of another reading", () => {
    const valuesList = buildCurrentSteps(250).flatMap(
      ({ battCurrentA, battVoltageV }) => [{ battCurrentA }, { battVoltageV }],
    );

    expect(collectBattery(valuesList).stepCount).toBeNull();
  });
});

test("flags a lithium cell 0.15 V low, using the current of the previous reading", () => {
  const valuesList = [30, 31, 32].flatMap((battCurrentA) => [
    { battCurrentA },
    { cellVoltages: [3.7, 3.7, 3.7, 3.55, 3.7] },
  ]);

  expect(collectBattery(valuesList)).toMatchObject({
    moduleType: "cell",
    weakModuleIndex: 3,
  });
});

describe("conditions", () => {
  test("keep the highest coolant temperature", () => {
    const valuesList = [
      { coolantC: 40 },
      { coolantC: 93 },
      { coolantC: null },
      { coolantC: 88 },
    ];

    expect(collectConditions(valuesList).coolantTemperature).toBe(93);
  });

  test("keep the highest sum of the live misfire counters", () => {
    const valuesList = [
      { misfireCounts: [2, 0, 1, 0] },
      { misfireCounts: [1, 0, 0, 0] },
    ];

    expect(collectConditions(valuesList).misfireCount).toBe(3);
  });

  test("are null for a signal that was never read", () => {
    expect(collectConditions([{ coolantC: 88 }]).misfireCount).toBeNull();
  });

  test("assign tire sensors to their wheels", () => {
    const conditions = collectConditions([
      { tirePressuresKpa: [210, 220, 230, 240] },
      { tirePositions: ["RL", "RR", "FL", "FR"] },
    ]);

    expect(conditions).toMatchObject({
      tireRL: 210,
      tireRR: 220,
      tireFL: 230,
      tireFR: 240,
    });
  });

  test("keep each tire's first reported pressure", () => {
    const conditions = collectConditions([
      { tirePressuresKpa: [230, null, 230, 230] },
      { tirePressuresKpa: [250, 245, 250, 250] },
    ]);

    expect(conditions).toMatchObject({ tire1: 230, tire2: 245 });
  });
});

describe("saveTripHealth", () => {
  test("stores the trip's battery reading", async () => {
    const services = await createServicesWithCar();

    const trip = await insertTripWithHealth(services, "2027-01-05T08:00Z", [
      { battTempC: 22 },
      ...buildCurrentSteps(250),
      ...buildBlockReadings({ 2: 15.5 }),
    ]);

    expect(
      await getTripBatteryReading(services.database, trip.id),
    ).toMatchObject({
      resistanceMOhm: 250,
      stepCount: 10,
      battTempC: 22,
      temperatureBandC: 20,
      weakModuleIndex: 2,
    });
  });

  test("ignores an unknown key in the checkpoint of another app version", async () => {
    const services = await createServicesWithCar();
    const trip = await insertTripAt(services, "2027-01-05T08:00Z");
    const result = collectTripHealth(buildCurrentSteps(250));
    result.battery.removedField = 1;

    await saveTripHealth(services, { trip, result });

    expect(
      await getTripBatteryReading(services.database, trip.id),
    ).toMatchObject({ stepCount: 10 });
  });

  test("stores the car's odometer in miles", async () => {
    const services = await createServicesWithCar();

    await insertTripWithHealth(services, "2027-01-05T08:00Z", [
      { odometerKm: 160_934.4 },
    ]);

    expect(await getOdometer(services.database, { carId: CAR_ID })).toEqual({
      odometerMi: expect.closeTo(100_000),
      source: "car",
      isEstimate: false,
    });
  });
});
