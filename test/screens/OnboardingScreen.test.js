import { screen } from "@testing-library/react-native";
import { createFakePermissions } from "../../dev/fakes/fakePermissions";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { pressButton, renderApp } from "../helpers/renderApp";

let permissions;

beforeEach(async () => {
  permissions = createFakePermissions("undetermined");
  jest.spyOn(permissions, "openSystemSettings");
  await renderApp({
    platform: createFakePlatform({ permissions }),
    hasCompletedOnboarding: false,
  });
});

test("a granted permission reads Allowed", async () => {
  await pressButton("Allow Bluetooth");

  expect(screen.getByText("Allowed")).toBeVisible();
});

test("a denied permission shows the reason and a button to system settings", async () => {
  permissions.setPromptAnswer("location", "denied");

  await pressButton("Allow Location");
  await pressButton("Open system settings");

  expect(screen.getByText(/Without location, trips have no map/)).toBeVisible();
  expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
});

test("the compatible models are listed", async () => {
  await pressButton(/Toyota and Lexus hybrids/);

  expect(screen.getByText("CT 200h")).toBeVisible();
});

test("Pairing asks for Bluetooth before it scans", async () => {
  await pressButton("I have an adapter");
  expect(screen.queryByText("Searching nearby")).toBeNull();

  await pressButton("Allow Bluetooth");

  expect(screen.getByText("Searching nearby")).toBeVisible();
});
