import { screen } from "@testing-library/react-native";
import { GENERATED_VEHICLES } from "../../dev/simulator/generatedVehicles";
import { insertCar } from "../../src/database/carRepository";
import { buildCar } from "../helpers/builders";
import { buildCurrentSteps, insertTripWithHealth } from "../helpers/carRecords";
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from "../helpers/renderApp";
import {
  buildCruiseRows,
  playDriveRows,
  renderRecordingApp,
} from "../helpers/simulatedDriving";

const CHECK_DURATION_MS = 60_000;

const openBatteryHealth = async () => {
  await openTab("Car");
  await pressButton(/^Battery health/);
};

const openWhileConnected = async (vehicle) => {
  const app = await renderRecordingApp({ vehicle });
  await openBatteryHealth();
  return app;
};

const findCheckButton = () =>
  screen.findByRole("button", { name: "Run module check" });

describe("Run module check", () => {
  test("is disabled without a connection", async () => {
    await renderApp({
      seed: ({ database }) => insertCar(database, buildCar()),
    });

    await openBatteryHealth();

    expect(await findCheckButton()).toBeDisabled();
    expect(screen.getByText(/connect the adapter/)).toBeVisible();
  });

  test("is disabled while the coolant is at 69 °C", async () => {
    const { platform, simulator } = await openWhileConnected();

    simulator.overrideVehicleState({ coolantC: 69 });
    await advanceTime(platform, 20_000);

    expect(await findCheckButton()).toBeDisabled();
    expect(screen.getByText(/Warm the engine to 158 °F/)).toBeVisible();
  });

  test("is disabled while the car moves", async () => {
    const app = await openWhileConnected();

    await playDriveRows(app, buildCruiseRows());

    expect(await findCheckButton()).toBeDisabled();
    expect(screen.getByText("Stop the car first.")).toBeVisible();
  });

  test("shows progress and then the weak block, numbered from 1", async () => {
    const { platform } = await openWhileConnected(GENERATED_VEHICLES.weakBlock);

    await pressButton("Run module check");
    expect(
      screen.getByRole("progressbar", { name: "Module check" }),
    ).toBeVisible();
    await advanceTime(platform, CHECK_DURATION_MS);

    expect(await screen.findByText("Block 3 is weak")).toBeVisible();
    expect(
      screen.getByLabelText("Voltages of 14 blocks against the median"),
    ).toBeVisible();
  });

  test.each([
    ["gen2", "block"],
    ["tnga", "cell"],
  ])("does not call a balanced %s pack healthy", async (family, moduleType) => {
    const { platform } = await openWhileConnected(GENERATED_VEHICLES[family]);

    await pressButton("Run module check");
    await advanceTime(platform, CHECK_DURATION_MS);

    expect(
      await screen.findByText(
        new RegExp(
          `^No weak ${moduleType} showed while stopped. That doesn’t rule one out`,
        ),
      ),
    ).toBeVisible();
  });

  test("aborts without a result when the car moves", async () => {
    const app = await openWhileConnected();
    await pressButton("Run module check");

    await playDriveRows(app, buildCruiseRows());

    expect(
      await screen.findByText(/cancelled because the car moved/),
    ).toBeVisible();
    expect(screen.queryByText("While stopped")).toBeNull();
  });

  test("stores nothing when cancelled", async () => {
    const { platform } = await openWhileConnected();
    await pressButton("Run module check");

    await pressButton("Cancel");
    await advanceTime(platform, CHECK_DURATION_MS);

    expect(await findCheckButton()).toBeEnabled();
    expect(screen.queryByText("While stopped")).toBeNull();
  });
});

test("a pack code from the latest scan becomes the verdict", async () => {
  const { platform } = await openWhileConnected(GENERATED_VEHICLES.weakBlock);

  await advanceTime(platform, 15_000);

  expect(await screen.findByText("Trouble code P0A80")).toBeVisible();
});

test("the resistance chart shows one temperature band at a time", async () => {
  await renderApp({
    seed: async (services) => {
      await insertCar(services.database, buildCar());
      for (const [date, battTempC, resistanceMOhm] of [
        ["2026-01-05", 2, 380],
        ["2026-01-06", 3, 375],
        ["2026-07-01", 26, 250],
        ["2026-07-02", 27, 245],
        ["2026-07-03", 26, 255],
      ]) {
        await insertTripWithHealth(services, date, [
          { battTempC },
          ...buildCurrentSteps(resistanceMOhm),
        ]);
      }
    },
  });
  await openBatteryHealth();
  expect(
    await screen.findByLabelText(
      "Battery at 77 to 86 °F: resistance from 250 mΩ to 255 mΩ",
    ),
  ).toBeVisible();

  await pressButton("Show colder trips");

  expect(
    await screen.findByLabelText(
      "Battery at 32 to 41 °F: resistance from 380 mΩ to 375 mΩ",
    ),
  ).toBeVisible();
});
