import { screen } from "@testing-library/react-native";
import { listPlaces } from "../../src/database/placeRepository";
import { enterText, pressButton } from "../helpers/renderApp";
import { buildRun, HOME, OFFICE } from "../helpers/tripRecords";
import { renderTripsTab } from "../helpers/tripScreens";

const renderPlaces = async (places) => {
  const services = await renderTripsTab({
    trips: [buildRun("2027-01-05")],
    places,
  });
  await pressButton("Places and regular trips");
  return services;
};

test("adding the current location lists the regular trip that it completes", async () => {
  const { platform } = await renderPlaces([HOME]);
  platform.location.emitFix(OFFICE);

  await pressButton("Add current location");
  await enterText("Place name", "Work");
  await pressButton("Save");

  expect(await screen.findByText("Home to Work")).toBeOnTheScreen();
});

test("offers the system settings when the location permission is denied", async () => {
  const { platform } = await renderPlaces();
  platform.permissions.setStatus("location", "denied");

  await pressButton("Add current location");

  expect(
    screen.getByRole("button", { name: "Open system settings" }),
  ).toBeOnTheScreen();
});

test("says what to do when the phone has no position", async () => {
  const { platform } = await renderPlaces();
  jest
    .spyOn(platform.location, "getCurrentPosition")
    .mockRejectedValue(new Error("Location services are disabled"));

  await pressButton("Add current location");

  expect(
    screen.getByText(/Check that location is turned on/),
  ).toBeOnTheScreen();
});

test("limits the radius to 500 m", async () => {
  const { database } = await renderPlaces([{ ...HOME, radiusM: 490 }]);

  await pressButton("Home");
  await pressButton("Larger radius");
  await pressButton("Save");

  expect(await listPlaces(database)).toEqual([{ ...HOME, radiusM: 500 }]);
});

test("deleting the only place shows the empty state", async () => {
  await renderPlaces([HOME]);

  await pressButton("Home");
  await pressButton("Delete place");
  await pressButton("Delete");

  expect(await screen.findByText("No places yet")).toBeOnTheScreen();
});

test("rounds a radius of 150 m to 500 ft", async () => {
  await renderPlaces([{ ...HOME, radiusM: 150 }]);

  expect(await screen.findByText("Within 500 ft")).toBeOnTheScreen();
});
