import { screen } from "@testing-library/react-native";
import { pressButton } from "../helpers/renderApp";
import {
  buildCruiseAndStopRows,
  buildCruiseRows,
  playDriveRows,
  renderRecordingApp,
  setAdapterPlugged,
} from "../helpers/simulatedDriving";

test("a trip continues with gapCount 1 after the adapter is unplugged and plugged in again", async () => {
  const app = await renderRecordingApp();
  await playDriveRows(app, buildCruiseRows());

  await setAdapterPlugged(app, false);
  expect(screen.getByText("Adapter disconnected, reconnecting")).toBeVisible();
  await setAdapterPlugged(app, true);
  await playDriveRows(app, buildCruiseAndStopRows());
  await pressButton("End");

  expect(
    await app.services.database.all("SELECT state, gapCount FROM trips"),
  ).toEqual([{ state: "ended", gapCount: 1 }]);
});
