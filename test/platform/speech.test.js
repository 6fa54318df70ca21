import * as Speech from "expo-speech";
import { speech } from "../../src/platform/speech";

jest.mock("expo-speech");

test("speak uses an English voice and the system's audio session", () => {
  speech.speak("Ease off");

  expect(Speech.speak).toHaveBeenCalledWith("Ease off", {
    language: "en-US",
    useApplicationAudioSession: false,
  });
});
