import Papa from "papaparse";
import { min } from "simple-statistics";
import { SENSOR_POINTS_PER_TRAVEL_PCT } from "../../src/services/vehicle/glideThresholds";
import { MS_PER_HOUR } from "../../src/utils/units";
import { UserError } from "../../src/utils/userError";
import { UNKNOWN_DRIVE_SIGNALS } from "./vehicleState";

const REQUIRED_COLUMNS = ["t", "speedKmh"];
const BLOCK_COLUMN = /^block([1-9]\d?)V$/;
const MAX_DURATION_HOURS = 12;
// A pedal column that never falls below this is the absolute sensor, not travel.
const MIN_SENSOR_REST_PCT = 8;

const isKnownColumn = (column) =>
  column === "t" ||
  Object.hasOwn(UNKNOWN_DRIVE_SIGNALS, column) ||
  BLOCK_COLUMN.test(column);

const parseRow = (record, columns, rowNumber) => {
  const row = {};
  for (const column of columns) {
    const text = record[column].trim();
    if (text === "" && column !== "t") continue;
    const value = text === "" ? NaN : Number(text);
    if (!Number.isFinite(value)) {
      throw new UserError(
        `Row ${rowNumber}: ${column} is ${JSON.stringify(text)}, expected a number such as 12.5`,
      );
    }
    const [, blockNumber] = BLOCK_COLUMN.exec(column) ?? [];
    if (blockNumber) (row.moduleVoltages ??= [])[blockNumber - 1] = value;
    else row[column] = value;
  }
  return row;
};

const dropPartialBlocks = (row, blockCount) => {
  const { moduleVoltages = [], ...otherSignals } = row;
  return Object.keys(moduleVoltages).length === blockCount ? row : otherSignals;
};

const validateTimes = (rows) => {
  if (rows.length < 2) {
    throw new UserError(
      `The drive has ${rows.length} rows, expected at least 2`,
    );
  }
  const index = rows.findIndex(
    (row, rowIndex) => row.t < rows[rowIndex - 1]?.t,
  );
  if (index >= 0) {
    throw new UserError(
      `Row ${index + 1}: t is ${rows[index].t}, earlier than the previous row`,
    );
  }
  const durationMs = rows.at(-1).t - rows[0].t;
  if (durationMs === 0 || durationMs > MAX_DURATION_HOURS * MS_PER_HOUR) {
    throw new UserError(
      `t spans ${durationMs} ms, expected more than 0 and at most ${MAX_DURATION_HOURS} hours`,
    );
  }
};

const convertPedalToSensorPoints = (rows) => {
  const pedalValues = rows.flatMap(({ pedalPct }) => pedalPct ?? []);
  if (pedalValues.length === 0) return rows;
  const restPct = min(pedalValues);
  const convertValue = (pedalPct) =>
    restPct >= MIN_SENSOR_REST_PCT
      ? pedalPct - restPct
      : pedalPct * SENSOR_POINTS_PER_TRAVEL_PCT;
  return rows.map((row) =>
    "pedalPct" in row ? { ...row, pedalPct: convertValue(row.pedalPct) } : row,
  );
};

/**
 * Returns the rows of a drive CSV, with `t` from 0, without empty cells and
 * unknown columns, and with block1V, block2V, ... as `moduleVoltages`. Throws a
 * UserError that names the first fault.
 */
export const parseDriveRows = (text) => {
  const { data, errors, meta } = Papa.parse(text, {
    header: true,
    delimiter: ",",
    skipEmptyLines: "greedy",
    transformHeader: (column) => column.trim(),
  });
  const missingColumn = REQUIRED_COLUMNS.find(
    (column) => !meta.fields.includes(column),
  );
  if (missingColumn) {
    throw new UserError(
      `The comma-separated header row has no column "${missingColumn}"`,
    );
  }
  if (errors.length > 0) {
    throw new UserError(`Row ${errors[0].row + 1}: ${errors[0].message}`);
  }
  const columns = meta.fields.filter(isKnownColumn);
  const blockCount = columns.filter((column) =>
    BLOCK_COLUMN.test(column),
  ).length;
  const rows = data.map((record, index) =>
    dropPartialBlocks(parseRow(record, columns, index + 1), blockCount),
  );
  validateTimes(rows);
  if (!rows.some((row) => "speedKmh" in row)) {
    throw new UserError("The column speedKmh has no value");
  }
  return convertPedalToSensorPoints(rows).map((row) => ({
    ...row,
    t: row.t - rows[0].t,
  }));
};
