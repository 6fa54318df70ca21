import { screen } from "@testing-library/react-native";
import { pressButton } from "../helpers/renderApp";
import {
  buildCruiseRows,
  playDriveRows,
  renderRecordingApp,
} from "../helpers/simulatedDriving";

test("End is disabled at 30 mph", async () => {
  const app = await renderRecordingApp();
  await playDriveRows(app, buildCruiseRows());

  await pressButton("End");

  expect(screen.getByLabelText("Speed: 30 mph")).toBeVisible();
  expect(screen.getByRole("button", { name: "End" })).toBeDisabled();
  expect(app.services.drive.liveStore.getState().isRecording).toBe(true);
});
