import { listCars } from "../../database/carRepository";
import { listLastServices } from "../../database/serviceRecordRepository";
import { sumTripUsage } from "../../database/tripUsageRepository";
import { listWearParts } from "../../database/wearPartRepository";
import {
  addCalendarMonths,
  countDaysBetween,
  getTodayDate,
} from "../../utils/calendarDates";
import { getActiveOverrides } from "./dueOverrides";
import { getDueStatus, isServiceDue, REMINDER_LEAD_MI } from "./dueStatus";
import { estimatePastOdometerMi, getOdometer } from "./odometer";
import { BRAKE_PADS_KEY, estimatePadWear } from "./padWear";

const STATUSES_BY_URGENCY = ["overdue", "dueSoon", "ok", "unknown"];
const NO_PAD_WEAR = { wearPct: null, addedWearPct: null };

const getDueDate = (part, lastService) =>
  part.dueDateOverride ??
  (lastService && part.intervalMonths
    ? addCalendarMonths(lastService.date, part.intervalMonths)
    : null);

const getDueOdometerMi = async (database, part, lastService) => {
  if (part.dueOdometerOverrideMi !== null) return part.dueOdometerOverrideMi;
  if (!lastService || part.intervalMi === null) return null;
  const serviceMi =
    lastService.odometerMi ??
    (await estimatePastOdometerMi(database, lastService));
  return serviceMi === null ? null : serviceMi + part.intervalMi;
};

/** Returns what recorded trips have left of the part's interval, for a service without an odometer value. */
const getRemainingMiFromTrips = async (
  database,
  { car, part, lastService },
) => {
  if (part.dueOdometerOverrideMi !== null) return null;
  if (!lastService || part.intervalMi === null) return null;
  const { distanceMi } = await sumTripUsage(database, {
    carId: car.id,
    fromAt: lastService.at,
  });
  const remainingMi = part.intervalMi - distanceMi;
  // Driving before the car was paired is unrecorded, so the result is then only an upper bound.
  const isUpperBound = lastService.at < car.createdAt;
  return isUpperBound && remainingMi > REMINDER_LEAD_MI ? null : remainingMi;
};

/** Returns the largest used share, from 0 to 1, of the part's time, distance and pad life. */
const calculateUsedShare = (part, remaining, todayDate) => {
  const { remainingDays, remainingMi, wearPct } = remaining;
  const shares = [];
  if (wearPct !== null) shares.push(wearPct / 100);
  if (remainingMi !== null && part.intervalMi !== null)
    shares.push(1 - remainingMi / part.intervalMi);
  if (remainingDays !== null && part.intervalMonths !== null) {
    const intervalEndDate = addCalendarMonths(todayDate, part.intervalMonths);
    shares.push(
      1 - remainingDays / countDaysBetween(todayDate, intervalEndDate),
    );
  }
  return shares.length > 0 ? Math.min(Math.max(0, ...shares), 1) : null;
};

const buildPartSchedule = async (
  database,
  { car, part, lastService, odometer, todayDate },
) => {
  const dueDate = getDueDate(part, lastService);
  const dueOdometerMi = await getDueOdometerMi(database, part, lastService);
  const remaining = {
    remainingDays: dueDate && countDaysBetween(todayDate, dueDate),
    remainingMi:
      odometer && dueOdometerMi !== null
        ? dueOdometerMi - odometer.odometerMi
        : await getRemainingMiFromTrips(database, { car, part, lastService }),
    ...(part.templateKey === BRAKE_PADS_KEY
      ? await estimatePadWear(database, part, lastService)
      : NO_PAD_WEAR),
  };
  return {
    part,
    lastService,
    dueDate,
    dueOdometerMi,
    ...remaining,
    usedShare: calculateUsedShare(part, remaining, todayDate),
    status: getDueStatus(remaining),
  };
};

const compareByUrgency = (first, second) =>
  STATUSES_BY_URGENCY.indexOf(first.status) -
    STATUSES_BY_URGENCY.indexOf(second.status) ||
  (second.usedShare ?? 0) - (first.usedShare ?? 0);

/**
 * Returns the car's `odometer` and the `schedules` of its parts, most urgent
 * first. A schedule is `{ part, lastService, dueDate, dueOdometerMi,
 * remainingDays, remainingMi, wearPct, addedWearPct, usedShare, status }`,
 * with null for whatever is not known.
 */
export const getMaintenancePlan = async ({ database, platform }, car) => {
  const carId = car.id;
  const todayDate = getTodayDate(platform.clock);
  const [parts, lastServices, odometer] = await Promise.all([
    listWearParts(database, carId),
    listLastServices(database, carId),
    getOdometer(database, { carId }),
  ]);
  const schedules = await Promise.all(
    parts.map((part) => {
      const lastService =
        lastServices.find(({ partId }) => partId === part.id) ?? null;
      return buildPartSchedule(database, {
        car,
        part: { ...part, ...getActiveOverrides(part, lastService) },
        lastService,
        odometer,
        todayDate,
      });
    }),
  );
  return { odometer, schedules: schedules.sort(compareByUrgency) };
};

/** Returns the part schedules of every car, each with its `car`. */
export const listAllPartSchedules = async (services) => {
  const cars = await listCars(services.database);
  const schedulesByCar = await Promise.all(
    cars.map(async (car) => {
      const { schedules } = await getMaintenancePlan(services, car);
      return schedules.map((schedule) => ({ ...schedule, car }));
    }),
  );
  return schedulesByCar.flat();
};

export const listDueSchedules = async (services) =>
  (await listAllPartSchedules(services)).filter(isServiceDue);
