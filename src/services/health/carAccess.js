import { AdapterError } from "../../utils/adapterError";
import { UserError } from "../../utils/userError";

const OTHER_CAR_MESSAGE = "The adapter is connected to a different car.";

/** Returns false when the probe of `car` found that it lacks `signal`. A car that was never probed may have any. */
export const canReportSignal = (car, signal) =>
  car.capabilities?.signals.includes(signal) ?? true;

/**
 * Returns why `car` cannot be queried in `liveState`, in the driver's words,
 * or null. Extra requests delay the coaching signals, so the car must stand still.
 */
export const getAccessBlocker = (car, liveState) => {
  if (liveState.connectionStatus !== "connected")
    return "Turn the car on and connect the adapter in the Drive tab.";
  if (liveState.carId !== car.id) return OTHER_CAR_MESSAGE;
  if (liveState.motion !== "stopped") return "Stop the car first.";
  return null;
};

/** Returns `read(session, capabilities)` on the session of `drive`, provided that it belongs to `car`. */
export const readFromCar = (drive, car, read) =>
  drive
    .runWithSession(({ session, capabilities, carId }) => {
      if (carId !== car.id) throw new UserError(OTHER_CAR_MESSAGE);
      return read(session, capabilities);
    })
    .catch((error) => {
      if (!(error instanceof AdapterError)) throw error;
      throw new UserError(
        "The adapter stopped answering. Check that it is plugged in, then try again.",
        { cause: error },
      );
    });
