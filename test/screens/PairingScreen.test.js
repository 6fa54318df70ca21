import { screen } from "@testing-library/react-native";
import { GENERATED_VEHICLES } from "../../dev/simulator/generatedVehicles";
import { insertCar, listCars } from "../../src/database/carRepository";
import { buildCar } from "../helpers/builders";
import { advanceTime, enterText, pressButton } from "../helpers/renderApp";
import {
  renderAppWithSimulator,
  renderRecordingApp,
  selectAdapter,
  setAdapterPlugged,
} from "../helpers/simulatedDriving";

test("a device is listed with its name and signal strength", async () => {
  const { platform } = await renderAppWithSimulator();

  await pressButton("Connect adapter");
  await advanceTime(platform, 1000);

  expect(
    screen.getByRole("button", { name: /OBDII Simulator/ }),
  ).toHaveTextContent(/Strong signal/);
});

test("a scan with Bluetooth off says so", async () => {
  const { platform, simulator } = await renderAppWithSimulator();
  simulator.setBluetoothEnabled(false);

  await pressButton("Connect adapter");
  await advanceTime(platform, 1000);

  expect(screen.getByText("Bluetooth is off")).toBeVisible();
});

test("a failed scan offers no choice of adapter", async () => {
  const { platform, simulator } = await renderAppWithSimulator();
  simulator.setBluetoothEnabled(false);

  await pressButton("Connect adapter");
  await advanceTime(platform, 1000);

  expect(screen.getByRole("button", { name: "Try again" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Choose adapter" })).toBeNull();
});

test("a car with the ignition off reads Turn the car on", async () => {
  const app = await renderAppWithSimulator();
  app.simulator.setIgnition(false);

  await selectAdapter(app);

  expect(screen.getByText("Turn the car on")).toBeVisible();
});

test("a known VIN selects its car without a prompt", async () => {
  const app = await renderAppWithSimulator({
    seed: async ({ database }) => {
      await insertCar(database, buildCar({ id: "car-1" }));
      await insertCar(
        database,
        buildCar({ id: "car-2", vin: GENERATED_VEHICLES.gen3.vin }),
      );
    },
  });

  await selectAdapter(app);

  expect(app.services.preferences.get().selectedCarId).toBe("car-2");
  expect(screen.getByText("Recording")).toBeVisible();
});

test("a hybrid without a VIN is saved with the model and year that the driver picks", async () => {
  const app = await renderAppWithSimulator({
    vehicle: GENERATED_VEHICLES.noVin,
  });
  await selectAdapter(app);

  await pressButton("Prius v");
  await enterText("Model year", "2014");
  await enterText("Fuel price", "4");
  await pressButton("Save car");

  expect(await listCars(app.services.database)).toMatchObject([
    { vin: null, model: "Prius v", year: 2014 },
  ]);
});

describe("with the paired adapter moved to a second Prius", () => {
  beforeEach(async () => {
    const app = await renderRecordingApp();
    await pressButton("End");
    await setAdapterPlugged(app, false);
    app.simulator.setVehicle(GENERATED_VEHICLES.gen2);
    await setAdapterPlugged(app, true);
    await advanceTime(app.platform, 60_000);

    await pressButton("Add this car");
    await advanceTime(app.platform, 60_000);
  });

  test("Add this car identifies it without a scan", () => {
    expect(screen.getByText("2008 Toyota Prius")).toBeVisible();
  });

  test("the suggested nickname has the model year", () => {
    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue(
      "My 2008 Prius",
    );
  });
});

describe("the new car form", () => {
  let app;

  beforeEach(async () => {
    app = await renderAppWithSimulator();
    await selectAdapter(app);
  });

  test("shows an error beside an invalid price and keeps the text", async () => {
    await enterText("Fuel price", "3..79");

    await pressButton("Save car");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Enter a number/);
    expect(screen.getByLabelText("Fuel price")).toHaveDisplayValue("3..79");
  });

  test("asks before it discards typed text", async () => {
    await enterText("Nickname", "Blue Prius");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Blue Prius");
  });

  test("shows a failed save and stays open", async () => {
    await app.services.database.exec("PRAGMA query_only = ON");
    await enterText("Fuel price", "3.79");

    await pressButton("Save car");

    expect(screen.getByText(/That didn’t work/)).toBeVisible();
    expect(screen.getByLabelText("Fuel price")).toHaveDisplayValue("3.79");
  });
});
