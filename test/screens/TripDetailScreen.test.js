import { screen } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { buildTrip } from "../helpers/builders";
import {
  buildBlockReadings,
  insertTripWithHealth,
} from "../helpers/carRecords";
import { enterText, pressButton } from "../helpers/renderApp";
import { buildRun, HOME, OFFICE } from "../helpers/tripRecords";
import { renderLatestTrip } from "../helpers/tripScreens";

const renderTrip = (overrides, options) =>
  renderLatestTrip({ trips: [buildTrip(overrides)], ...options });

test.each([
  [{}, "0.05 gal saved · $0.20"],
  [{ baselineGal: 0.15 }, "0.05 gal extra gas · $0.20"],
  [{ fuelGal: 0, mpg: null, costMinor: 0 }, "All electric"],
  [{ gapCount: 2 }, "2 gaps in the recording"],
  [{ state: "interrupted" }, "Recording was interrupted"],
  [{ glideScore: null }, "Not rated"],
  [{ startLat: null }, "No route for this trip"],
])("a trip with %j shows %j", async (overrides, expectedText) => {
  await renderTrip(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("shows the trip in metric units", async () => {
  await renderTrip(
    {},
    { seed: ({ preferences }) => preferences.update({ unitSystem: "metric" }) },
  );

  expect(screen.getByLabelText("Fuel economy: 4.7 L/100 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Gas used: 0.76 L")).toBeOnTheScreen();
});

test("a habit tile opens the measure behind its score and a tip", async () => {
  await renderTrip({ gentleAccelShare: 0.82 });

  await pressButton("Acceleration: 80");

  expect(screen.getByLabelText("Speed gained smoothly: 82%")).toBeOnTheScreen();
  expect(screen.getByText("Try next time")).toBeOnTheScreen();
});

test("says from which run on a regular trip is compared", async () => {
  await renderLatestTrip({
    trips: [buildRun("2027-01-05")],
    places: [HOME, OFFICE],
  });

  expect(screen.getByText(/^This is run 1\. From run 3 on/)).toBeOnTheScreen();
});

test("offers notifications while the permission is undetermined", async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus("notifications", "undetermined");

  await renderTrip({}, { platform });

  expect(await screen.findByText("Get reminders?")).toBeOnTheScreen();
});

test("the list shows the new name after a rename", async () => {
  await renderTrip();

  await pressButton("Rename trip");
  await enterText("Trip name", "Airport run");
  await pressButton("Save");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Airport run" })).toBeOnTheScreen();
});

test("deleting the only trip returns to the empty list", async () => {
  await renderTrip();

  await pressButton("Delete trip");
  await pressButton("Delete");

  expect(
    await screen.findByText("No trips yet, connect your adapter"),
  ).toBeOnTheScreen();
});

test("a weak block on the trip leads to Battery health", async () => {
  await renderLatestTrip({
    trips: [],
    seed: (services) =>
      insertTripWithHealth(
        services,
        "2027-01-05",
        buildBlockReadings({ 0: 15 }),
      ),
  });
  expect(await screen.findByText(/^Block 1 was weak/)).toBeVisible();

  await pressButton("See battery health");

  expect(await screen.findByText("Block 1 is weak")).toBeVisible();
});

test("a trip without a route offers the missing location permission", async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus("location", "denied");

  await renderTrip({ startLat: null }, { platform });

  expect(
    await screen.findByRole("button", { name: "Open system settings" }),
  ).toBeVisible();
});
