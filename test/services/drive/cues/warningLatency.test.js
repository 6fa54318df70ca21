import { measureWarningLatenciesMs } from "../../../../dev/bench/brakeWarning";

test.each(["gen2", "gen3", "tnga"])(
  "a %s car at 8 commands/s warns within 1.3 s of the onset of 0.4 g braking",
  async (family) => {
    const latenciesMs = await measureWarningLatenciesMs({
      family,
      seed: 1,
      stopCount: 10,
    });

    expect(Math.min(...latenciesMs)).toBeGreaterThan(0);
    expect(Math.max(...latenciesMs)).toBeLessThanOrEqual(1300);
  },
);
