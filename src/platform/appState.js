import { AppState } from "react-native";

const isActive = () => AppState.currentState === "active";

/**
 * `isActive()` is true while the app is in the foreground and receives input.
 * `subscribe(listener)` calls `listener(isActive)` on each change and returns
 * `unsubscribe()`.
 */
export const appState = {
  isActive,
  subscribe: (listener) => {
    let wasActive = isActive();
    const subscription = AppState.addEventListener("change", () => {
      // iOS passes through "inactive" on its way to "background".
      if (isActive() === wasActive) return;
      wasActive = isActive();
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
