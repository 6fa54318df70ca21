import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { seedCostRecords } from "../helpers/costRecords";
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from "../helpers/renderApp";

const CAR_WASH = { note: "Car wash", amountMinor: 1400 };

const openCosts = async (records, preferenceValues = {}) => {
  await renderApp({
    seed: async (services) => {
      await seedCostRecords(services, records);
      await services.preferences.update(preferenceValues);
    },
  });
  await openTab("Costs");
};

const openExpenses = async (expenses) => {
  await openCosts({ expenses });
  await pressByRole("radio", "Expenses");
};

test("shows a new annual premium of 1,200 as 100 a month and 1,200 in the forecast", async () => {
  await openCosts();
  await pressButton("Add expense");
  await enterText("Amount", "1200");
  await pressByRole("radio", "Insurance");

  await pressButton("Save");

  expect(screen.getByLabelText("Insurance: $100.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Insurance: $1,200.00")).toBeOnTheScreen();
});

test("shows an error and keeps the text when the amount is not a number", async () => {
  await openCosts();
  await pressButton("Add expense");
  await enterText("Amount", "12x");

  await pressButton("Save");

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12x");
});

test("edits an expense", async () => {
  await openExpenses([CAR_WASH]);
  await pressButton(/Car wash/);
  await enterText("Amount", "16.50");

  await pressButton("Save");

  expect(screen.getByRole("button", { name: /Car wash/ })).toHaveTextContent(
    /\$16\.50/,
  );
});

test("deletes an expense after confirmation", async () => {
  await openExpenses([CAR_WASH]);
  await pressButton(/Car wash/);
  await pressButton("Delete expense");

  await pressButton("Delete");

  expect(screen.getByText("No costs yet")).toBeOnTheScreen();
});

test("filters the expenses by category", async () => {
  await openExpenses([CAR_WASH, { category: "tax", note: "Registration" }]);

  await pressByRole("radio", "Tax");

  expect(screen.getByText("Registration")).toBeOnTheScreen();
  expect(screen.queryByText("Car wash")).toBeNull();
});

test("loads the expenses after the first 30 at the end of the list", async () => {
  await openExpenses(Array(31).fill(CAR_WASH));
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(30);

  fireEvent(getList(), "endReached");
  await flushUpdates();

  expect(getList().props.data).toHaveLength(31);
});

test("shows the cost per km and its source in metric units", async () => {
  await openCosts(
    { trips: [{ date: "2027-01-02" }] },
    { unitSystem: "metric", currencySymbol: "€" },
  );

  expect(screen.getByText("€0.05/km")).toBeOnTheScreen();
  expect(screen.getByText("Over 16 km of recorded trips")).toBeOnTheScreen();
});

test("opens each month's costs from the latest change", async () => {
  await openCosts({ expenses: [{ ...CAR_WASH, date: "2026-11-10" }] });

  await pressButton(/December cost \$14\.00 less than November/);

  expect(screen.getByText("November 2026")).toBeOnTheScreen();
});

test("draws no cost-per-mile chart from one month", async () => {
  await openCosts({ trips: [{ date: "2027-01-02" }] });

  expect(screen.getByText(/^The chart appears/)).toBeOnTheScreen();
  expect(screen.queryByRole("img", { name: /^Cost per mile/ })).toBeNull();
});

test("says what a forecast of fuel alone leaves out", async () => {
  await openCosts({ trips: [{ date: "2027-01-02" }] });

  expect(screen.getByText(/Add insurance, service and tax/)).toBeOnTheScreen();
});
