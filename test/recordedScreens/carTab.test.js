import { readdirSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { createRecordedVehicle } from "../../dev/simulator/recordedVehicle";
import {
  identifySimulatedVehicle,
  startSimulatedApp,
} from "../../dev/simulator/simulatedApp";
import { listCars } from "../../src/database/carRepository";
import { scanCar } from "../../src/services/health/diagnostics";
import { openTab, pressButton, renderApp } from "../helpers/renderApp";
import { getRecordedPath, readRecordedJson } from "../recorded/recordedData";

const SUPPORTED_FAMILIES = ["gen2", "gen3", "tnga"];
const PHASE_DURATION_MS = 60_000;
const NOT_REPORTED_TEXT = "Not reported by this car";

const RECORDINGS = readdirSync(getRecordedPath("obd-responses", "vehicles"))
  .map((file) => ({
    file,
    ...readRecordedJson("obd-responses", "vehicles", file),
  }))
  .filter(({ family }) => SUPPORTED_FAMILIES.includes(family));

/** Recorded speeds are unrelated samples. To drive and stop, PID 0D is fixed and the other speed sources are removed. */
const createVehicleAtSpeed = ({ responses, ...recording }, speedKmh) => {
  const speedHex = speedKmh.toString(16).toUpperCase().padStart(2, "0");
  return createRecordedVehicle({
    ...recording,
    responses: {
      ...responses,
      "7DF": { ...responses["7DF"], "010D": [[`7E803410D${speedHex}`]] },
      "7D2": { ...responses["7D2"], "221F0D": [] },
      "7E2": { ...responses["7E2"], 2101: [] },
    },
  });
};

/** Pairs the recorded vehicle, drives, stops, scans and switches off. Resolves to the platform. */
const recordTripAndScan = async (recording) => {
  const app = await startSimulatedApp({
    vehicle: createVehicleAtSpeed(recording, 50),
  });
  const { clock, simulator, services } = app;
  await services.pairing.saveCar(await identifySimulatedVehicle(app), {
    make: recording.make.toLowerCase(),
    model: recording.model,
    year: recording.year,
    nickname: "Recorded car",
    fuelPriceMilli: 4000,
  });
  await clock.advance(PHASE_DURATION_MS);
  for (const speedKmh of [42, 35, 28, 21, 14, 7, 0]) {
    simulator.setVehicle(createVehicleAtSpeed(recording, speedKmh));
    await clock.advance(1000);
  }
  await clock.advance(PHASE_DURATION_MS);
  const [car] = await listCars(services.database);
  await clock.runUntilSettled(scanCar(services, car));
  simulator.setIgnition(false);
  await clock.advance(PHASE_DURATION_MS);
  return services.platform;
};

const expectScreenText = async (expectedPattern) => {
  expect(await screen.findAllByText(expectedPattern)).not.toHaveLength(0);
  expect(screen.queryByText(/NaN|undefined|null|Infinity|–/)).toBeNull();
};

test("the data has at least nine supported vehicle recordings", () => {
  expect(RECORDINGS.length).toBeGreaterThanOrEqual(9);
});

test.each(RECORDINGS)(
  "$file fills each section of the Car tab",
  async (recording) => {
    await renderApp({ platform: { ...(await recordTripAndScan(recording)) } });
    await openTab("Car");
    await expectScreenText(/needs? attention$/);

    await pressButton(/^Battery health/);
    await expectScreenText(
      new RegExp(`^(Run module check|${NOT_REPORTED_TEXT})$`),
    );
    await pressButton("Back");

    await pressButton(/^Diagnostics/);
    await expectScreenText(/^Scanned /);
    await pressButton("Back");

    await pressButton(/^Condition/);
    await expectScreenText(/^\d+ °F$/);
    expect(screen.queryByText("Appears after your next trip")).toBeNull();
  },
);
