import { fireEvent, screen } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { insertCar } from "../../src/database/carRepository";
import { buildCar } from "../helpers/builders";
import { seedOilChangeDueSoon } from "../helpers/carRecords";
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from "../helpers/renderApp";

const seedCar = ({ database }) => insertCar(database, buildCar());

const launchApp = ({
  seed = seedOilChangeDueSoon,
  notificationStatus = "granted",
} = {}) => {
  const platform = createFakePlatform();
  platform.permissions.setStatus("notifications", notificationStatus);
  return renderApp({ platform, seed });
};

const openMaintenance = async (options) => {
  const services = await launchApp(options);
  await openTab("Car");
  await pressButton(/^Maintenance/);
  return services;
};

const logOilChange = async () => {
  await pressButton("Log a service");
  await pressByRole("radio", "Oil change");
  await enterText(/^Odometer on that day/, "82,500");
  await enterText(/^Cost \(/, "89,50");
  await pressButton("Save");
};

describe("the Car tab badge", () => {
  test("counts a due service when notifications are refused", async () => {
    await launchApp({ notificationStatus: "denied" });

    expect(
      await screen.findByRole("tab", { name: "Car, 1 service due" }),
    ).toBeVisible();
  });

  test("is absent when notifications are allowed", async () => {
    await launchApp();

    expect(screen.queryByLabelText(/service due/)).toBeNull();
  });

  test("clears when the service is logged", async () => {
    await openMaintenance({ notificationStatus: "denied" });

    await logOilChange();
    await pressButton("Back");

    expect(screen.getByLabelText("Car")).toBeVisible();
  });
});

test("setting up the standard schedule lists its parts and asks about reminders", async () => {
  await openMaintenance({ seed: seedCar, notificationStatus: "undetermined" });

  await pressButton("Use the standard schedule");

  expect(await screen.findByText("Tire rotation")).toBeVisible();
  expect(await screen.findByText("Get reminders?")).toBeVisible();
});

test("logging a service moves the due point and adds it to the history", async () => {
  await openMaintenance();

  await logOilChange();

  expect(await screen.findByText("Due Jan 2028 or in 10,000 mi")).toBeVisible();
  expect(screen.getByText("Jan 6, 2027 · 82,500 mi")).toBeVisible();
  expect(screen.getByText("$89.50")).toBeVisible();
});

test("a service without a chosen part shows an error", async () => {
  await openMaintenance();

  await pressButton("Log a service");
  await pressButton("Save");

  expect(await screen.findByText("Choose what was done.")).toBeVisible();
});

test("editing a service shows the change in the history", async () => {
  await openMaintenance();

  await pressButton(/Jan 16, 2026/);
  await enterText(/^Note/, "Synthetic");
  await pressButton("Save");

  expect(await screen.findByText("Synthetic")).toBeVisible();
});

test("deleting the only service cancels its reminder", async () => {
  const { platform } = await openMaintenance();

  await pressButton(/Jan 16, 2026/);
  await pressButton("Delete service");
  await pressButton("Delete");

  expect(await screen.findByText("Last service not logged")).toBeVisible();
  expect(platform.reminderScheduler.scheduledReminders).toEqual([]);
});

test("a new part is due on its picked date", async () => {
  await openMaintenance({ seed: seedCar });

  await pressButton("Add my own part");
  await enterText("Name", "Wiper blades");
  await pressButton(/^Next due date/);
  fireEvent(
    screen.getByTestId("date-picker"),
    "confirm",
    new Date(2027, 0, 13),
  );
  await flushUpdates();
  await pressButton("Save");

  expect(await screen.findByText("Due in 7 days")).toBeVisible();
});

test("shortening a part's interval makes it overdue", async () => {
  await openMaintenance();

  await pressButton(/Due in 10 days/);
  await pressButton("Edit part");
  await enterText("Time between services", "11");
  await pressButton("Save");

  expect(await screen.findByText("Overdue by 21 days")).toBeVisible();
});

test("deleting a part returns to Maintenance and keeps its history", async () => {
  await openMaintenance();

  await pressButton(/Due in 10 days/);
  await pressButton("Edit part");
  await pressButton("Delete part");
  await pressButton("Delete");

  expect(await screen.findByText("Use the standard schedule")).toBeVisible();
  expect(screen.getByText("Jan 16, 2026")).toBeVisible();
});

test("an entered odometer is shown", async () => {
  await openMaintenance();

  await pressButton(/Odometer/);
  await enterText("Odometer today", "104 250");
  await pressButton("Save");

  expect(await screen.findByText("104,250 mi")).toBeVisible();
});

test("an entered pad wear is shown as an estimate", async () => {
  await openMaintenance({ seed: seedCar });
  await pressButton("Use the standard schedule");

  await pressButton(/Brake pad wear/);
  await enterText("Wear today", "45 %");
  await pressButton("Save");

  expect(await screen.findByText("45%")).toBeVisible();
  expect(screen.getByText("Estimate from your braking")).toBeVisible();
});
