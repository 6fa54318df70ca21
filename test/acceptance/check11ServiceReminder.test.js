import { screen } from "@testing-library/react-native";
import { MS_PER_DAY } from "../../src/utils/units";
import { seedOilChangeDueSoon } from "../helpers/carRecords";
import { renderApp } from "../helpers/renderApp";

test("launching with an oil change due in 10 days schedules a local reminder", async () => {
  const { platform } = await renderApp({ seed: seedOilChangeDueSoon });

  expect(platform.reminderScheduler.scheduledReminders).toMatchObject([
    { title: "Blue Prius: Oil change", body: "Due on Jan 16, 2027." },
  ]);
});

test("launching again after its delivery schedules no second reminder", async () => {
  const { platform } = await renderApp({ seed: seedOilChangeDueSoon });
  screen.unmount();
  await platform.clock.advance(MS_PER_DAY);

  await renderApp({ platform: { ...platform } });

  expect(platform.reminderScheduler.scheduledReminders).toEqual([]);
});
