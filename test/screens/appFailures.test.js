import { render, screen } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { App } from "../../src/App";
import { openTab, pressButton } from "../helpers/renderApp";
import {
  buildCruiseRows,
  playDriveRows,
  renderRecordingApp,
} from "../helpers/simulatedDriving";

jest.mock("../../src/screens/CostsScreen", () => ({
  CostsScreen: () => {
    throw new Error("Injected render failure");
  },
}));

test("a trip keeps recording while a screen has crashed", async () => {
  // React reports the caught error through console.error.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await renderRecordingApp();
  await openTab("Costs");

  await playDriveRows(app, buildCruiseRows());
  await pressButton("Reload");

  // Ten seconds at 48 km/h is 0.083 mi.
  expect(app.services.drive.liveStore.getState().tripDistanceMi).toBeCloseTo(
    0.083,
    2,
  );
  expect(screen.getByText("Recording")).toBeVisible();
});

test("a launch whose database fails to open can be retried", async () => {
  const platform = createFakePlatform();
  jest
    .spyOn(platform, "openDatabase")
    .mockRejectedValueOnce(new Error("Injected I/O failure"));
  render(<App platform={platform} />);

  await pressButton("Try again");

  expect(await screen.findByText("Hybrid driving coach")).toBeVisible();
});
