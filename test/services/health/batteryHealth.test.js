import { insertDiagnosticSnapshot } from "../../../src/database/diagnosticSnapshotRepository";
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

describe("a weak block finding", () => {
  const insertBalancedTrips = async (date, tripCount, readingCount) => {
    for (let hour = 10; hour < 10 + tripCount; hour += 1) {
      await insertTripWithHealth(
        services,
        `${date}T${hour}:00Z`,
        buildBlockReadings({}, readingCount),
      );
    }
  };

  beforeEach(() =>
    insertTripWithHealth(
      services,
      "2026-12-01",
      buildBlockReadings({ 9: 15.4 }),
    ),
  );

  test.each([
    ["10 trips 19 days later", "2026-12-20", 10, 3],
    ["9 trips 31 days later", "2027-01-01", 9, 3],
    ["10 trips with too few readings to flag a block", "2027-01-01", 10, 2],
  ])("remains after %s", async (_, date, tripCount, readingCount) => {
    await insertBalancedTrips(date, tripCount, readingCount);

    expect((await loadHealth()).weakFinding).toMatchObject({
      reading: { weakModuleIndex: 9 },
    });
  });

  test("expires after 10 trips 31 days later", async () => {
    await insertBalancedTrips("2027-01-01", 10, 3);

    expect((await loadHealth()).weakFinding).toBeNull();
  });
});

describe("a pack code from the battery ECU", () => {
  const insertScan = (at, overrides) =>
    insertDiagnosticSnapshot(services.database, {
      id: `scan-${at}`,
      carId: CAR_ID,
      at,
      codes: [],
      failedEcus: [],
      ...overrides,
    });

  beforeEach(() =>
    insertScan(1, {
      codes: [{ code: "P0A80", ecu: "battery", status: "stored" }],
    }),
  );

  test("remains after a scan that this ECU did not answer", async () => {
    await insertScan(2, { failedEcus: ["battery"] });

    expect((await loadHealth()).packCode).toBe("P0A80");
  });

  test("expires once this ECU answers without it", async () => {
    await insertScan(2, { failedEcus: ["engine"] });
    await insertScan(3, { failedEcus: ["battery"] });

    expect((await loadHealth()).packCode).toBeNull();
  });
});
