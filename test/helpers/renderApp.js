import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { App } from "../../src/App";
import { getAppServices } from "../../src/services/appServices";
import { listNativeViewViolations } from "./nativeViewRules";
import { createTestServices } from "./testDatabase";

// Lists, tabs and toasts update state from timers. Faked, they fire only inside `act`.
jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

const FLUSH_ROUND_COUNT = 4;
const FLUSH_INTERVAL_MS = 20;

/**
 * Lets queries, and the queries that their results mount, finish inside `act`.
 * Then checks the rendered views for defects that only a phone would show.
 */
export const flushUpdates = async () => {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS));
  }
  expect(listNativeViewViolations(screen.toJSON())).toEqual([]);
};

/**
 * Launches the whole App on `platform` and resolves to its services. `seed`
 * receives `{ platform, database, preferences }` before the launch.
 */
export const renderApp = async ({
  platform = createFakePlatform(),
  seed,
  hasCompletedOnboarding = true,
} = {}) => {
  const storage = await createTestServices(platform);
  if (hasCompletedOnboarding)
    await storage.preferences.update({ hasCompletedOnboarding });
  await seed?.(storage);

  render(<App platform={platform} />);
  const services = await act(() => getAppServices(platform));
  await flushUpdates();
  return services;
};

/** Presses the element with the accessible `name`, once it is on the screen. */
export const pressByRole = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
};

export const pressButton = (name) => pressByRole("button", name);

export const openTab = (name) => pressByRole("tab", new RegExp(`^${name}`));

export const enterText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
};

/** Advances the virtual clock of `platform` by `durationMs`. */
export const advanceTime = async (platform, durationMs) => {
  await act(() => platform.clock.advance(durationMs));
  await flushUpdates();
};
