import { deleteServiceRecord } from "../../../src/database/serviceRecordRepository";
import { enterOdometer } from "../../../src/services/maintenance/odometer";
import {
  BRAKE_PADS_KEY,
  PAD_LIFE_ENERGY_KJ,
} from "../../../src/services/maintenance/padWear";
import {
  saveWearPart,
  setPadWear,
} from "../../../src/services/maintenance/partEditing";
import { getMaintenancePlan } from "../../../src/services/maintenance/partSchedules";
import { saveServiceRecord } from "../../../src/services/maintenance/serviceEditing";
import { MS_PER_DAY } from "../../../src/utils/units";
import { buildCar } from "../../helpers/builders";
import {
  CAR_ID,
  createServicesWithCar,
  insertPart,
  insertTripAt,
  logService,
  OIL_PART_ID,
} from "../../helpers/carRecords";

// The virtual clock starts at 2027-01-06T17:00Z.
let services;

beforeEach(async () => {
  services = await createServicesWithCar();
  await insertPart(services);
});

const getSchedule = async (partId = OIL_PART_ID) => {
  const { schedules } = await getMaintenancePlan(services, buildCar());
  return schedules.find(({ part }) => part.id === partId);
};

const setOdometer = (odometerMi) =>
  enterOdometer(services, { carId: CAR_ID, odometerMi });

describe("due status", () => {
  test("is unknown without a service record", async () => {
    expect(await getSchedule()).toMatchObject({
      status: "unknown",
      dueDate: null,
      remainingMi: null,
    });
  });

  test.each([
    ["ok", 15, "2026-01-21"],
    ["dueSoon", 14, "2026-01-20"],
    ["dueSoon", 0, "2026-01-06"],
    ["overdue", -1, "2026-01-05"],
  ])("is %s with %d days left", async (status, remainingDays, date) => {
    await logService(services, { date });

    expect(await getSchedule()).toMatchObject({ status, remainingDays });
  });

  test.each([
    ["ok", 501],
    ["dueSoon", 500],
    ["overdue", -1],
  ])("is %s with %d mi left", async (status, remainingMi) => {
    await logService(services, { date: "2026-10-01", odometerMi: 50_000 });
    await setOdometer(60_000 - remainingMi);

    expect(await getSchedule()).toMatchObject({
      status,
      remainingMi,
      dueOdometerMi: 60_000,
    });
  });

  test("follows the latest service when an older one is logged afterwards", async () => {
    await logService(services, { date: "2026-10-01" });
    await logService(services, { date: "2025-10-01" });

    expect((await getSchedule()).dueDate).toBe("2027-10-01");
  });

  test("counts the trips since the service when no odometer is known", async () => {
    await insertTripAt(services, "2026-09-01", { distanceMi: 700 });
    await logService(services, { date: "2026-10-01" });
    await insertTripAt(services, "2026-11-01", { distanceMi: 300 });

    expect((await getSchedule()).remainingMi).toBe(9_700);
  });

  test("has no remainingMi for a service without an odometer before the car was paired", async () => {
    await logService(services, { date: "2025-06-01" });
    await insertTripAt(services, "2026-11-01", { distanceMi: 300 });

    expect((await getSchedule()).remainingMi).toBeNull();
  });

  test("takes the odometer of the service day when the record has none", async () => {
    await setOdometer(50_000);
    await logService(services, { date: "2027-01-06" });

    expect((await getSchedule()).dueOdometerMi).toBe(60_000);
  });

  test("interpolates the odometer of a service between two distant readings", async () => {
    // 20 mi a day, none of them recorded.
    await logService(services, {
      partId: null,
      date: "2024-12-01",
      odometerMi: 30_000,
    });
    await logService(services, { date: "2026-12-01" });
    await logService(services, {
      partId: null,
      date: "2026-12-31",
      odometerMi: 45_200,
    });

    expect((await getSchedule()).remainingMi).toBeCloseTo(10_000 - 30 * 20);
  });
});

describe("a due date that the driver sets", () => {
  const editPart = (values) =>
    saveWearPart(services, {
      partId: OIL_PART_ID,
      values: { name: "Oil change", ...values },
    });

  beforeEach(() => editPart({ dueDateOverride: "2027-01-16" }));

  test("applies before any service", async () => {
    expect((await getSchedule()).remainingDays).toBe(10);
  });

  test("expires when the next service is logged", async () => {
    await logService(services, { date: "2027-01-06" });

    expect((await getSchedule()).dueDate).toBe("2028-01-06");
  });

  test("still applies after an older service is added to the history", async () => {
    await logService(services, { date: "2026-07-01" });

    expect((await getSchedule()).dueDate).toBe("2027-01-16");
  });

  test("applies again when the service that ended it is deleted", async () => {
    await logService(services, { date: "2027-01-06" });
    const { lastService } = await getSchedule();

    await deleteServiceRecord(services.database, lastService.id);

    expect((await getSchedule()).dueDate).toBe("2027-01-16");
  });

  test("expires when a service is moved to the part", async () => {
    await logService(services, { partId: null, date: "2027-01-06" });

    await saveServiceRecord(services, {
      existingRecord: await services.database.get(
        "SELECT * FROM serviceRecords",
      ),
      values: { partId: OIL_PART_ID },
    });

    expect((await getSchedule()).dueDate).toBe("2028-01-06");
  });

  test("stays expired when a due odometer is set later", async () => {
    await logService(services, { date: "2027-01-06" });
    await services.platform.clock.advance(MS_PER_DAY);

    await editPart({ dueOdometerOverrideMi: 70_000 });

    expect(await getSchedule()).toMatchObject({
      dueDate: "2028-01-06",
      dueOdometerMi: 70_000,
    });
  });
});

describe("pad wear", () => {
  const insertBrakingTrip = (startTime, padLifeShare) =>
    insertTripAt(services, startTime, {
      frictionEnergyKj: PAD_LIFE_ENERGY_KJ * padLifeShare,
    });

  beforeEach(() =>
    insertPart(services, {
      id: "pads",
      templateKey: BRAKE_PADS_KEY,
      intervalMi: null,
      intervalMonths: null,
    }),
  );

  test("has no total until the driver sets the wear", async () => {
    await insertBrakingTrip("2027-01-05", 0.02);

    expect(await getSchedule("pads")).toMatchObject({
      wearPct: null,
      addedWearPct: 2,
    });
  });

  test("adds the friction energy of later trips to the driver's value", async () => {
    await insertBrakingTrip("2027-01-05", 0.5);
    await setPadWear(services, { partId: "pads", wearPct: 40 });
    await insertBrakingTrip("2027-01-07", 0.02);

    expect((await getSchedule("pads")).wearPct).toBeCloseTo(42);
  });

  test("is due soon at 80%", async () => {
    await setPadWear(services, { partId: "pads", wearPct: 80 });

    expect((await getSchedule("pads")).status).toBe("dueSoon");
  });

  test("resets to 0 on a brake pad service", async () => {
    await setPadWear(services, { partId: "pads", wearPct: 85 });
    await logService(services, { partId: "pads", date: "2027-01-06" });

    expect((await getSchedule("pads")).wearPct).toBe(0);
  });

  test("resets on a service of the day of the wear entry that is logged a day later", async () => {
    await setPadWear(services, { partId: "pads", wearPct: 85 });
    await services.platform.clock.advance(MS_PER_DAY);
    await logService(services, { partId: "pads", date: "2027-01-06" });

    expect((await getSchedule("pads")).wearPct).toBe(0);
  });

  test("is unchanged by an oil change", async () => {
    await setPadWear(services, { partId: "pads", wearPct: 85 });
    await logService(services, { date: "2027-01-06" });

    expect((await getSchedule("pads")).wearPct).toBe(85);
  });
});
