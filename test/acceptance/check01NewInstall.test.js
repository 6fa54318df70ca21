import { screen } from "@testing-library/react-native";
import { countStoredRows } from "../helpers/countStoredRows";
import { openTab, pressButton, renderApp } from "../helpers/renderApp";

test("a new install shows the empty message in Trips and holds no data", async () => {
  const { database } = await renderApp({ hasCompletedOnboarding: false });
  await pressButton("No adapter");
  await pressButton("Back");

  await openTab("Trips");

  expect(screen.getByText("No trips yet, connect your adapter")).toBeVisible();
  expect(await countStoredRows(database)).toBe(0);
});
