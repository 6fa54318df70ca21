import { listExpensePage } from "../../../src/database/expenseRepository";
import { listServiceRecords } from "../../../src/database/serviceRecordRepository";
import { getCostOverview } from "../../../src/services/costs/costOverview";
import {
  removeExpense,
  saveExpense,
} from "../../../src/services/costs/expenseEditing";
import { saveServiceRecord } from "../../../src/services/maintenance/serviceEditing";
import { buildExpense, seedCostRecords } from "../../helpers/costRecords";
import { createTestServices } from "../../helpers/testDatabase";

const FIRST_PAGE = { carId: "car-1", category: null, offset: 0, limit: 10 };

let services;

const listExpenses = () => listExpensePage(services.database, FIRST_PAGE);

const listServices = () => listServiceRecords(services.database, FIRST_PAGE);

beforeEach(async () => {
  services = await createTestServices();
  await seedCostRecords(services);
});

test("stores no coveredMonthCount for a category without coverage", async () => {
  await saveExpense(
    services,
    buildExpense({ category: "fuel", coveredMonthCount: 12 }),
  );

  expect(await listExpenses()).toMatchObject([{ coveredMonthCount: null }]);
});

describe("the expense of a service record", () => {
  let expense;

  beforeEach(async () => {
    await saveServiceRecord(services, {
      carId: "car-1",
      values: {
        partId: null,
        date: "2027-01-04",
        odometerMi: null,
        costMinor: 8000,
        note: "",
      },
    });
    [expense] = await listExpenses();
  });

  test("counts once in the month's cost", async () => {
    const { months } = await getCostOverview(services, "car-1");

    expect(months[0].totalMinor).toBe(8000);
  });

  test("passes a new amount to the record", async () => {
    await saveExpense(services, { ...expense, amountMinor: 9500 });

    expect(await listServices()).toMatchObject([{ costMinor: 9500 }]);
    expect(await listExpenses()).toMatchObject([{ amountMinor: 9500 }]);
  });

  test("leaves the record without a cost when deleted", async () => {
    await removeExpense(services, expense);

    expect(await listServices()).toMatchObject([{ costMinor: null }]);
    expect(await listExpenses()).toEqual([]);
  });
});
