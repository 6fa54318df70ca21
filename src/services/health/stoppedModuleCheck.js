import { saveBatteryReading } from "../../database/batteryReadingRepository";
import { createFormatter } from "../../utils/formatter";
import { MS_PER_SECOND } from "../../utils/units";
import { UserError } from "../../utils/userError";
import { readBatteryBlocks } from "../obd/readers/batteryReader";
import { canReportSignal, getAccessBlocker, readFromCar } from "./carAccess";
import { analyzeModuleReadings, WEAK_THRESHOLDS_V } from "./moduleCheck";

const MIN_WARM_COOLANT_C = 70;
const READING_COUNT = 20;
const READING_INTERVAL_MS = MS_PER_SECOND;

export const canReportModules = (car) =>
  canReportSignal(car, "moduleVoltages") ||
  canReportSignal(car, "cellVoltages");

/** Returns why the module check cannot start, in the driver's words, or null. */
export const getModuleCheckBlocker = (car, liveState, formatter) => {
  const accessBlocker = getAccessBlocker(car, liveState);
  if (accessBlocker || liveState.coolantC >= MIN_WARM_COOLANT_C)
    return accessBlocker;
  return `Warm the engine to ${formatter.formatQuantity("temperatureC", MIN_WARM_COOLANT_C)} first. A ten-minute drive is usually enough.`;
};

const waitForNextReading = (clock) =>
  new Promise((resolve) => clock.startTimeout(resolve, READING_INTERVAL_MS));

const assertStopped = (drive) => {
  const { motion } = drive.liveStore.getState();
  if (motion === "stopped") return;
  throw new UserError(
    motion === "moving"
      ? "The check was cancelled because the car moved."
      : "The check was cancelled because the car stopped answering.",
  );
};

/** Returns the replies of READING_COUNT requests, or null once `signal` aborts. */
const collectReplies = async (
  { drive, platform },
  { car, onProgress, signal },
) => {
  const replies = [];
  for (let count = 1; count <= READING_COUNT; count += 1) {
    replies.push(await readFromCar(drive, car, readBatteryBlocks));
    onProgress(count / READING_COUNT);
    await waitForNextReading(platform.clock);
    if (signal.aborted) return null;
    assertStopped(drive);
  }
  return replies.filter((reply) => reply !== null);
};

const analyzeReplies = (replies) => {
  if (replies.length === 0) {
    throw new UserError(
      "The battery didn’t answer. Check that the car shows READY, then try again.",
    );
  }
  const moduleType = replies[0].cellVoltages ? "cell" : "block";
  const readings = replies.map(
    ({ battCurrentA, moduleVoltages, cellVoltages }) => ({
      battCurrentA,
      moduleVoltages: moduleVoltages ?? cellVoltages,
    }),
  );
  const result = analyzeModuleReadings(readings, WEAK_THRESHOLDS_V[moduleType]);
  if (result === null) {
    throw new UserError(
      "There were too few readings with the battery supplying power. Wait for the engine to stop, switch on the A/C and try again.",
    );
  }
  return { moduleType, ...result };
};

/**
 * Reads the modules of the stopped, warm `car` repeatedly and stores the
 * result. `onProgress` receives the completed share. It stores nothing when the
 * AbortSignal `signal` aborts, and rejects with a UserError when the car moves.
 */
export const runModuleCheck = async (services, { car, onProgress, signal }) => {
  const { database, drive, platform, preferences } = services;
  const formatter = createFormatter(preferences.get());
  const blocker = getModuleCheckBlocker(
    car,
    drive.liveStore.getState(),
    formatter,
  );
  if (blocker) throw new UserError(blocker);

  const replies = await collectReplies(services, { car, onProgress, signal });
  if (replies === null) return;
  await saveBatteryReading(database, {
    id: platform.createId(),
    carId: car.id,
    at: platform.clock.getTimeMs(),
    source: "moduleCheck",
    ...analyzeReplies(replies),
  });
};
