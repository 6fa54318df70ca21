import { screen } from "@testing-library/react-native";
import { getCar, insertCar } from "../../src/database/carRepository";
import { buildCar } from "../helpers/builders";
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
} from "../helpers/renderApp";
import { renderRecordingApp } from "../helpers/simulatedDriving";

describe("with a saved car", () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      seed: ({ database }) => insertCar(database, buildCar()),
    });
    await pressButton("Settings");
  });

  test("metric units show the fuel price per liter", async () => {
    await pressByRole("radio", "Metric");

    expect(screen.getByText("$1.057/L")).toBeVisible();
  });

  test("the currency symbol applies to prices", async () => {
    await pressButton(/Currency symbol/);
    await enterText("Symbol", " € ");
    await pressButton("Save");

    expect(screen.getByText("€4.00/gal")).toBeVisible();
  });

  test("a fuel price with a decimal comma is saved for its car", async () => {
    await pressButton(/Fuel price/);
    await enterText("Fuel price", "3,799");
    await pressButton("Save");

    expect(await getCar(services.database, "car-1")).toMatchObject({
      fuelPriceMilli: 3799,
    });
  });

  test("a switch updates its preference", async () => {
    await pressByRole("switch", "Weekly review");

    expect(services.preferences.get().isWeeklyReviewReminderEnabled).toBe(
      false,
    );
  });

  test("an empty adapter log is not shared", async () => {
    await pressButton(/Share adapter log/);

    expect(screen.getByText(/The log is empty/)).toBeOnTheScreen();
    expect(services.platform.files.sharedFiles).toEqual([]);
  });
});

describe("with a paired adapter", () => {
  let app;

  beforeEach(async () => {
    app = await renderRecordingApp();
  });

  test("Forget is disabled during a trip", async () => {
    await pressButton("Settings");

    expect(screen.getByRole("button", { name: "Forget" })).toBeDisabled();
  });

  test("Forget removes the adapter and disconnects", async () => {
    await pressButton("End");
    await pressButton("Settings");

    await pressButton("Forget");
    await pressButton("Forget adapter");

    expect(app.services.preferences.get().adapter).toBeNull();
    expect(app.services.drive.liveStore.getState().connectionStatus).toBe(
      "noAdapter",
    );
  });

  test("the shared adapter log holds the commands sent", async () => {
    const { files } = app.platform;
    await pressButton("Settings");

    await pressButton(/Share adapter log/);

    expect(await files.readText(files.sharedFiles[0].uri)).toContain("ATZ");
  });
});
