import { saveExpense } from "../../src/services/costs/expenseEditing";
import { calculateFuelCostMinor } from "../../src/services/trips/economy";
import { addCalendarDays } from "../../src/utils/calendarDates";

const FILL_UP_GAL = 8.5;

// `dayOffset` counts from the first trip.
const SCHEDULED_EXPENSES = [
  {
    dayOffset: 0,
    category: "insurance",
    amountMinor: 68400,
    coveredMonthCount: 6,
    note: "Policy renewal",
  },
  {
    dayOffset: 3,
    category: "tax",
    amountMinor: 18600,
    coveredMonthCount: 12,
    note: "Registration",
  },
  { dayOffset: 16, category: "other", amountMinor: 1400, note: "Car wash" },
  {
    dayOffset: 41,
    category: "other",
    amountMinor: 4500,
    note: "Airport parking",
  },
  { dayOffset: 75, category: "other", amountMinor: 2500, note: "Toll pass" },
];

/** Returns a fill-up for each FILL_UP_GAL that `trips`, oldest first, have burned. */
const buildFillUps = (trips, fuelPriceMilli) => {
  const fillUps = [];
  let burnedGal = 0;
  for (const { localDate, fuelGal } of trips) {
    burnedGal += fuelGal;
    if (burnedGal < FILL_UP_GAL) continue;
    const amountMinor = calculateFuelCostMinor(burnedGal, fuelPriceMilli);
    fillUps.push({ category: "fuel", date: localDate, amountMinor, note: "" });
    burnedGal = 0;
  }
  return fillUps;
};

/** Adds fill-ups and other expenses of `car` over the dates of `trips`, oldest first. */
export const addSampleExpenses = async (services, { car, trips }) => {
  const scheduledExpenses = SCHEDULED_EXPENSES.map(
    ({ dayOffset, ...expense }) => ({
      ...expense,
      date: addCalendarDays(trips[0].localDate, dayOffset),
    }),
  ).filter(({ date }) => date <= trips.at(-1).localDate);
  const fillUps = buildFillUps(trips, car.fuelPriceMilli);

  for (const expense of [...scheduledExpenses, ...fillUps]) {
    await saveExpense(services, { ...expense, carId: car.id });
  }
};
