import { createFakePlatform } from "../../../dev/fakes/fakePlatform";
import {
  createLiveStore,
  updateLiveState,
} from "../../../src/services/drive/liveStore";
import { subscribeSpokenCues } from "../../../src/services/drive/spokenCues";

/** Returns what is spoken when `cues` appear `intervalMs` apart. */
const listSpokenTexts = async (
  cues,
  { intervalMs = 1000, isVoiceEnabled = true } = {},
) => {
  const platform = createFakePlatform();
  const liveStore = createLiveStore();
  subscribeSpokenCues({
    liveStore,
    platform,
    preferences: { get: () => ({ isVoiceEnabled }) },
  });
  for (const cue of cues) {
    updateLiveState(liveStore, {
      cue,
      speedKmh: platform.clock.getMonotonicMs(),
    });
    await platform.clock.advance(intervalMs);
  }
  return platform.speech.spokenTexts;
};

test("speaks a cue once while it stays on", async () => {
  expect(
    await listSpokenTexts(["glide", "glide"], { intervalMs: 60_000 }),
  ).toEqual(["Ease off"]);
});

test("does not repeat a cue that returns within its interval", async () => {
  expect(await listSpokenTexts(["glide", null, "glide"])).toHaveLength(1);
});

test("repeats a cue that returns after its interval", async () => {
  expect(
    await listSpokenTexts(["glide", null, "glide"], { intervalMs: 30_000 }),
  ).toHaveLength(2);
});

test("speaks the brake warning right after a glide cue", async () => {
  expect(await listSpokenTexts(["glide", "hardBrake"])).toEqual([
    "Ease off",
    "Braking too hard",
  ]);
});

test("is silent while isVoiceEnabled is false", async () => {
  expect(
    await listSpokenTexts(["hardBrake"], { isVoiceEnabled: false }),
  ).toEqual([]);
});
