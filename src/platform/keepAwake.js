import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const KEEP_AWAKE_TAG = "drive";

/**
 * `activate()` keeps the screen on until `deactivate()`. Neither fails: Android
 * rejects both when the app has no activity, and so no screen to keep on.
 */
export const keepAwake = {
  activate: () => {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
  },
  deactivate: () => {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
  },
};
