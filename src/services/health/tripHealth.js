import { saveBatteryReading } from "../../database/batteryReadingRepository";
import { saveConditionReadings } from "../../database/conditionReadingRepository";
import { createRunningStatistics } from "../../utils/runningStatistics";
import { convertKmToMiles } from "../../utils/units";
import { recordOdometer } from "../maintenance/odometer";
import { createConditionCollector } from "./conditionCollector";
import { CONDITION_SERIES } from "./conditionSeries";
import { createWeakModuleTracker, WEAK_THRESHOLDS_V } from "./moduleCheck";
import { createResistanceEstimator } from "./packResistance";
import { getTemperatureBandC } from "./resistanceTrend";

// Module voltages that arrive without a current take the latest one, polled once a second.
const MAX_CURRENT_AGE_MS = 1500;

const createBatteryCollector = () => {
  const resistanceEstimator = createResistanceEstimator();
  const battTempC = createRunningStatistics();
  let latestCurrent = { monotonicMs: -Infinity, battCurrentA: null };
  let moduleType = null;
  let moduleTracker = null;

  const addModuleVoltages = ({ monotonicMs, values }) => {
    const moduleVoltages = values.moduleVoltages ?? values.cellVoltages;
    if (!moduleVoltages) return;
    if (monotonicMs - latestCurrent.monotonicMs > MAX_CURRENT_AGE_MS) return;
    moduleType ??= values.moduleVoltages ? "block" : "cell";
    moduleTracker ??= createWeakModuleTracker(WEAK_THRESHOLDS_V[moduleType]);
    const { battCurrentA } = latestCurrent;
    moduleTracker.addReading({ battCurrentA, moduleVoltages });
  };

  const addReading = ({ monotonicMs, values }) => {
    const { battCurrentA, battVoltageV } = values;
    if (Number.isFinite(battCurrentA)) {
      latestCurrent = { monotonicMs, battCurrentA };
      if (Number.isFinite(battVoltageV))
        resistanceEstimator.addReading({ ...latestCurrent, battVoltageV });
    }
    battTempC.add(values.battTempC);
    addModuleVoltages({ monotonicMs, values });
  };

  const getResult = () => ({
    ...resistanceEstimator.getResult(),
    battTempC: battTempC.getMean(),
    moduleType,
    moduleVoltages: null,
    weakModuleIndex: null,
    ...moduleTracker?.getResult(),
  });

  return { addReading, getResult };
};

/**
 * Collects a trip's battery, condition and odometer results from the poll
 * scheduler's readings, in constant memory. `getResult()` is plain JSON and
 * may be called at any time.
 */
export const createTripHealthCollector = () => {
  const batteryCollector = createBatteryCollector();
  const conditionCollector = createConditionCollector();
  let odometerKm = null;
  return {
    addReading: (reading) => {
      batteryCollector.addReading(reading);
      conditionCollector.addValues(reading.values);
      odometerKm = reading.values.odometerKm ?? odometerKm;
    },
    getResult: () => ({
      battery: batteryCollector.getResult(),
      conditions: conditionCollector.getResult(),
      odometerKm,
    }),
  };
};

const buildConditionReadings = (trip, conditions) => {
  const padBrakingShare = Number.isFinite(trip.regenShare)
    ? (1 - trip.regenShare) * 100
    : null;
  const valuesBySeries = { ...conditions, padBrakingShare };
  return Object.entries(CONDITION_SERIES)
    .filter(([series]) => Number.isFinite(valuesBySeries[series]))
    .map(([series, { kind, unit }]) => ({
      carId: trip.carId,
      at: trip.endAt,
      kind,
      series,
      value: valuesBySeries[series],
      unit,
    }));
};

/** Stores the collector's `result` for the finished `trip`, in one transaction. */
export const saveTripHealth = ({ database, platform }, { trip, result }) =>
  database.transact(async (transaction) => {
    const { carId, endAt: at } = trip;
    // `result` may come from the checkpoint of another app version, so its keys are not used as columns.
    const { battery } = result;
    await saveBatteryReading(transaction, {
      id: platform.createId(),
      carId,
      tripId: trip.id,
      at,
      source: "trip",
      resistanceMOhm: battery.resistanceMOhm,
      stepCount: battery.stepCount,
      battTempC: battery.battTempC,
      temperatureBandC: getTemperatureBandC(battery.battTempC),
      moduleType: battery.moduleType,
      moduleVoltages: battery.moduleVoltages,
      weakModuleIndex: battery.weakModuleIndex,
    });
    await saveConditionReadings(
      transaction,
      buildConditionReadings(trip, result.conditions),
    );
    if (result.odometerKm === null) return;
    await recordOdometer(
      { database: transaction, platform },
      {
        carId,
        at,
        odometerMi: convertKmToMiles(result.odometerKm),
        source: "car",
      },
    );
  });
