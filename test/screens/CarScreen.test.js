import { screen } from "@testing-library/react-native";
import { GENERATED_VEHICLES } from "../../dev/simulator/generatedVehicles";
import { getCar, insertCar, listCars } from "../../src/database/carRepository";
import { insertDiagnosticSnapshot } from "../../src/database/diagnosticSnapshotRepository";
import { getTrip, insertTrip } from "../../src/database/tripRepository";
import { buildCar, buildTrip } from "../helpers/builders";
import {
  buildBlockReadings,
  CAR_ID,
  insertTripWithHealth,
  seedOilChangeDueSoon,
} from "../helpers/carRecords";
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  renderApp,
} from "../helpers/renderApp";
import { renderRecordingApp } from "../helpers/simulatedDriving";

const SCAN_DURATION_MS = 15_000;

/** Opens the Car tab of the built car, after `seedRecords(services)`. */
const openCarTab = async (seedRecords, carOverrides) => {
  const services = await renderApp({
    seed: async (storage) => {
      await insertCar(storage.database, buildCar(carOverrides));
      await seedRecords?.(storage);
    },
  });
  await openTab("Car");
  return services;
};

describe("the summary", () => {
  test("claims nothing before anything was checked", async () => {
    await openCarTab();

    expect(await screen.findByText("Nothing checked yet")).toBeVisible();
  });

  test("says that nothing needs attention after a normal trip", async () => {
    await openCarTab((services) =>
      insertTripWithHealth(services, "2027-01-05", [{ coolantC: 90 }]),
    );

    expect(await screen.findByText("Nothing needs attention")).toBeVisible();
  });

  test("lists a weak block, a low tire and a due service", async () => {
    await renderApp({
      seed: async (services) => {
        await seedOilChangeDueSoon(services);
        await insertTripWithHealth(services, "2027-01-05", [
          ...buildBlockReadings({ 9: 15.2 }),
          { tirePressuresKpa: [240, 172, 240, 240] },
        ]);
      },
    });
    await openTab("Car");

    expect(await screen.findByText("3 things need attention")).toBeVisible();
    expect(screen.getByText("Weak battery block 10")).toBeVisible();
    expect(screen.getByText("Tire 2: 25 psi")).toBeVisible();
    expect(screen.getByText(/^Due in 10 days/)).toBeVisible();
  });
});

describe("Diagnostics", () => {
  test("describes the codes that opening the tab read from a stopped car", async () => {
    const { platform } = await renderRecordingApp({
      vehicle: GENERATED_VEHICLES.weakBlock,
    });
    await openTab("Car");
    await advanceTime(platform, SCAN_DURATION_MS);

    await pressButton("Diagnostics: 2 codes");

    expect(await screen.findByText("P0A80 · hybrid computer")).toBeVisible();
    expect(screen.getByText(/hybrid battery needs replacing/)).toBeVisible();
    expect(screen.getByText(/^Pending/)).toBeVisible();
  });

  test("moves the previous scan to the history", async () => {
    const { platform } = await renderRecordingApp();
    await openTab("Car");
    await advanceTime(platform, SCAN_DURATION_MS);
    await pressButton("Diagnostics: No codes");

    await pressButton("Scan for codes");
    await advanceTime(platform, SCAN_DURATION_MS);

    expect(await screen.findByText("Earlier scans")).toBeVisible();
    expect(screen.getByText("Likely ready")).toBeVisible();
  });

  test("keeps the previous codes when the car answers nothing", async () => {
    const { platform, simulator } = await renderRecordingApp({
      vehicle: GENERATED_VEHICLES.weakBlock,
    });
    await openTab("Car");
    await advanceTime(platform, SCAN_DURATION_MS);
    await pressButton(/^Diagnostics/);

    simulator.setIgnition(false);
    await pressButton("Scan for codes");
    await advanceTime(platform, SCAN_DURATION_MS);

    expect(
      await screen.findByText(/didn’t answer|stopped answering/),
    ).toBeVisible();
    expect(screen.getByText("P0A80 · hybrid computer")).toBeVisible();
  });

  test("never says No codes when an ECU did not answer", async () => {
    await openCarTab(({ database }) =>
      insertDiagnosticSnapshot(database, {
        id: "snapshot-1",
        carId: CAR_ID,
        at: Date.parse("2027-01-05"),
        codes: [],
        failedEcus: ["battery"],
      }),
    );

    await pressButton("Diagnostics: Incomplete");

    expect(
      await screen.findByText(/battery computer didn’t answer/),
    ).toBeVisible();
    expect(screen.queryByText("No codes")).toBeNull();
  });
});

test("Condition names the kinds that the car does not report", async () => {
  const signals = ["speedKmh", "coolantC", "longFuelTrimPct"];
  await openCarTab(
    (services) =>
      insertTripWithHealth(services, "2027-01-05", [{ coolantC: 90 }]),
    { capabilities: { family: "gen2", signals } },
  );

  await pressButton(/^Condition/);

  expect(await screen.findByText("194 °F")).toBeVisible();
  expect(screen.getAllByText("Not reported by this car")).toHaveLength(2);
});

describe("editing the car", () => {
  const saveCarField = async (label, text) => {
    await pressButton(/^Edit /);
    await enterText(label, text);
    await pressButton("Save");
  };

  test("keeps unedited values exact in metric units", async () => {
    const { database } = await openCarTab(
      ({ preferences }) => preferences.update({ unitSystem: "metric" }),
      { referenceMpg: 46 },
    );

    await saveCarField("Nickname", "Commuter");

    expect(await getCar(database, CAR_ID)).toMatchObject({
      nickname: "Commuter",
      tankGal: 11.9,
      referenceMpg: 46,
    });
  });

  test("doubles a past trip's baseline when the reference MPG is halved", async () => {
    const { database } = await openCarTab((services) =>
      insertTrip(services.database, buildTrip()),
    );
    await saveCarField(/^Official fuel economy/, "50");
    const { baselineGal } = await getTrip(database, "trip-1");

    await saveCarField(/^Official fuel economy/, "25");

    expect((await getTrip(database, "trip-1")).baselineGal).toBeCloseTo(
      2 * baselineGal,
      5,
    );
  });

  test("shows the entered odometer", async () => {
    await openCarTab();

    await saveCarField("Odometer", "98,000");

    expect(
      await screen.findByText("2012 Toyota Prius · 98,000 mi"),
    ).toBeVisible();
  });
});

describe("deleting the car", () => {
  const confirmDeletion = async () => {
    await pressButton(/^Edit /);
    await pressButton("Delete car");
    await pressButton("Delete");
  };

  test("leaves the empty state", async () => {
    await openCarTab();

    await confirmDeletion();

    expect(await screen.findByText("No car yet")).toBeVisible();
  });

  test("is refused while its trip is recording", async () => {
    const { services } = await renderRecordingApp();
    await openTab("Car");

    await confirmDeletion();

    expect(await screen.findByText(/A trip is being recorded/)).toBeVisible();
    expect(await listCars(services.database)).toHaveLength(1);
  });
});
