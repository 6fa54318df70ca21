import { saveExpense } from "../../src/services/costs/expenseEditing";
import { calculateFuelCostMinor } from "../../src/services/trips/economy";
import {
  addCalendarDays,
  addCalendarMonths,
} from "../../src/utils/calendarDates";

const FILL_UP_GAL = 8.5;

// The first payment is `dayOffset` days after the first trip.
const RECURRING_EXPENSES = [
  {
    dayOffset: 0,
    intervalMonths: 6,
    category: "insurance",
    amountMinor: 48600,
    coveredMonthCount: 6,
    note: "Policy renewal",
  },
  {
    dayOffset: 20,
    intervalMonths: 12,
    category: "tax",
    amountMinor: 18600,
    coveredMonthCount: 12,
    note: "Registration",
  },
  {
    dayOffset: 41,
    intervalMonths: 2,
    category: "other",
    amountMinor: 1400,
    note: "Car wash",
  },
];

const buildRecurringExpenses = (fromDate, toDate) =>
  RECURRING_EXPENSES.flatMap(({ dayOffset, intervalMonths, ...expense }) => {
    const payments = [];
    let date = addCalendarDays(fromDate, dayOffset);
    while (date <= toDate) {
      payments.push({ ...expense, date });
      date = addCalendarMonths(date, intervalMonths);
    }
    return payments;
  });

/** Returns a fill-up for each FILL_UP_GAL that `trips`, oldest first, have burned. */
const buildFillUps = (trips) => {
  const fillUps = [];
  let burnedGal = 0;
  for (const { localDate, fuelGal, fuelPriceMilli } of trips) {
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
  const expenses = [
    ...buildRecurringExpenses(trips[0].localDate, trips.at(-1).localDate),
    ...buildFillUps(trips),
  ];
  for (const expense of expenses) {
    await saveExpense(services, { ...expense, carId: car.id });
  }
};
