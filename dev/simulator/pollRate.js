import { readParameters } from "../../src/services/obd/parameterReader";
import { listCoachingPids } from "../../src/services/obd/coachingPlanner";
import { selectSupportedParameters } from "../../src/services/obd/parameterSupport";
import { FAMILIES } from "../../src/services/obd/signals/families";
import { MS_PER_SECOND } from "../../src/utils/units";
import { GENERATED_VEHICLES } from "./generatedVehicles";
import { probeSimulatedVehicle } from "./simulatedSession";

const DURATION_MS = 90_000;
const COACHING_SIGNALS = ["speedKmh", "rpm", "pedalSensorPct", "fuelRateLph"];

/** A steady drive in which no two signals have the same value. */
export const CRUISING_STATE = {
  speedKmh: 72,
  rpm: 1600,
  fuelRateLph: 4,
  coolantC: 88,
  ambientC: 18,
  socPct: 60,
  battCurrentA: 12,
  battVoltageV: 224,
};

/** Returns the `readings` that have a value for each of `signals`. */
export const selectReadings = (readings, ...signals) =>
  readings.filter(({ values }) =>
    signals.every((signal) => (values[signal] ?? null) !== null),
  );

export const findLongestIntervalMs = (readings) =>
  Math.max(
    ...readings
      .slice(1)
      .map(
        ({ monotonicMs }, index) => monotonicMs - readings[index].monotonicMs,
      ),
  );

const calculateRateHz = (count) => (count * MS_PER_SECOND) / DURATION_MS;

/**
 * Counts the rounds of a plain poller: each coaching PID in its own request,
 * the battery once a second, and none of the slow signals.
 */
const countSinglePidRounds = async ({
  clock,
  session,
  result: { capabilities },
}) => {
  const batteryParameters = selectSupportedParameters(
    FAMILIES[capabilities.family].blockParameters,
    capabilities,
  ).filter(({ signals }) => !signals.cellVoltages);
  const endMs = clock.getMonotonicMs() + DURATION_MS;
  let batteryDueMs = clock.getMonotonicMs();
  let roundCount = 0;

  const readBatteryIfDue = async () => {
    if (clock.getMonotonicMs() < batteryDueMs) return;
    batteryDueMs += MS_PER_SECOND;
    for (const parameter of batteryParameters) {
      await readParameters(session, [parameter]);
    }
  };

  for (; clock.getMonotonicMs() < endMs; roundCount += 1) {
    for (const parameter of listCoachingPids(capabilities)) {
      await readBatteryIfDue();
      await readParameters(session, [parameter]);
    }
  }
  return roundCount;
};

/**
 * Polls a cruising car of `family` for 90 simulated seconds with the app's
 * scheduler, then as long with one PID per request. `coachingRateHz` is the
 * rate of the slowest coaching signal.
 */
export const measurePollRates = async ({ family, commandsPerSecond }) => {
  const context = await probeSimulatedVehicle({
    vehicle: GENERATED_VEHICLES[family],
    commandsPerSecond,
  });
  context.simulator.overrideVehicleState(CRUISING_STATE);
  const readings = await context.pollFor(DURATION_MS);
  const roundCount = await context.clock.runUntilSettled(
    countSinglePidRounds(context),
  );
  const getSignalRateHz = (...signals) =>
    calculateRateHz(selectReadings(readings, ...signals).length);
  return {
    coachingRateHz: Math.min(
      ...COACHING_SIGNALS.map((signal) => getSignalRateHz(signal)),
    ),
    singlePidRateHz: calculateRateHz(roundCount),
    batteryRateHz: getSignalRateHz("battVoltageV", "battCurrentA"),
    longestSpeedIntervalMs: findLongestIntervalMs(
      selectReadings(readings, "speedKmh"),
    ),
  };
};
