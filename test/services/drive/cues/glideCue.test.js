import { createGlideCue } from "../../../../src/services/drive/cues/glideCue";
import {
  buildTrace,
  POLL_RATES_HZ,
  TEST_PROFILE,
} from "../../../helpers/sampleTraces";

const LIGHT_PEDAL = { durationSec: 3, pedalPct: 10 };
const FIRM_PEDAL = { durationSec: 3, pedalPct: 40 };
const FAILED_RELEASE = { durationSec: 4, pedalPct: 0 };

const listCueStates = (phases, { rateHz, profile = TEST_PROFILE } = {}) =>
  buildTrace(phases, rateHz).map(createGlideCue(profile).update);

test.each(POLL_RATES_HZ)("shows for a light pedal at %d Hz", (rateHz) => {
  expect(listCueStates([LIGHT_PEDAL], { rateHz }).at(-1)).toBe(true);
});

test.each([
  ["speedKmh is below 25 mph", { speedKmh: 40 }],
  ["speedKmh is above maxEngineOffSpeedKmh", { speedKmh: 71 }],
  ["speedKmh is null", { speedKmh: null }],
  ["the engine is off", { engineOn: false }],
  ["coolantC is below 60", { coolantC: 59 }],
  ["coolantC is null", { coolantC: null }],
  ["the pedal is released", { pedalPct: 0 }],
  ["pedalPct is above the threshold", { pedalPct: 21 }],
  ["pedalPct is null", { pedalPct: null }],
])("never shows while %s", (_, fields) => {
  expect(listCueStates([{ ...LIGHT_PEDAL, ...fields }])).not.toContain(true);
});

test("never shows for a model that cannot glide", () => {
  const profile = { ...TEST_PROFILE, canGlide: false };

  expect(listCueStates([LIGHT_PEDAL], { profile })).not.toContain(true);
});

test("ignores a pedal that passes through the band", () => {
  const phases = [FIRM_PEDAL, { ...LIGHT_PEDAL, durationSec: 0.4 }, FIRM_PEDAL];

  expect(listCueStates(phases)).not.toContain(true);
});

test("stays shown while the pedal leaves the band for 0.5 s", () => {
  const phases = [LIGHT_PEDAL, { ...FIRM_PEDAL, durationSec: 0.5 }];

  expect(listCueStates(phases).at(-1)).toBe(true);
});

test("hides when the pedal stays outside the band", () => {
  expect(listCueStates([LIGHT_PEDAL, FIRM_PEDAL]).at(-1)).toBe(false);
});

test("hides at the first sample with the engine off", () => {
  const engineStop = { ...LIGHT_PEDAL, durationSec: 0, engineOn: false };

  expect(listCueStates([LIGHT_PEDAL, engineStop]).slice(-2)).toEqual([
    true,
    false,
  ]);
});

describe("releases that leave the engine running", () => {
  const twoFailures = [FAILED_RELEASE, FIRM_PEDAL, FAILED_RELEASE];

  test("one does not suppress the cue", () => {
    expect(listCueStates([FAILED_RELEASE, LIGHT_PEDAL]).at(-1)).toBe(true);
  });

  test("two suppress the cue", () => {
    expect(listCueStates([...twoFailures, LIGHT_PEDAL])).not.toContain(true);
  });

  test("an engine stop ends the suppression", () => {
    const engineStop = { durationSec: 1, engineOn: false };

    expect(
      listCueStates([...twoFailures, engineStop, LIGHT_PEDAL]).at(-1),
    ).toBe(true);
  });
});
