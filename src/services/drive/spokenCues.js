// Each minIntervalMs keeps the phrase from repeating often enough to distract.
const ANNOUNCEMENTS = [
  {
    isActive: (state) => state.cue === "hardBrake",
    text: "Braking too hard",
    minIntervalMs: 15_000,
  },
  {
    isActive: (state) => state.cue === "glide",
    text: "Ease off",
    minIntervalMs: 45_000,
  },
  {
    isActive: (state) => state.connectionStatus === "reconnecting",
    text: "Adapter disconnected, reconnecting",
    minIntervalMs: 120_000,
  },
  {
    isActive: (state) =>
      state.isRecording && state.impairment === "storageFailed",
    text: "This trip can't be saved right now",
    minIntervalMs: 600_000,
  },
];

/** Speaks each cue and recording problem of `liveStore` as it appears, unless muted. */
export const subscribeSpokenCues = ({ liveStore, platform, preferences }) => {
  const lastSpokenMsByText = new Map();

  const speakIfDue = ({ text, minIntervalMs }) => {
    const nowMs = platform.clock.getMonotonicMs();
    const lastSpokenMs = lastSpokenMsByText.get(text) ?? -Infinity;
    if (nowMs - lastSpokenMs < minIntervalMs) return;
    lastSpokenMsByText.set(text, nowMs);
    platform.speech.speak(text);
  };

  liveStore.subscribe((state, previousState) => {
    if (!preferences.get().isVoiceEnabled) return;
    ANNOUNCEMENTS.filter(
      ({ isActive }) => isActive(state) && !isActive(previousState),
    ).forEach(speakIfDue);
  });
};
