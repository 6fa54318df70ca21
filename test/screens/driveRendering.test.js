import * as appTextModule from "../../src/components/common/AppText";
import { advanceTime, openTab } from "../helpers/renderApp";
import {
  buildCruiseAndStopRows,
  buildCruiseRows,
  playDriveRows,
  renderRecordingApp,
} from "../helpers/simulatedDriving";

const mockRenderedTabNames = new Set();

// Wraps each tab in a Profiler, which reports any render in its subtree.
jest.mock("@react-navigation/bottom-tabs", () => {
  const { Profiler } = require("react");
  const bottomTabs = jest.requireActual("@react-navigation/bottom-tabs");
  const { Navigator, Screen } = bottomTabs.createBottomTabNavigator();
  const renderLayout = ({ route, children }) => (
    <Profiler id={route.name} onRender={(id) => mockRenderedTabNames.add(id)}>
      {children}
    </Profiler>
  );
  const ProfiledNavigator = (props) => (
    <Navigator {...props} screenLayout={renderLayout} />
  );
  return {
    ...bottomTabs,
    createBottomTabNavigator: () => ({ Navigator: ProfiledNavigator, Screen }),
  };
});

// Every tile contains an AppText, which renders whenever the tile does.
const appTextSpy = jest.spyOn(appTextModule, "AppText");

const listRenderedTexts = () =>
  appTextSpy.mock.calls.map(([{ children }]) => children);

let app;

const changeVehicleState = async (changes) => {
  app.simulator.overrideVehicleState(changes);
  // Longer than the poll interval of every tile.
  await advanceTime(app.platform, 4000);
};

beforeEach(async () => {
  app = await renderRecordingApp();
  for (const tabName of ["Trips", "Review", "Car", "Costs", "Drive"]) {
    await openTab(tabName);
  }
  await playDriveRows(app, buildCruiseRows());
  // Lets the status line and the trip economy settle.
  await advanceTime(app.platform, 15_000);
  appTextSpy.mockClear();
  mockRenderedTabNames.clear();
});

test("readings that change no shown value render nothing", async () => {
  // Both 48 and 49 km/h are shown as 30 mph and 38 MPG.
  await changeVehicleState({ speedKmh: 49, rpm: 1700 });

  expect(app.services.drive.liveStore.getState().speedKmh).toBe(49);
  expect(listRenderedTexts()).toEqual([]);
  expect(mockRenderedTabNames).toEqual(new Set());
});

test.each([
  [{ socPct: 40 }, ["40%", "Battery"]],
  [{ coolantC: 90 }, ["194", "Engine °F"]],
  [{ pedalPct: 50 }, [expect.stringMatching(/^Glide zone/), "Gas pedal"]],
  // The same 16 km/L as before.
  [{ speedKmh: 64, fuelRateLph: 4 }, ["40", "mph"]],
])("%j renders only its tile, once", async (changes, expectedTexts) => {
  await changeVehicleState(changes);

  expect(listRenderedTexts()).toEqual(expectedTexts);
});

test("a drive with a stop renders none of the other mounted tabs", async () => {
  await playDriveRows(app, buildCruiseAndStopRows());

  expect(mockRenderedTabNames).toEqual(new Set(["Drive"]));
});
