import { act, fireEvent, screen } from "@testing-library/react-native";
import { FAKE_MAPS } from "../../dev/fakes/fakeComponents";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { LIGHT_PALETTE } from "../../src/constants/palettes";
import { saveTripGeometry } from "../../src/database/tripGeometryRepository";
import { flushUpdates, pressButton } from "../helpers/renderApp";
import { buildRun } from "../helpers/tripRecords";
import { renderLatestTrip } from "../helpers/tripScreens";

const TRIP = buildRun("2027-01-05");
const GEOMETRY = {
  routePoints: [
    { lat: 42, lng: -83, engineOn: true },
    { lat: 42.05, lng: -83, engineOn: false },
    { lat: 42.1, lng: -83, engineOn: false },
  ],
  events: [
    { t: 60_000, cause: "deceleration", speedKmh: 48, lat: 42.02, lng: -83 },
    { t: 70_000, cause: "regenLimit", speedKmh: 64, lat: 42.0203, lng: -83 },
  ],
};

const renderMap = async (maps) => {
  const platform = createFakePlatform({ maps });
  await renderLatestTrip({
    platform,
    trips: [TRIP],
    seed: ({ database }) => saveTripGeometry(database, TRIP.id, GEOMETRY),
  });
  await pressButton("Open the map");
  return platform;
};

test("colours the street map's route green where the engine was off", async () => {
  await renderMap(FAKE_MAPS);

  expect(
    screen.getAllByTestId("map-polyline").map(({ props }) => props.strokeColor),
  ).toEqual([LIGHT_PALETTE.primary, LIGHT_PALETTE.success]);
});

test("merges two nearby hard brakes into one marker", async () => {
  await renderMap(FAKE_MAPS);

  expect(
    screen.getAllByTestId("map-marker").map(({ props }) => props.title),
  ).toEqual(["Start", "End", "2 hard brakes"]);
});

test("switches to the drawing when the phone goes offline", async () => {
  const platform = await renderMap(FAKE_MAPS);

  await act(async () => platform.network.setOnline(false));
  await flushUpdates();

  expect(screen.queryByTestId("map-view")).not.toBeOnTheScreen();
  expect(screen.getByTestId("route-drawing")).toBeOnTheScreen();
});

test("opens a pin's callout on the drawing of a build without a Maps key", async () => {
  await renderMap(null);
  fireEvent(screen.getByTestId("route-drawing"), "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  await pressButton(/^2 hard brakes/);

  expect(screen.getByText("From 1:01 PM, at up to 40 mph")).toBeOnTheScreen();
});
