import {
  insertDiagnosticSnapshot,
  listDiagnosticSnapshots,
} from "../../database/diagnosticSnapshotRepository";
import { MS_PER_HOUR } from "../../utils/units";
import { UserError } from "../../utils/userError";
import { readDiagnostics } from "../obd/readers/diagnosticsReader";
import { getAccessBlocker, readFromCar } from "./carAccess";

// EPA guidance for model years from 2001. Some states are stricter.
const MAX_INCOMPLETE_MONITOR_COUNT = 1;
// The Car tab scans by itself when the last scan is older than this.
const MAX_SCAN_AGE_MS = 12 * MS_PER_HOUR;

/** Reads the trouble codes and readiness of the stopped `car` and stores them as a snapshot. */
export const scanCar = async ({ database, drive, platform }, car) => {
  const blocker = getAccessBlocker(car, drive.liveStore.getState());
  if (blocker) throw new UserError(blocker);
  const { codes, failedEcus, milOn, readiness } = await readFromCar(
    drive,
    car,
    readDiagnostics,
  );
  // An empty snapshot would displace the codes of the previous scan.
  if (failedEcus.length > 0 && codes.length === 0 && milOn === null) {
    throw new UserError(
      "The car didn’t answer. Check that it shows READY, then scan again.",
    );
  }
  await insertDiagnosticSnapshot(database, {
    id: platform.createId(),
    carId: car.id,
    at: platform.clock.getTimeMs(),
    codes,
    failedEcus,
    milOn,
    readiness,
  });
};

export const getLatestSnapshot = async (database, carId) =>
  (await listDiagnosticSnapshots(database, { carId, limit: 1 }))[0] ?? null;

export const isScanStale = (snapshot, nowMs) =>
  snapshot === null || nowMs - snapshot.at > MAX_SCAN_AGE_MS;

/** Returns one `{ code, ecus, statuses, isConfirmed }` for each distinct code of `snapshot`, confirmed codes first. */
export const listDistinctCodes = ({ codes }) =>
  [...new Set(codes.map(({ code }) => code))]
    .map((code) => {
      const entries = codes.filter((entry) => entry.code === code);
      return {
        code,
        ecus: [...new Set(entries.map(({ ecu }) => ecu))],
        statuses: [...new Set(entries.map(({ status }) => status))],
        isConfirmed: entries.some(({ status }) => status !== "pending"),
      };
    })
    .sort(
      (first, second) => Number(second.isConfirmed) - Number(first.isConfirmed),
    );

/** Returns "codes", "lampOn", "incomplete" or "clear". A scan that an ECU did not answer is never clear. */
export const getScanOutcome = ({ codes, milOn, failedEcus }) => {
  if (codes.length > 0) return "codes";
  if (milOn) return "lampOn";
  return failedEcus.length > 0 ? "incomplete" : "clear";
};

/** Returns "lampOn", "unknown", "monitorsIncomplete", "permanentCode" or "likelyReady". */
export const getInspectionOutlook = ({ codes, milOn, readiness }) => {
  if (milOn) return "lampOn";
  const states = Object.values(readiness ?? {});
  if (states.every((state) => state === "na")) return "unknown";
  const incompleteCount = states.filter(
    (state) => state === "incomplete",
  ).length;
  if (incompleteCount > MAX_INCOMPLETE_MONITOR_COUNT)
    return "monitorsIncomplete";
  return codes.some(({ status }) => status === "permanent")
    ? "permanentCode"
    : "likelyReady";
};
