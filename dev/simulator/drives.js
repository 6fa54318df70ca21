import { sum } from "simple-statistics";
import { parseDriveRows } from "./driveCsv";
import { AIR_GPS_PER_FUEL_LPH } from "./vehicles/standardPidEncoders";

// Logs repeat a stale speed until the next reading, and the step between the two
// would read as hard braking. A repeated 0 is usually a real stop, not stale.
const MAX_SPEED_RAMP_MS = 4000;
const MAX_LAUNCH_RAMP_MS = 2000;
// A longer interval between two rows of a recording is an outage of its logger.
const MAX_RECORDED_INTERVAL_MS = 5000;

/** Returns the index of the last of the sorted `items` at or before `t`, else 0. */
const findIndexAt = (items, t) => {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (items[middle].t <= t) low = middle;
    else high = middle - 1;
  }
  return low;
};

const omitEmptyCells = (row) =>
  Object.fromEntries(
    Object.entries(row).filter(([, value]) => (value ?? null) !== null),
  );

/** Drops a current or a voltage whose counterpart is not in the same row. */
const pairBatteryReadings = (rows) => {
  const getVoltage = ({ battVoltageV, moduleVoltages }) =>
    moduleVoltages ? sum(moduleVoltages) : battVoltageV;
  const hasPair = (row) =>
    "battCurrentA" in row && getVoltage(row) !== undefined;
  const isPairRequired = rows.some(hasPair);
  return rows.map((row) => {
    const { battCurrentA, battVoltageV, moduleVoltages, ...otherSignals } = row;
    if (isPairRequired && !hasPair(row)) return otherSignals;
    return moduleVoltages ? { ...row, battVoltageV: getVoltage(row) } : row;
  });
};

/** Each value holds until its next reading. A car signal's first reading holds from the start. */
const fillEmptyCells = (rows) => {
  const { lat, lng, ...firstReadings } = rows.reduceRight(
    (readings, row) => Object.assign(readings, row),
    {},
  );
  let state = firstReadings;
  return rows.map((row) => (state = { ...state, ...row }));
};

const deriveFuelRate = (state) => {
  if ("fuelRateLph" in state || !("mafGps" in state)) return state;
  const fuelRateLph = state.rpm === 0 ? 0 : state.mafGps / AIR_GPS_PER_FUEL_LPH;
  return { ...state, fuelRateLph };
};

const interpolateSpeed = (speedChanges, t) => {
  const index = findIndexAt(speedChanges, t);
  const previous = speedChanges[index];
  const next = speedChanges[index + 1];
  if (!next) return previous.speedKmh ?? null;
  const maxRampMs =
    previous.speedKmh === 0 ? MAX_LAUNCH_RAMP_MS : MAX_SPEED_RAMP_MS;
  const rampMs = Math.min(next.t - previous.t, maxRampMs);
  const remainingShare = Math.min((next.t - t) / rampMs, 1);
  return next.speedKmh + (previous.speedKmh - next.speedKmh) * remainingShare;
};

const findOutages = (rows, maxRowIntervalMs) =>
  rows
    .slice(1)
    .map((row, index) => ({ startMs: rows[index].t, endMs: row.t }))
    .filter(({ startMs, endMs }) => endMs - startMs > maxRowIntervalMs);

/**
 * Returns `{ durationMs, outages, getStateAt(t) }` for `rows` of `t` (ms from 0)
 * and drive signals. Speed ramps to each changed reading; every other signal
 * holds. Rows more than `maxRowIntervalMs` apart have an outage between them.
 */
export const createDrive = (rows, { maxRowIntervalMs = Infinity } = {}) => {
  const readings = pairBatteryReadings(rows.map(omitEmptyCells));
  const states = fillEmptyCells(readings).map(deriveFuelRate);
  const speedChanges = states.filter(
    (state, index) =>
      index === 0 || state.speedKmh !== states[index - 1].speedKmh,
  );
  return {
    durationMs: rows.at(-1).t,
    outages: findOutages(rows, maxRowIntervalMs),
    getStateAt: (t) => ({
      ...states[findIndexAt(states, t)],
      speedKmh: interpolateSpeed(speedChanges, t),
    }),
  };
};

/** Returns the drive in the CSV `text`, with its recording gaps as outages. */
export const parseDriveCsv = (text) =>
  createDrive(parseDriveRows(text), {
    maxRowIntervalMs: MAX_RECORDED_INTERVAL_MS,
  });
