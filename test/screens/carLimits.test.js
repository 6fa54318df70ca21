import { screen } from "@testing-library/react-native";
import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createAdapterSimulator } from "../../dev/simulator/adapterSimulator";
import { GENERATED_VEHICLES } from "../../dev/simulator/generatedVehicles";
import { insertCar } from "../../src/database/carRepository";
import { insertDiagnosticSnapshot } from "../../src/database/diagnosticSnapshotRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { buildCar, buildTrip } from "../helpers/builders";
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  renderApp,
} from "../helpers/renderApp";
import {
  CONNECTION_DURATION_MS,
  renderAppWithSimulator,
  renderRecordingApp,
  selectAdapter,
} from "../helpers/simulatedDriving";
import { openLatestTrip } from "../helpers/tripScreens";

const NO_MULTI_PID = { supportsMultiPid: false };
const NO_LONG_REPLIES = { maxFrameCount: 4 };

/** Returns the render options for an adapter with the simulator's `adapterLimits`. */
const buildAdapterOptions = (adapterLimits) => {
  const clock = createVirtualClock();
  const { adapterLink } = createAdapterSimulator({ clock, adapterLimits });
  return { platformOverrides: { clock, adapterLink } };
};

const renderWithCar = (carOverrides, insertRecords) =>
  renderApp({
    seed: async ({ database }) => {
      await insertCar(database, buildCar(carOverrides));
      await insertRecords(database);
    },
  });

describe("adapter limits", () => {
  test("are shown once a new car is saved", async () => {
    await renderRecordingApp(buildAdapterOptions(NO_MULTI_PID));

    expect(screen.getByText(/coaching reacts more slowly/)).toBeVisible();
  });

  test("are shown once a known car is recognized", async () => {
    const app = await renderAppWithSimulator({
      ...buildAdapterOptions(NO_MULTI_PID),
      seed: ({ database }) =>
        insertCar(database, buildCar({ vin: GENERATED_VEHICLES.gen3.vin })),
    });

    await selectAdapter(app);

    expect(screen.getByText("This adapter has limits")).toBeVisible();
  });

  test("appear on the adapter card in Settings", async () => {
    await renderRecordingApp(buildAdapterOptions(NO_LONG_REPLIES));

    await pressButton("Go to Drive");
    await pressButton("Settings");

    expect(screen.getByText(/can’t check the battery’s blocks/)).toBeVisible();
  });

  test("are the stated cause of missing module voltages", async () => {
    await renderRecordingApp(buildAdapterOptions(NO_LONG_REPLIES));
    await pressButton("Go to Drive");
    await openTab("Car");

    await pressButton(/^Battery health/);

    expect(await screen.findByText(/^Your adapter drops/)).toBeVisible();
  });
});

test("a clear scan of a standard car rules out emission codes only", async () => {
  await renderWithCar({ family: "standard" }, (database) =>
    insertDiagnosticSnapshot(database, {
      id: "snapshot-1",
      carId: buildCar().id,
      at: Date.parse("2027-01-05"),
      codes: [],
      failedEcus: [],
    }),
  );
  await openTab("Car");

  await pressButton("Diagnostics: No emissions codes");

  expect(await screen.findByText(/can miss a hybrid fault/)).toBeVisible();
});

describe("the glide zone", () => {
  test("is labelled an estimate on Drive for a model without a recorded threshold", async () => {
    await renderRecordingApp({ vehicle: GENERATED_VEHICLES.tnga });

    expect(screen.getByText("Glide zone (estimated)")).toBeVisible();
  });

  test.each([
    ["gen2", /^Tuned on recorded drives/],
    ["tnga", /estimated from similar hybrids/],
  ])(
    "of the %s vehicle is explained in the Car tab",
    async (key, expectedText) => {
      await renderRecordingApp({ vehicle: GENERATED_VEHICLES[key] });
      await openTab("Car");

      await pressButton(/What works in this car/);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );
});

describe("a model with canGlide false", () => {
  const renderWithTrip = () =>
    renderWithCar({ model: "Tundra Hybrid", year: 2023 }, (database) =>
      insertTrip(database, buildTrip({ glideScore: null })),
    );

  test("has no glide zone on Drive", async () => {
    const app = await renderAppWithSimulator({
      vehicle: GENERATED_VEHICLES.noVin,
    });
    await selectAdapter(app);
    await pressButton(/^Tundra Hybrid/);
    await enterText("Model year", "2023");
    await enterText("Fuel price", "4");

    await pressButton("Save car");
    await advanceTime(app.platform, CONNECTION_DURATION_MS);

    expect(screen.getByText("No glide cue in this car")).toBeVisible();
  });

  test("has its missing score explained in the review", async () => {
    await renderWithTrip();

    await openTab("Review");

    expect(await screen.findByText(/no gliding score/)).toBeVisible();
  });

  test("has its missing score explained on the habit page", async () => {
    await renderWithTrip();
    await openTab("Trips");
    await openLatestTrip();

    await pressButton(/^Gliding/);

    expect(await screen.findByText(/no gliding score/)).toBeVisible();
  });
});
