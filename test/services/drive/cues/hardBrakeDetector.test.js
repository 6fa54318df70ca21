import { createHardBrakeDetector } from "../../../../src/services/drive/cues/hardBrakeDetector";
import {
  buildSpeedChangePhases,
  buildTrace,
  POLL_RATES_HZ,
  TEST_PROFILE,
} from "../../../helpers/sampleTraces";

const runDetector = (phases, rateHz) =>
  buildTrace(phases, rateHz).map(createHardBrakeDetector(TEST_PROFILE).update);

const listEvents = (phases, rateHz) =>
  runDetector(phases, rateHz)
    .map((result) => result.hardBrakeEvent)
    .filter((event) => event !== null);

describe.each(POLL_RATES_HZ)("at %d Hz", (rateHz) => {
  test("reports one deceleration for a 0.35 g stop", () => {
    const phases = buildSpeedChangePhases(32, 0, 0.35);

    expect(listEvents(phases, rateHz)).toEqual(["deceleration"]);
  });

  test("reports nothing for a 0.28 g stop at low power", () => {
    expect(listEvents(buildSpeedChangePhases(35, 0, 0.28), rateHz)).toEqual([]);
  });

  test("reports one regenLimit for 0.2 g from 90 km/h, which is 74 kW", () => {
    const phases = buildSpeedChangePhases(90, 0, 0.2);

    expect(listEvents(phases, rateHz)).toEqual(["regenLimit"]);
  });

  test("reports nothing for 0.14 g from 60 km/h, which is 34 kW", () => {
    expect(listEvents(buildSpeedChangePhases(60, 0, 0.14), rateHz)).toEqual([]);
  });

  test("reports nothing for coasting at 0.08 g from 140 km/h", () => {
    expect(listEvents(buildSpeedChangePhases(140, 100, 0.08), rateHz)).toEqual(
      [],
    );
  });

  test("escalates a regenLimit episode that passes 0.3 g", () => {
    const phases = [
      { durationSec: 3, speedKmh: 90 },
      { durationSec: 3, speedKmh: 90, toSpeedKmh: 70 },
      { durationSec: 5, speedKmh: 70, toSpeedKmh: 0 },
    ];

    expect(listEvents(phases, rateHz)).toEqual(["regenLimit", "escalation"]);
  });

  test("counts a stop once when the braking eases for 2.4 s halfway", () => {
    const phases = [
      { durationSec: 3, speedKmh: 70 },
      { durationSec: 2, speedKmh: 70, toSpeedKmh: 44 },
      { durationSec: 2.4, speedKmh: 44, toSpeedKmh: 38 },
      { durationSec: 3, speedKmh: 38, toSpeedKmh: 0 },
    ];

    const episodeStarts = listEvents(phases, rateHz).filter(
      (event) => event !== "escalation",
    );

    expect(episodeStarts).toHaveLength(1);
  });

  test("shows one warning for each of two stops", () => {
    const stop = buildSpeedChangePhases(50, 0, 0.4);

    const warningStarts = runDetector([...stop, ...stop], rateHz).filter(
      ({ isWarning }, index, results) =>
        isWarning && !results[index - 1].isWarning,
    );

    expect(warningStarts).toHaveLength(2);
  });
});

test("reports regenLimit at steady speed when brakeDemandNm far exceeds regenOperationNm", () => {
  const descent = { durationSec: 3, brakeDemandNm: 900, regenOperationNm: 400 };

  expect(listEvents([descent])).toEqual(["regenLimit"]);
});

test("ignores brakeDemandNm at 15 km/h", () => {
  const phase = {
    durationSec: 3,
    speedKmh: 15,
    brakeDemandNm: 3000,
    regenOperationNm: 0,
  };

  expect(listEvents([phase])).toEqual([]);
});

test("ignores the step from a stale speed to a fresh one", () => {
  const phases = [
    { durationSec: 3, speedKmh: 30 },
    { durationSec: 2.5, speedKmh: 30, isSpeedFresh: false },
    { durationSec: 3, speedKmh: 12 },
  ];

  expect(listEvents(phases)).toEqual([]);
});

test("ignores a speed change across a gap", () => {
  const phases = [
    { durationSec: 3, speedKmh: 100 },
    { durationSec: 6, speedKmh: null, isSpeedFresh: false, isGap: true },
    { durationSec: 3, speedKmh: 0 },
  ];

  expect(listEvents(phases)).toEqual([]);
});
