import {
  deleteServiceExpense,
  saveServiceExpense,
} from "../../database/expenseRepository";
import { deleteServiceOdometerReading } from "../../database/odometerRepository";
import { upsertServiceRecord } from "../../database/serviceRecordRepository";
import { getWearPart } from "../../database/wearPartRepository";
import {
  getClockDate,
  getInstantAtHour,
  getTodayDate,
} from "../../utils/calendarDates";
import { recordOdometer } from "./odometer";

// The time of day that is assumed for a service on an earlier date.
const SERVICE_HOUR = 12;

export const getServiceTitle = ({ partName }) => partName ?? "Other work";

/** Returns an instant on `date`, not before the wear or due point that the driver entered for `part` on that day. */
const getServiceAt = (clock, { date, part, existingRecord }) => {
  if (date === existingRecord?.date) return existingRecord.at;
  if (date === getTodayDate(clock)) return clock.getTimeMs();
  const entryInstants = [part?.wearSetAt, part?.dueOverrideSetAt].filter(
    (at) => at && getClockDate(clock, at) === date,
  );
  return Math.max(
    getInstantAtHour(clock, date, SERVICE_HOUR),
    ...entryInstants,
  );
};

const getPartName = (part, existingRecord) => {
  if (part !== null) return part.name;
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
    const part = await getWearPart(transaction, fields.partId);
    const record = {
      ...fields,
      partName: getPartName(part, existingRecord),
      at: getServiceAt(platform.clock, {
        date: fields.date,
        part,
        existingRecord,
      }),
    };
    await upsertServiceRecord(transaction, record);
    await syncExpense({ database: transaction, platform }, record);
    await syncOdometerReading({ database: transaction, platform }, record);
  });
