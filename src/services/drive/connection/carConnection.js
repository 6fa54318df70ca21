import { AdapterError } from "../../../utils/adapterError";
import { createPollScheduler } from "../../obd/polling/pollScheduler";
import { isIgnitionOn } from "../../obd/readers/ignition";
import { openObdSession } from "../../obd/session/obdSession";
import { createPollMonitor, IGNITION_OFF_TIMEOUT_MS } from "./pollMonitor";

/**
 * Returns `runConnection({ adapterLink, deviceId, onConnected })`, which
 * connects, identifies the car and feeds its readings to `recorder`. When the
 * connection is over, it disconnects and resolves to the outcome: "ignitionOff"
 * or a value of the live field `connectionProblem`.
 */
export const createConnectionRunner = ({
  clock,
  deadlines,
  adapterLog,
  recorder,
  identifyCar,
  onReading,
}) => {
  // Only ending a trip needs the full timeout. Otherwise the next attempt asks again.
  const waitForIgnition = async (session) => {
    const timeoutMs = recorder.isRecording() ? IGNITION_OFF_TIMEOUT_MS : 0;
    const deadlineMs = clock.getMonotonicMs() + timeoutMs;
    while (!(await isIgnitionOn(session))) {
      if (clock.getMonotonicMs() >= deadlineMs) return false;
    }
    return true;
  };

  // Each reply triggers the next request, so polling needs no timer.
  const pollCar = async (session, { capabilities }) => {
    const scheduler = createPollScheduler({ session, capabilities, clock });
    const checkReading = createPollMonitor(recorder.isDriving);
    let stopReason = null;
    while (stopReason === null) {
      const reading = await scheduler.pollNext();
      recorder.addReading(reading);
      onReading?.(reading);
      stopReason = checkReading(reading);
    }
    return stopReason;
  };

  const runSession = async ({ adapterLink, deviceId, onConnected }) => {
    const session = await openObdSession({
      adapterLink,
      deviceId,
      clock,
      deadlines,
      adapterLog,
    });
    try {
      if (!(await waitForIgnition(session))) return "ignitionOff";
      const { car, outcome } = await identifyCar(session);
      if (!car) return outcome;
      if (adapterLink.isCancelled()) return "disconnected";
      recorder.attachCar(car);
      onConnected({ session, capabilities: car.capabilities, carId: car.id });
      return await pollCar(session, car);
    } finally {
      await session.close();
    }
  };

  return async (attempt) => {
    try {
      const outcome = await runSession(attempt);
      // A car that GPS shows driving is on, so its silence is the adapter's fault.
      return outcome === "ignitionOff" && recorder.isDriving()
        ? "noResponse"
        : outcome;
    } catch (error) {
      if (error instanceof AdapterError) return error.code;
      adapterLog.recordUnexpectedError(error);
      return "connectionFailed";
    }
  };
};
