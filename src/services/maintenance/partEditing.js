import {
  getLastService,
  updateServicePartName,
} from "../../database/serviceRecordRepository";
import {
  getWearPart,
  insertWearPart,
  listWearParts,
  updateWearPart,
} from "../../database/wearPartRepository";
import { convertKmToMiles } from "../../utils/units";
import { listDefaultParts } from "./defaultParts";
import { getActiveOverrides } from "./dueOverrides";

// Metric service schedules give 5,000 mi as 8,000 km.
const SCHEDULE_KM_PER_MILE = 1.6;

const getDefaultIntervalMi = ({ intervalMi }, { unitSystem }) =>
  unitSystem === "metric" && intervalMi !== null
    ? convertKmToMiles(intervalMi * SCHEDULE_KM_PER_MILE)
    : intervalMi;

export const listMissingDefaultParts = (car, parts) =>
  listDefaultParts(car).filter(
    ({ templateKey }) =>
      !parts.some((part) => part.templateKey === templateKey),
  );

/** Adds the default parts that `car` does not have. */
export const addDefaultParts = ({ database, platform, preferences }, car) =>
  database.transact(async (transaction) => {
    const parts = await listWearParts(transaction, car.id);
    for (const defaultPart of listMissingDefaultParts(car, parts)) {
      await insertWearPart(transaction, {
        id: platform.createId(),
        carId: car.id,
        ...defaultPart,
        intervalMi: getDefaultIntervalMi(defaultPart, preferences.get()),
      });
    }
  });

/** Stores `dueOverrideSetAt`, and clears the expired overrides that it would otherwise reactivate. */
const restartOverrides = async (database, partId, dueOverrideSetAt) => {
  const overrides = getActiveOverrides(
    await getWearPart(database, partId),
    await getLastService(database, partId),
  );
  await updateWearPart(database, partId, { ...overrides, dueOverrideSetAt });
};

/** Saves the part form's `values` to the part `partId`, or to a new part of `carId` without one. */
export const saveWearPart = (
  { database, platform },
  { carId, partId, values },
) =>
  database.transact(async (transaction) => {
    const dueOverrideSetAt = platform.clock.getTimeMs();
    if (partId) {
      if ("dueDateOverride" in values || "dueOdometerOverrideMi" in values)
        await restartOverrides(transaction, partId, dueOverrideSetAt);
      await updateWearPart(transaction, partId, values);
      await updateServicePartName(transaction, partId, values.name);
    } else {
      const id = platform.createId();
      await insertWearPart(transaction, {
        id,
        carId,
        dueOverrideSetAt,
        ...values,
      });
    }
  });

/** Records that the brake pad part `partId` is `wearPct` worn now. */
export const setPadWear = ({ database, platform }, { partId, wearPct }) =>
  updateWearPart(database, partId, {
    wearPct,
    wearSetAt: platform.clock.getTimeMs(),
  });
