import { act, screen } from "@testing-library/react-native";
import { advanceTime, pressButton } from "../helpers/renderApp";
import {
  buildCruiseAndStopRows,
  buildCruiseRows,
  playDriveRows,
  renderRecordingApp,
  setAdapterPlugged,
} from "../helpers/simulatedDriving";

let app;

beforeEach(async () => {
  app = await renderRecordingApp();
});

test("the tiles show economy, battery and engine temperature", async () => {
  await playDriveRows(app, buildCruiseRows());

  // 48 km/h on 3 L/h is 16 km/L, or 37.6 MPG.
  expect(screen.getByLabelText("MPG now: 38")).toBeVisible();
  expect(screen.getByLabelText("Battery: 60%")).toBeVisible();
  expect(screen.getByLabelText("Engine °F: 185")).toBeVisible();
});

test("instant economy reads 99+ in fuel cut", async () => {
  await playDriveRows(app, buildCruiseRows({ speedKmh: 100, fuelRateLph: 0 }));

  expect(screen.getByLabelText("MPG now: 99+")).toBeVisible();
});

test("the tiles follow the unit system", async () => {
  await act(() => app.services.preferences.update({ unitSystem: "metric" }));

  await playDriveRows(app, buildCruiseRows({ speedKmh: 50 }));

  expect(screen.getByLabelText("Speed: 50 km/h")).toBeVisible();
  expect(screen.getByLabelText("L/100 km now: 6.0")).toBeVisible();
});

test("a light pedal with the engine running shows Ease off", async () => {
  await playDriveRows(
    app,
    buildCruiseRows({ pedalPct: 10 }).with(1, { t: 6000 }),
  );

  expect(screen.getByText("Ease off")).toBeVisible();
});

test("braking at 0.45 g shows Braking too hard", async () => {
  await playDriveRows(app, [
    ...buildCruiseRows(),
    { t: 11_000, speedKmh: 47 },
    { t: 13_000, speedKmh: 15 },
  ]);

  expect(screen.getByText("Braking too hard")).toBeVisible();
});

test("the stop summary shows during a stop only", async () => {
  await playDriveRows(app, buildCruiseAndStopRows());
  expect(screen.getByText("Trip so far")).toBeVisible();

  await playDriveRows(app, buildCruiseRows());

  expect(screen.queryByText("Trip so far")).toBeNull();
});

test("an unknown speed reads as a dash", async () => {
  await setAdapterPlugged(app, false);

  expect(screen.getByLabelText("Speed: – mph")).toBeVisible();
});

test("End asks for confirmation while the speed is unknown", async () => {
  await setAdapterPlugged(app, false);

  await pressButton("End");

  expect(screen.getByText("Is the car stopped?")).toBeVisible();
});

test("Bluetooth switched off during a trip is named", async () => {
  await act(async () => app.simulator.setBluetoothEnabled(false));
  await advanceTime(app.platform, 5000);

  expect(screen.getByText("Bluetooth is off")).toBeVisible();
});

test("the trip detail that End opened closes when the car moves again", async () => {
  await playDriveRows(app, buildCruiseAndStopRows());
  await pressButton("End");
  expect(screen.queryByLabelText(/^Speed/)).toBeNull();

  await playDriveRows(app, buildCruiseRows());

  expect(screen.getByLabelText("Speed: 30 mph")).toBeVisible();
});

test("a muted cue is not spoken", async () => {
  await pressButton("Mute spoken cues");

  await playDriveRows(app, buildCruiseRows({ pedalPct: 10 }));

  expect(app.platform.speech.spokenTexts).toEqual([]);
});

test("the stop summary caps the economy as the tiles do", async () => {
  const [cruiseRow, ...otherRows] = buildCruiseAndStopRows();

  // 48 km/h on 0.5 L/h is 226 MPG.
  await playDriveRows(app, [{ ...cruiseRow, fuelRateLph: 0.5 }, ...otherRows]);

  expect(screen.getByLabelText("99+ MPG")).toBeVisible();
});

test("End says why a trip without movement is not saved", async () => {
  await pressButton("End");

  expect(screen.getByText(/the car didn’t move/)).toBeOnTheScreen();
});
