import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createReminderScheduler } from "../../src/platform/reminderScheduler";

jest.mock("expo-notifications", () => ({
  __esModule: true,
  ...require("../fakes/fakeExpoNotifications").createFakeExpoNotifications(),
}));

const Notifications = jest.requireMock("expo-notifications");

const NOW_MS = Date.UTC(2027, 0, 6);
const REMINDER = {
  id: "service:oil",
  at: NOW_MS + 60_000,
  title: "Oil change",
  body: "Due in 10 days",
  target: { screen: "Maintenance", carId: "car-1" },
};

const createFixture = async () => {
  const { controls } = Notifications;
  controls.reset();
  const scheduler = createReminderScheduler(
    createVirtualClock({ startTimeMs: NOW_MS }),
  );
  await scheduler.schedule(REMINDER);
  return { controls, scheduler, listener: jest.fn() };
};

test("schedules a date trigger on the reminder channel", async () => {
  jest.spyOn(Notifications, "scheduleNotificationAsync");

  await createFixture();

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({
    type: "date",
    date: REMINDER.at,
    channelId: "reminders",
  });
});

test("schedule replaces the reminder with the same id", async () => {
  const { scheduler } = await createFixture();

  await scheduler.schedule({ ...REMINDER, at: NOW_MS + 90_000 });

  expect(await scheduler.listScheduled()).toEqual([
    { id: REMINDER.id, at: NOW_MS + 90_000 },
  ]);
});

test("schedule rejects a time in the past", async () => {
  const { scheduler } = await createFixture();

  await expect(
    scheduler.schedule({ ...REMINDER, at: NOW_MS - 1 }),
  ).rejects.toThrow("at must be in the future");
});

test("cancel removes the reminder", async () => {
  const { scheduler } = await createFixture();

  await scheduler.cancel(REMINDER.id);

  expect(await scheduler.listScheduled()).toEqual([]);
});

test("subscribeToOpen reports the target of a tapped reminder", async () => {
  const { controls, scheduler, listener } = await createFixture();
  scheduler.subscribeToOpen(listener);

  controls.tapNotification(REMINDER.id);

  expect(listener.mock.calls).toEqual([[REMINDER.target]]);
});

test("the tap that launched the app reaches only the first subscription", async () => {
  const { controls, scheduler, listener } = await createFixture();
  controls.tapNotification(REMINDER.id);

  scheduler.subscribeToOpen(listener);
  scheduler.subscribeToOpen(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.target]]);
});

test.each([true, false])(
  "foreground behavior follows setBannersSuppressed(%s)",
  async (isSuppressed) => {
    const { controls, scheduler } = await createFixture();

    scheduler.setBannersSuppressed(isSuppressed);

    expect(await controls.getForegroundBehavior()).toMatchObject({
      shouldShowBanner: !isSuppressed,
      shouldPlaySound: !isSuppressed,
      shouldShowList: true,
    });
  },
);
