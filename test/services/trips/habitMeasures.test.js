import {
  buildSpeedChangePhases,
  POLL_RATES_HZ,
} from "../../helpers/sampleTraces";
import { ONE_MILE, summarizeTrace } from "./summarizeTrace";

describe.each(POLL_RATES_HZ)("at %d Hz", (rateHz) => {
  test("gentleAccelShare is the share of speed gained at 0.15 g or less", () => {
    const phases = [
      ...buildSpeedChangePhases(0, 60, 0.1),
      ...buildSpeedChangePhases(60, 120, 0.3),
    ];

    // The 2 s window rates the first and last moments of a hard launch as gentle.
    const { gentleAccelShare } = summarizeTrace(phases, { rateHz });
    expect(gentleAccelShare).toBeGreaterThanOrEqual(0.5);
    expect(gentleAccelShare).toBeLessThan(0.58);
  });

  test("regenShare is 1 for braking within regenLimitKw", () => {
    expect(
      summarizeTrace(buildSpeedChangePhases(50, 0, 0.09), { rateHz })
        .regenShare,
    ).toBe(1);
  });

  test("regenShare is about 0.36 for a 0.2 g stop from 150 km/h", () => {
    // 25 kW for 16.9 s and then 48 kJ down to 10 km/h, out of 1,296 kJ.
    const trip = summarizeTrace(buildSpeedChangePhases(150, 0, 0.2), {
      rateHz,
    });

    expect(trip.regenShare).toBeCloseTo((25 * 16.9 + 48) / 1296, 1);
  });
});

test("a gentle stop sends only the energy below 10 km/h, 5.8 kJ, to the pads", () => {
  const trip = summarizeTrace(buildSpeedChangePhases(50, 0, 0.05));

  expect(trip.frictionEnergyKj / 5.8).toBeCloseTo(1, 0);
});

describe("glideShare", () => {
  const halfGliding = [ONE_MILE, { ...ONE_MILE, engineOn: false }];

  test.each([
    ["with a cold engine", { coolantC: 59 }],
    ["above maxEngineOffSpeedKmh", { speedKmh: 71 }],
    ["with an unknown engine state", { engineOn: null }],
  ])("excludes distance %s", (_, fields) => {
    const trip = summarizeTrace([...halfGliding, { ...ONE_MILE, ...fields }]);

    expect(trip.glideShare).toBeCloseTo(0.5);
  });

  test("is rated when coolantC is unknown", () => {
    const phases = halfGliding.map((phase) => ({ ...phase, coolantC: null }));

    expect(summarizeTrace(phases).glideShare).toBeCloseTo(0.5);
  });

  test("excludes highway distance even where the engine could stop", () => {
    const trip = summarizeTrace(
      [...halfGliding, { ...ONE_MILE, speedKmh: 100 }],
      {
        profile: { maxEngineOffSpeedKmh: 110 },
      },
    );

    expect(trip.glideShare).toBeCloseTo(0.5);
  });
});

test("steady highway driving rates no habit", () => {
  expect(summarizeTrace([{ durationSec: 120, speedKmh: 110 }])).toMatchObject({
    gentleAccelShare: null,
    glideShare: null,
    regenShare: null,
    score: null,
  });
});
