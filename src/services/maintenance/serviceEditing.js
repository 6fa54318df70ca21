import {
  deleteServiceExpense,
  saveServiceExpense,
} from "../../database/expenseRepository";
import { deleteServiceOdometerReading } from "../../database/odometerRepository";
import {
  listLastServices,
  upsertServiceRecord,
} from "../../database/serviceRecordRepository";
import { getWearPart, updateWearPart } from "../../database/wearPartRepository";
import { getTodayDate } from "../../utils/calendarDates";
import { getInstantAtHour } from "./localTime";
import { recordOdometer } from "./odometer";

// The time of day that is assumed for a service on an earlier date.
const SERVICE_HOUR = 12;

export const getServiceTitle = ({ partName }) => partName ?? "Other work";

const getServiceAt = (clock, date, existingRecord) => {
  if (date === existingRecord?.date) return existingRecord.at;
  return date === getTodayDate(clock)
    ? clock.getTimeMs()
    : getInstantAtHour(clock, date, SERVICE_HOUR);
};

const getPartName = async (database, partId, existingRecord) => {
  if (partId !== null) return (await getWearPart(database, partId)).name;
  // The record of a deleted part keeps that part's name.
  return existingRecord?.partId === null ? existingRecord.partName : null;
};

const syncExpense = ({ database, platform }, record) =>
  record.costMinor
    ? saveServiceExpense(database, {
        id: platform.createId(),
        carId: record.carId,
        serviceRecordId: record.id,
        date: record.date,
        amountMinor: record.costMinor,
        note: [record.partName, record.note].filter(Boolean).join(": "),
      })
    : deleteServiceExpense(database, record.id);

const syncOdometerReading = (services, { id, carId, at, odometerMi }) =>
  odometerMi === null
    ? deleteServiceOdometerReading(services.database, id)
    : recordOdometer(services, {
        carId,
        serviceRecordId: id,
        at,
        odometerMi,
        source: "driver",
      });

/** Returns the part to its intervals when `record` is its latest service. */
const clearDueOverrides = async (database, record) => {
  const lastServices = await listLastServices(database, record.carId);
  if (!lastServices.some(({ id }) => id === record.id)) return;
  await updateWearPart(database, record.partId, {
    dueDateOverride: null,
    dueOdometerOverrideMi: null,
  });
};

/**
 * Saves the service form's `values` (`partId`, `date`, `odometerMi`,
 * `costMinor`, `note`) over `existingRecord`, or as a new record of `carId`.
 * The record's expense and odometer reading change in the same transaction.
 */
export const saveServiceRecord = (
  { database, platform },
  { carId, existingRecord, values },
) =>
  database.transact(async (transaction) => {
    const fields = {
      ...(existingRecord ?? { id: platform.createId(), carId }),
      ...values,
    };
    const record = {
      ...fields,
      partName: await getPartName(transaction, fields.partId, existingRecord),
      at: getServiceAt(platform.clock, fields.date, existingRecord),
    };
    await upsertServiceRecord(transaction, record);
    await syncExpense({ database: transaction, platform }, record);
    await syncOdometerReading({ database: transaction, platform }, record);
    if (!existingRecord) await clearDueOverrides(transaction, record);
  });
