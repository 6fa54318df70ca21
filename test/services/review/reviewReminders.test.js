import { insertCar } from "../../../src/database/carRepository";
import { deleteTrip } from "../../../src/database/tripRepository";
import { buildCar } from "../../helpers/builders";
import { createReviewScenario } from "./reviewScenario";

const TUESDAY = "2027-01-05T13:00Z";
const WEDNESDAY = "2027-01-06T13:00Z";

let scenario;
let trip;

const reconcileReminders = async () => {
  await scenario.reconcileAt(WEDNESDAY);
  return scenario.platform.reminderScheduler.scheduledReminders;
};

beforeEach(async () => {
  scenario = await createReviewScenario();
  trip = await scenario.addTrip(TUESDAY);
  await scenario.reconcileAt(TUESDAY);
});

test("a week with a trip has one reminder, on Sunday at 18:00, that opens the review", async () => {
  expect(await reconcileReminders()).toMatchObject([
    {
      at: Date.parse("2027-01-10T18:00Z"),
      target: { screen: "Review", carId: "car-1" },
    },
  ]);
});

test("a car without a trip in the week has no reminder", async () => {
  await insertCar(scenario.database, buildCar({ id: "car-2" }));

  expect(await reconcileReminders()).toMatchObject([
    { target: { carId: "car-1" } },
  ]);
});

test("a time zone change moves the reminder to the new 18:00", async () => {
  scenario.platform.clock.setUtcOffsetMin(-480);

  expect(await reconcileReminders()).toMatchObject([
    { at: Date.parse("2027-01-10T18:00-08:00") },
  ]);
});

test("deleting the only trip cancels the reminder", async () => {
  await deleteTrip(scenario.database, trip.id);

  expect(await reconcileReminders()).toEqual([]);
});

test("a denied permission leaves no reminder", async () => {
  scenario.platform.permissions.setStatus("notifications", "denied");

  expect(await reconcileReminders()).toEqual([]);
});

test("disabling isWeeklyReviewReminderEnabled cancels only review reminders", async () => {
  const serviceReminder = { id: "service:oil", at: Date.parse("2027-02-01") };
  await scenario.platform.reminderScheduler.schedule(serviceReminder);

  await scenario.preferences.update({ isWeeklyReviewReminderEnabled: false });

  expect(await reconcileReminders()).toEqual([serviceReminder]);
});

test("a reminder that Android has not delivered by 18:05 is not cancelled", async () => {
  const { reminderScheduler } = scenario.platform;
  const lateReminders = await reminderScheduler.listScheduled();
  reminderScheduler.listScheduled = async () => lateReminders;
  const cancel = jest.spyOn(reminderScheduler, "cancel");

  await scenario.reconcileAt("2027-01-10T18:05Z");

  expect(cancel).not.toHaveBeenCalled();
});
