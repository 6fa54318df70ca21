import { deleteCar } from "../../../src/database/carRepository";
import { deleteWearPart } from "../../../src/database/wearPartRepository";
import { enterOdometer } from "../../../src/services/maintenance/odometer";
import { reconcileServiceReminders } from "../../../src/services/maintenance/serviceReminders";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../../src/utils/units";
import {
  CAR_ID,
  createServicesWithCar,
  insertPart,
  insertTripAt,
  logService,
  OIL_PART_ID,
} from "../../helpers/carRecords";

const ONE_MINUTE_AHEAD = "2027-01-06T17:01:00.000Z";

let services;

beforeEach(async () => {
  services = await createServicesWithCar();
  await insertPart(services);
});

const reconcileReminders = async () => {
  await reconcileServiceReminders(services);
  return services.platform.reminderScheduler.scheduledReminders;
};

const reconcileReminderTimes = async () =>
  (await reconcileReminders()).map(({ at }) => new Date(at).toISOString());

test("schedules nothing for a part without a due point", async () => {
  expect(await reconcileReminders()).toEqual([]);
});

test("schedules for 09:00 local time 14 days before the due date", async () => {
  services.platform.clock.setUtcOffsetMin(-300);
  await logService(services, { date: "2026-03-15" });

  expect(await reconcileReminders()).toEqual([
    {
      id: `service:${OIL_PART_ID}`,
      at: Date.parse("2027-03-01T09:00-05:00"),
      title: "Blue Prius: Oil change",
      body: "Due on Mar 15, 2027.",
      target: { screen: "Maintenance", carId: CAR_ID },
    },
  ]);
});

describe("the 500 mi rule", () => {
  beforeEach(async () => {
    await logService(services, { date: "2026-10-15", odometerMi: 50_000 });
    await insertTripAt(services, "2026-12-01", { distanceMi: 9_499 });
    await reconcileReminders();
  });

  test("keeps the date reminder with 501 mi left", async () => {
    expect(await reconcileReminderTimes()).toEqual([
      "2027-10-01T09:00:00.000Z",
    ]);
  });

  test("moves the reminder forward when a trip leaves 500 mi", async () => {
    await insertTripAt(services, "2027-01-06", { distanceMi: 1 });

    expect(await reconcileReminders()).toMatchObject([
      { at: Date.parse(ONE_MINUTE_AHEAD), body: "Due in 500 mi." },
    ]);
  });

  test("formats the distance in the user's units", async () => {
    await services.preferences.update({ unitSystem: "metric" });
    await insertTripAt(services, "2027-01-06", { distanceMi: 1 });

    expect(await reconcileReminders()).toMatchObject([
      { body: "Due in 805 km." },
    ]);
  });

  test("reminds again after a mistyped odometer caused a false reminder", async () => {
    await enterOdometer(services, { carId: CAR_ID, odometerMi: 590_000 });
    await reconcileReminders();
    await services.platform.clock.advance(5 * MS_PER_MINUTE);
    await enterOdometer(services, { carId: CAR_ID, odometerMi: 59_000 });
    await reconcileReminders();

    await insertTripAt(services, "2027-01-07", { distanceMi: 500 });

    expect(await reconcileReminders()).toMatchObject([
      { body: "Due in 500 mi." },
    ]);
  });

  test("does not remind again after a further trip", async () => {
    await insertTripAt(services, "2027-01-06", { distanceMi: 1 });
    await reconcileReminders();
    await services.platform.clock.advance(MS_PER_DAY);
    await insertTripAt(services, "2027-01-07", { distanceMi: 100 });

    expect(await reconcileReminders()).toEqual([]);
  });
});

describe("a service due in 10 days", () => {
  beforeEach(async () => {
    await logService(services, { date: "2026-01-16" });
    await reconcileReminders();
  });

  test("keeps one reminder at its first time when reconciled again", async () => {
    await services.platform.clock.advance(MS_PER_MINUTE / 2);

    expect(await reconcileReminderTimes()).toEqual([ONE_MINUTE_AHEAD]);
  });

  test.each([1, 30])(
    "is not scheduled again %d days after delivery",
    async (dayCount) => {
      await services.platform.clock.advance(dayCount * MS_PER_DAY);

      expect(await reconcileReminders()).toEqual([]);
    },
  );

  test("starts a new cycle when the service is logged", async () => {
    await services.platform.clock.advance(MS_PER_DAY);
    await logService(services, { date: "2027-01-07" });

    expect(await reconcileReminderTimes()).toEqual([
      "2027-12-24T09:00:00.000Z",
    ]);
  });

  test.each([
    [
      "its part is deleted",
      () => deleteWearPart(services.database, OIL_PART_ID),
    ],
    ["its car is deleted", () => deleteCar(services.database, CAR_ID)],
    [
      "reminders are switched off",
      () => services.preferences.update({ isServiceReminderEnabled: false }),
    ],
    [
      "the permission is revoked",
      () => services.platform.permissions.setStatus("notifications", "denied"),
    ],
  ])("is cancelled when %s", async (_, applyChange) => {
    await applyChange();

    expect(await reconcileReminders()).toEqual([]);
  });

  test("is scheduled again if it was cancelled before delivery", async () => {
    await services.preferences.update({ isServiceReminderEnabled: false });
    await reconcileReminders();
    await services.platform.clock.advance(MS_PER_DAY);
    await services.preferences.update({ isServiceReminderEnabled: true });

    expect(await reconcileReminderTimes()).toEqual([
      "2027-01-07T17:01:00.000Z",
    ]);
  });
});

test("leaves weekly review notifications scheduled", async () => {
  const review = { id: "review:car-1", at: Date.parse("2027-01-10T18:00Z") };
  await services.platform.reminderScheduler.schedule(review);

  expect(await reconcileReminders()).toEqual([review]);
});

test("schedules only the 50 earliest of 71 reminders", async () => {
  for (let index = 0; index < 70; index += 1) {
    await insertPart(services, {
      id: `part-${index}`,
      dueDateOverride: "2028-01-01",
      dueOverrideSetAt: 0,
    });
  }
  await logService(services, { date: "2026-03-15" });

  const reminders = await reconcileReminders();

  expect(reminders).toHaveLength(50);
  expect(reminders[0].id).toBe(`service:${OIL_PART_ID}`);
});
