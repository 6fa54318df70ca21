import hybridModels from "../../assets/data/hybridModels.json";
import { convertMphToKmh } from "../../utils/units";
import { getGlideThreshold } from "./glideThresholds";

const KG_PER_POUND = 0.45359237;
// The load that the EPA adds to the curb weight for occupants and cargo.
const PAYLOAD_LB = 300;

// A value missing from the table defaults to that of the Prius of the same protocol family.
const DEFAULT_CURB_WEIGHT_LB = 3075;
const DEFAULT_ENGINE_OFF_MPH = { gen2: 42, gen3: 46, tnga: 68, standard: 42 };

// Charge power recorded on a Prius and on a Prius c. Other packs are assumed to
// accept the current of the Prius, so their limit scales with the voltage.
const PRIUS_PACK = { voltageV: 202, regenLimitKw: 25 };
const SUBCOMPACT_PACK = { voltageV: 144, regenLimitKw: 15 };

const parseRow = (row) =>
  Object.fromEntries(
    hybridModels.rowColumns.map((column, index) => [column, row[index]]),
  );

const MODELS = hybridModels.models.map((entry) => ({
  ...entry,
  rows: entry.rows.map(parseRow),
}));

const findNearestRow = (rows, year) => {
  const getDistanceYears = ({ yearFrom, yearTo }) =>
    Math.max(yearFrom - year, year - yearTo, 0);
  return rows.reduce((nearest, row) =>
    getDistanceYears(row) < getDistanceYears(nearest) ? row : nearest,
  );
};

const estimateRegenLimitKw = (packVoltageV) =>
  packVoltageV <= SUBCOMPACT_PACK.voltageV
    ? SUBCOMPACT_PACK.regenLimitKw
    : Math.round(
        (PRIUS_PACK.regenLimitKw * packVoltageV) / PRIUS_PACK.voltageV,
      );

const listEstimatedFields = ({ sourcedColumns = [] }, glideThreshold) =>
  [
    "tankGal",
    "regenLimitKw",
    "canGlide",
    !sourcedColumns.includes("curbWeightLb") && "massKg",
    !sourcedColumns.includes("engineOffMph") && "maxEngineOffSpeedKmh",
    glideThreshold.isEstimate && "glidePedalThresholdPct",
  ].filter(Boolean);

/** Returns `{ make, model, yearFrom, yearTo }` for each full hybrid, Toyota first. */
export const listSupportedModels = () =>
  MODELS.map(({ make, model, rows }) => ({
    make,
    model,
    yearFrom: rows[0].yearFrom,
    yearTo: rows.at(-1).yearTo,
  }));

/**
 * Returns the figures that coaching and scoring need for a car, from the row
 * nearest to `year`. `estimatedFields` names those that no source confirms.
 * `combinedMpg` and `tankGal` are null where the table has none.
 */
export const getModelProfile = ({ make, model, year, family = "standard" }) => {
  const entry = MODELS.find(
    (candidate) => candidate.make === make && candidate.model === model,
  );
  const row = entry ? findNearestRow(entry.rows, year) : {};
  const curbWeightLb = row.curbWeightLb ?? DEFAULT_CURB_WEIGHT_LB;
  const glideThreshold = getGlideThreshold({ model, family });
  return {
    combinedMpg: row.combinedMpg ?? null,
    tankGal: row.tankGal ?? null,
    massKg: Math.round((curbWeightLb + PAYLOAD_LB) * KG_PER_POUND),
    maxEngineOffSpeedKmh: convertMphToKmh(
      row.engineOffMph ?? DEFAULT_ENGINE_OFF_MPH[family],
    ),
    glidePedalThresholdPct: glideThreshold.thresholdPct,
    regenLimitKw: estimateRegenLimitKw(row.packVoltageV ?? PRIUS_PACK.voltageV),
    canGlide: entry?.canGlide ?? true,
    estimatedFields: listEstimatedFields(row, glideThreshold),
  };
};
