import { createPollScheduler } from "../../src/services/obd/polling/pollScheduler";
import { probeVehicle } from "../../src/services/obd/probe/vehicleProbe";
import { createAdapterLog } from "../../src/services/obd/session/adapterLog";
import { openObdSession } from "../../src/services/obd/session/obdSession";
import { createDeadlineScheduler } from "../../src/utils/deadlineScheduler";
import { createVirtualClock } from "../fakes/virtualClock";
import { createAdapterSimulator } from "./adapterSimulator";

/** Opens a session on an adapter simulator with `simulatorOptions`. */
export const openSimulatedSession = async (simulatorOptions) => {
  const clock = createVirtualClock();
  const simulator = createAdapterSimulator({ clock, ...simulatorOptions });
  const adapterLog = createAdapterLog(clock);
  const session = await clock.runUntilSettled(
    openObdSession({
      adapterLink: simulator.adapterLink,
      deviceId: simulator.deviceId,
      clock,
      deadlines: createDeadlineScheduler(clock),
      adapterLog,
    }),
  );
  return { clock, simulator, adapterLog, session };
};

/** Adds the probe's `result`, and `pollFor(durationMs)`, which resolves to the readings. */
export const probeSimulatedVehicle = async (simulatorOptions) => {
  const context = await openSimulatedSession(simulatorOptions);
  const { clock, session } = context;
  const result = await clock.runUntilSettled(probeVehicle(session));

  const collectReadings = async (durationMs, capabilities) => {
    const scheduler = createPollScheduler({ session, capabilities, clock });
    const endMs = clock.getMonotonicMs() + durationMs;
    const readings = [];
    while (clock.getMonotonicMs() < endMs) {
      readings.push(await scheduler.pollNext());
    }
    return readings;
  };
  const pollFor = (durationMs, capabilities = result.capabilities) =>
    clock.runUntilSettled(collectReadings(durationMs, capabilities));

  return { ...context, result, pollFor };
};
