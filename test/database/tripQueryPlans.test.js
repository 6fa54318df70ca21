import {
  listRecordingTrips,
  listTripsOfWeek,
  listTripWeekStarts,
} from "../../src/database/tripRepository";
import {
  loadMonthReport,
  loadTripPage,
} from "../../src/services/trips/monthlyTotals";
import { loadTripDetail } from "../../src/services/trips/tripDetail";
import {
  buildRun,
  createServicesWithTrips,
  HOME,
  OFFICE,
} from "../helpers/tripRecords";

const carId = "car-1";
const DATE = "2027-01-05";
// An index search on a unique id or on more than the car, or the partial index of recording trips.
const BOUNDED_STEP_PATTERN =
  /INDEX \w+ \((id=\?|.+ AND .+)\)|INDEX recordingTrips/;

/** Returns an executor on `database` that appends each query's plan to `planSteps`. */
const createExplainingExecutor = (database, planSteps) => {
  const wrapMethod = (method) => async (sql, params) => {
    const rows = await database.all(`EXPLAIN QUERY PLAN ${sql}`, params);
    planSteps.push(...rows.map(({ detail }) => detail));
    return database[method](sql, params);
  };
  const executor = {
    get: wrapMethod("get"),
    all: wrapMethod("all"),
    transact: (callback) => callback(executor),
  };
  return executor;
};

test.each([
  ["loadTripPage", loadTripPage, { carId }],
  ["loadMonthReport", loadMonthReport, { carId, monthStart: "2027-01-01" }],
  ["loadTripDetail", loadTripDetail, DATE],
  ["listRecordingTrips", listRecordingTrips, undefined],
  ["listTripsOfWeek", listTripsOfWeek, { carId, weekStart: DATE }],
  ["listTripWeekStarts", listTripWeekStarts, { carId, afterWeekStart: DATE }],
])("%s reads a bounded index range of trips", async (_, readData, argument) => {
  const { database } = await createServicesWithTrips(
    [buildRun(DATE)],
    [HOME, OFFICE],
  );
  const planSteps = [];

  await readData(createExplainingExecutor(database, planSteps), argument);

  const tripSteps = planSteps.filter((step) => / (trips|samples)\b/.test(step));
  expect(tripSteps).not.toEqual([]);
  expect(tripSteps.filter((step) => !BOUNDED_STEP_PATTERN.test(step))).toEqual(
    [],
  );
});
