import { screen } from "@testing-library/react-native";
import { MS_PER_DAY } from "../../src/utils/units";
import { seedOilChangeDueSoon } from "../helpers/carRecords";
import { pressButton, renderApp } from "../helpers/renderApp";

test("launching with an oil change due in 10 days schedules a local reminder", async () => {
  const { platform } = await renderApp({ seed: seedOilChangeDueSoon });

  expect(platform.reminderScheduler.scheduledReminders).toMatchObject([
    { title: "Blue Prius: Oil change", body: "Due on Jan 16, 2027." },
  ]);
});

test("a tap on the reminder launches the closed app into Maintenance", async () => {
  const { platform } = await renderApp({ seed: seedOilChangeDueSoon });
  const [reminder] = platform.reminderScheduler.scheduledReminders;
  screen.unmount();
  platform.reminderScheduler.openReminder(reminder.id);

  await renderApp({ platform: { ...platform } });

  expect(screen.getByRole("heading", { name: "Maintenance" })).toBeVisible();
  await pressButton("Back");
  expect(screen.getByRole("tab", { name: "Car" })).toBeSelected();
});

test("launching again after its delivery schedules no second reminder", async () => {
  const { platform } = await renderApp({ seed: seedOilChangeDueSoon });
  screen.unmount();
  await platform.clock.advance(MS_PER_DAY);

  await renderApp({ platform: { ...platform } });

  expect(platform.reminderScheduler.scheduledReminders).toEqual([]);
});
