import { createCommuteDrive } from "../../../../dev/bench/commute";
import { measurePollRates } from "../../../../dev/bench/polling";

const COMMAND_COUNT = 1600;

describe.each(["gen2", "gen3", "tnga"])("poll rates of a %s car", (family) => {
  describe.each([
    { commandsPerSecond: 8, minCoachingRateHz: 3 },
    { commandsPerSecond: 28, minCoachingRateHz: 10 },
  ])(
    "at $commandsPerSecond commands a second",
    ({ commandsPerSecond, minCoachingRateHz }) => {
      let rates;

      beforeAll(async () => {
        const durationMs = (1000 * COMMAND_COUNT) / commandsPerSecond;
        const drive = createCommuteDrive(1, durationMs);
        rates = await measurePollRates({ drive, family, commandsPerSecond });
      });

      test(`refreshes the coaching signals at ${minCoachingRateHz} Hz or more`, () => {
        expect(rates.coachingRateHz).toBeGreaterThanOrEqual(minCoachingRateHz);
      });

      test("is at least three times as fast as one PID per request", () => {
        expect(rates.coachingRateHz).toBeGreaterThanOrEqual(
          3 * rates.singlePidRateHz,
        );
      });

      test("reads battery voltage and current together at 1 Hz or more", () => {
        expect(rates.batteryRateHz).toBeGreaterThanOrEqual(1);
      });
    },
  );
});
