import { AppState } from "react-native";
import { appState } from "../../src/platform/appState";

test("subscribe reports leaving and returning once each", () => {
  const listener = jest.fn();
  AppState.currentState = "active";
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  for (const state of ["inactive", "background", "active"]) {
    AppState.currentState = state;
    emitChange(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
