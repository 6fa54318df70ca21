import { median } from "simple-statistics";
import {
  listConditionReadings,
  listLatestConditionReadings,
} from "../../database/conditionReadingRepository";
import { canReportSignal } from "./carAccess";
import { CONDITION_SERIES, isPastLimit } from "./conditionSeries";
import { buildTrendPoints } from "./trendPoints";

const isNumberedTire = ({ series }) => /^tire\d$/.test(series);

/** Drops tire readings named by wheel when the newest are named by number, and the reverse. */
const dropSupersededTires = (readings) => {
  const [newestTire] = readings
    .filter(({ kind }) => kind === "tirePressure")
    .sort((first, second) => second.at - first.at);
  return readings.filter(
    (reading) =>
      reading.kind !== "tirePressure" ||
      isNumberedTire(reading) === isNumberedTire(newestTire),
  );
};

export const canReportKind = (car, kind) =>
  Object.values(CONDITION_SERIES).some(
    (series) => series.kind === kind && canReportSignal(car, series.signal),
  );

/** Returns `{ series, kind, at, value, isPastLimit }` for the newest reading of each series. */
export const listCurrentConditions = async (database, carId) => {
  const readings = await listLatestConditionReadings(database, {
    carId,
    seriesKeys: Object.keys(CONDITION_SERIES),
  });
  return dropSupersededTires(
    readings.map((reading) => ({
      ...reading,
      kind: CONDITION_SERIES[reading.series].kind,
      isPastLimit: isPastLimit(reading.series, reading.value),
    })),
  );
};

/** Returns the chart points of `series` since `fromAt`. Merging trips never hides a value past the limit. */
export const getConditionHistory = async (
  database,
  { carId, series, fromAt },
) =>
  buildTrendPoints(
    await listConditionReadings(database, { carId, series, fromAt }),
    (values) => {
      const valuesPastLimit = values.filter((value) =>
        isPastLimit(series, value),
      );
      return valuesPastLimit.at(-1) ?? median(values);
    },
  );
