import * as Speech from "expo-speech";

const SPEECH_OPTIONS = {
  // The texts are English whatever the phone's language.
  language: "en-US",
  // With its own audio session, iOS lowers other audio for the cue's duration.
  useApplicationAudioSession: false,
};

/** `speak(text)` queues `text` for the system voice, and `stop()` empties the queue. */
export const speech = {
  speak: (text) => Speech.speak(text, SPEECH_OPTIONS),
  stop: () => {
    Speech.stop().catch(() => {});
  },
};
