import { act, screen } from "@testing-library/react-native";
import { FAKE_MAPS } from "../../dev/fakes/fakeComponents";
import { createFakeNetwork } from "../../dev/fakes/fakeDeviceState";
import { createDrive } from "../../dev/simulator/drives";
import { advanceTime, flushUpdates } from "../helpers/renderApp";
import {
  buildCruiseAndStopRows,
  renderRecordingApp,
} from "../helpers/simulatedDriving";

const START_POSITION = { latitude: 42, longitude: -83 };
const IGNITION_OFF_DURATION_MS = 20_000;

const driveNorthAndPark = async ({ platform, simulator }) => {
  const drive = createDrive(
    buildCruiseAndStopRows().map((row, index) => ({
      ...row,
      lat: START_POSITION.latitude + 0.0004 * index,
      lng: START_POSITION.longitude,
    })),
  );
  simulator.playDrive(drive, { onFix: platform.location.emitFix });
  await advanceTime(platform, drive.durationMs);
  simulator.setIgnition(false);
  await advanceTime(platform, IGNITION_OFF_DURATION_MS);
};

test("an offline trip is saved, and its map appears once the phone is online", async () => {
  const network = createFakeNetwork();
  network.setOnline(false);
  const app = await renderRecordingApp({
    platformOverrides: { network, maps: FAKE_MAPS },
  });

  await driveNorthAndPark(app);

  expect(await app.services.database.all("SELECT state FROM trips")).toEqual([
    { state: "ended" },
  ]);
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByTestId("route-drawing")).toBeOnTheScreen();
  expect(screen.queryByTestId("map-view")).not.toBeOnTheScreen();

  await act(async () => network.setOnline(true));
  await flushUpdates();

  expect(screen.getByTestId("map-view")).toBeOnTheScreen();
  const [firstLine] = screen.getAllByTestId("map-polyline");
  expect(firstLine.props.coordinates[0]).toEqual(START_POSITION);
});
