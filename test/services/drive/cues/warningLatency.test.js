import { createDrive } from "../../../../dev/simulator/drives";
import { replayDrive } from "../../../../dev/simulator/replayDrive";
import { KMH_PER_SECOND_PER_G } from "../../../helpers/sampleTraces";

// Not a multiple of any poll interval, so the stops begin at different points of the poll cycle.
const STOP_INTERVAL_MS = 12_170;
const STOPS = [30, 30, 30, 50, 80].map((speedKmh, index) => ({
  speedKmh,
  onsetT: 6000 + index * STOP_INTERVAL_MS,
}));

const buildStopRows = ({ speedKmh, onsetT }) => {
  const msPerKmh = 1000 / (0.4 * KMH_PER_SECOND_PER_G);
  // Speed ramps from the last changed row, so the row at the onset must differ from the one before.
  return [
    { t: onsetT - 2500, speedKmh: speedKmh - 0.1 },
    { t: onsetT, speedKmh },
    { t: onsetT + (speedKmh / 2) * msPerKmh, speedKmh: speedKmh / 2 },
    { t: onsetT + speedKmh * msPerKmh, speedKmh: 0 },
  ];
};

test.each(["gen2", "gen3", "tnga"])(
  "a %s car at 8 commands/s warns within 1.3 s of the onset of 0.4 g braking",
  async (family) => {
    const drive = createDrive([
      {
        t: 0,
        speedKmh: 0,
        rpm: 0,
        pedalPct: 0,
        fuelRateLph: 0,
        coolantC: 85,
        socPct: 60,
        battCurrentA: 2,
        battVoltageV: 216,
      },
      ...STOPS.flatMap(buildStopRows),
    ]);
    const warningTimes = [];

    await replayDrive({
      drive,
      family,
      commandsPerSecond: 8,
      onLiveState: ({ cue }, t) => cue === "hardBrake" && warningTimes.push(t),
    });

    for (const { onsetT } of STOPS) {
      const latencyMs = warningTimes.find((t) => t > onsetT - 1000) - onsetT;
      expect(latencyMs).toBeGreaterThan(0);
      expect(latencyMs).toBeLessThanOrEqual(1300);
    }
  },
);
