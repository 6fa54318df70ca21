import { insertCar } from "../../src/database/carRepository";
import { insertTrip } from "../../src/database/tripRepository";
import { saveExpense } from "../../src/services/costs/expenseEditing";
import { recordOdometer } from "../../src/services/maintenance/odometer";
import { buildCar } from "./builders";
import { buildDatedTrip } from "./tripRecords";

export const buildExpense = (overrides) => ({
  carId: "car-1",
  category: "other",
  date: "2027-01-05",
  amountMinor: 1000,
  coveredMonthCount: null,
  note: "",
  ...overrides,
});

/**
 * Inserts "car-1" with `expenses` (overrides of buildExpense), `trips` (a
 * `date` and overrides of buildTrip) and `odometerMiByDate`.
 */
export const seedCostRecords = async (
  services,
  { car, expenses = [], trips = [], odometerMiByDate = {} } = {},
) => {
  await insertCar(services.database, buildCar(car));
  for (const expense of expenses) {
    await saveExpense(services, buildExpense(expense));
  }
  for (const [index, { date, ...trip }] of trips.entries()) {
    await insertTrip(
      services.database,
      buildDatedTrip(date, { id: `trip-${index}`, ...trip }),
    );
  }
  for (const [date, odometerMi] of Object.entries(odometerMiByDate)) {
    await recordOdometer(services, {
      carId: "car-1",
      at: Date.parse(`${date}T12:00:00Z`),
      odometerMi,
      source: "driver",
    });
  }
};
