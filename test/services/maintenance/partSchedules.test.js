import { listOdometerReadings } from "../../../src/database/odometerRepository";
import {
  enterOdometer,
  getOdometer,
} from "../../../src/services/maintenance/odometer";
import {
  BRAKE_PADS_KEY,
  PAD_LIFE_ENERGY_KJ,
} from "../../../src/services/maintenance/padWear";
import { setPadWear } from "../../../src/services/maintenance/partEditing";
import { getMaintenancePlan } from "../../../src/services/maintenance/partSchedules";
import { buildCar } from "../../helpers/builders";
import {
  CAR_ID,
  createServicesWithCar,
  insertPart,
  insertTripAt,
  logService,
  OIL_PART_ID,
} from "../../helpers/carRecords";

// The virtual clock stands at 2027-01-06T17:00Z.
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

const getOdometerMi = async () =>
  (await getOdometer(services.database, { carId: CAR_ID })).odometerMi;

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

  test("uses dueDateOverride before any service", async () => {
    await insertPart(services, { id: "wipers", dueDateOverride: "2027-01-16" });

    expect((await getSchedule("wipers")).remainingDays).toBe(10);
  });

  test("returns to the interval once a service is logged", async () => {
    await insertPart(services, { id: "wipers", dueDateOverride: "2027-01-16" });
    await logService(services, { partId: "wipers", date: "2027-01-06" });

    expect((await getSchedule("wipers")).dueDate).toBe("2028-01-06");
  });
});

describe("odometer", () => {
  test("adds only the trips after the driver's entry", async () => {
    await insertTripAt(services, "2027-01-05", { distanceMi: 40 });
    await setOdometer(50_000);
    await insertTripAt(services, "2027-01-07", { distanceMi: 25 });

    expect(await getOdometerMi()).toBe(50_025);
  });

  test("replaces an entry of the same day", async () => {
    await setOdometer(500_000);
    await setOdometer(50_000);

    expect(
      await listOdometerReadings(services.database, {
        carId: CAR_ID,
        fromDate: "2027-01-01",
      }),
    ).toMatchObject([{ odometerMi: 50_000 }]);
  });

  test("adds a trip that had just begun at the entry", async () => {
    await setOdometer(50_000);
    await insertTripAt(services, "2027-01-06T16:59Z", { distanceMi: 25 });

    expect(await getOdometerMi()).toBe(50_025);
  });

  test("omits a trip that was about to end at the entry", async () => {
    await setOdometer(50_000);
    await insertTripAt(services, "2027-01-06T16:41Z", { distanceMi: 25 });

    expect(await getOdometerMi()).toBe(50_000);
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

  test("is unchanged by an oil change", async () => {
    await setPadWear(services, { partId: "pads", wearPct: 85 });
    await logService(services, { date: "2027-01-06" });

    expect((await getSchedule("pads")).wearPct).toBe(85);
  });
});
