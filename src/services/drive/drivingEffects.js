import { createKeepAwakeLock } from "./keepAwakeLock";

/** Selects the connected car, and keeps the screen on and free of banners during a trip. */
export const subscribeDrivingEffects = ({
  liveStore,
  platform,
  preferences,
}) => {
  const setKeepAwake = createKeepAwakeLock(platform.keepAwake);

  liveStore.subscribe(({ isRecording, carId }, previousState) => {
    if (isRecording !== previousState.isRecording) {
      setKeepAwake(isRecording);
      platform.reminderScheduler.setBannersSuppressed(isRecording);
    }
    if (carId !== null && carId !== previousState.carId) {
      // The trip has its own carId, so a failed write affects only what the tabs show.
      preferences.update({ selectedCarId: carId }).catch(() => {});
    }
  });
};
