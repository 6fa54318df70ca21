import { act } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { createVirtualClock } from "../../dev/fakes/virtualClock";
import { createAdapterSimulator } from "../../dev/simulator/adapterSimulator";
import { createDrive } from "../../dev/simulator/drives";
import { advanceTime, enterText, pressButton, renderApp } from "./renderApp";

const SCAN_DURATION_MS = 1000;
const IDENTIFICATION_DURATION_MS = 60_000;
export const CONNECTION_DURATION_MS = 20_000;

/** Launches the App beside a simulated adapter in `vehicle`. Resolves to `{ platform, services, simulator }`. */
export const renderAppWithSimulator = async ({
  vehicle,
  platformOverrides,
  ...renderOptions
} = {}) => {
  const clock = createVirtualClock();
  const simulator = createAdapterSimulator({ clock, vehicle });
  const platform = createFakePlatform({
    clock,
    adapterLink: simulator.adapterLink,
    ...platformOverrides,
  });
  return {
    platform,
    simulator,
    services: await renderApp({ platform, ...renderOptions }),
  };
};

/** Chooses the simulated adapter in Pairing and waits until its vehicle is identified. */
export const selectAdapter = async ({ platform }) => {
  await pressButton("Connect adapter");
  await advanceTime(platform, SCAN_DURATION_MS);
  await pressButton(/OBDII Simulator/);
  await advanceTime(platform, IDENTIFICATION_DURATION_MS);
};

/** Launches the App, pairs a car with a fuel price of 4.00 and waits until its trip has started. */
export const renderRecordingApp = async (options) => {
  const app = await renderAppWithSimulator(options);
  await selectAdapter(app);
  await enterText("Fuel price", "4.00");
  await pressButton("Save car");
  await advanceTime(app.platform, CONNECTION_DURATION_MS);
  return app;
};

/** Plays a drive of `rows` to its end. The last row holds afterwards. */
export const playDriveRows = async ({ platform, simulator }, rows) => {
  simulator.playDrive(createDrive(rows));
  await advanceTime(platform, rows.at(-1).t);
};

export const setAdapterPlugged = async ({ platform, simulator }, isPlugged) => {
  await act(async () => simulator.setPlugged(isPlugged));
  await advanceTime(platform, CONNECTION_DURATION_MS);
};

/** Ten seconds at 30 mph with a warm, running engine. `overrides` replaces signals. */
export const buildCruiseRows = (overrides) => [
  {
    t: 0,
    speedKmh: 48,
    rpm: 1600,
    fuelRateLph: 3,
    pedalPct: 40,
    coolantC: 85,
    socPct: 60,
    ...overrides,
  },
  { t: 10_000 },
];

/** The rows of buildCruiseRows, then a gentle stop and ten seconds at rest. */
export const buildCruiseAndStopRows = () => [
  ...buildCruiseRows(),
  { t: 14_000, speedKmh: 32, rpm: 0, fuelRateLph: 0, pedalPct: 0 },
  { t: 18_000, speedKmh: 16 },
  { t: 22_000, speedKmh: 0 },
  { t: 32_000 },
];
