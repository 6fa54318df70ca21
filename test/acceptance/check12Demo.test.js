import { screen } from "@testing-library/react-native";
import { createFakePermissions } from "../../dev/fakes/fakePermissions";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { countStoredRows } from "../helpers/countStoredRows";
import { advanceTime, pressButton, renderApp } from "../helpers/renderApp";

test("the demo shows labelled simulated values without any permission and saves nothing", async () => {
  const platform = createFakePlatform({
    permissions: createFakePermissions("denied"),
  });
  const { database } = await renderApp({
    platform,
    hasCompletedOnboarding: false,
  });
  await pressButton("No adapter");

  await pressButton("Try demo");
  await advanceTime(platform, 30_000);

  expect(screen.getByText("DEMO")).toBeVisible();
  expect(screen.getByLabelText(/^Speed: [1-9]\d* mph$/)).toBeVisible();
  await pressButton("Back");
  expect(await countStoredRows(database)).toBe(0);
});
