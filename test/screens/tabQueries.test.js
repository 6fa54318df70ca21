import { act } from "@testing-library/react-native";
import { addCommuteHistory } from "../../dev/bench/commuteHistory";
import { TAB_QUERIES } from "../../dev/bench/tabQueries";
import { listCars } from "../../src/database/carRepository";
import { flushUpdates, openTab, renderApp } from "../helpers/renderApp";

let services;

/** Resolves to the sorted SQL and parameters of the reads during `runAction`. */
const captureReads = async (runAction) => {
  const spies = ["get", "all"].map((method) =>
    jest.spyOn(services.database, method),
  );
  await runAction();
  const calls = spies.flatMap((spy) => spy.mock.calls);
  spies.forEach((spy) => spy.mockRestore());
  return calls.map((call) => JSON.stringify(call)).sort();
};

const captureBenchmarkReads = async (tabName) => {
  const [car] = await listCars(services.database);
  return captureReads(() => TAB_QUERIES[tabName](services, car));
};

beforeEach(async () => {
  services = await renderApp({
    seed: (storage) => addCommuteHistory(storage, { tripCount: 8, seed: 1 }),
  });
});

test.each(["Trips", "Review", "Car", "Costs"])(
  "the benchmark runs the queries of the %s tab",
  async (tabName) => {
    const screenReads = await captureReads(() => openTab(tabName));

    expect(screenReads).not.toEqual([]);
    expect(await captureBenchmarkReads(tabName)).toEqual(screenReads);
  },
);

test("the benchmark runs the queries that are mounted at launch", async () => {
  const screenReads = await captureReads(async () => {
    // Refetches every mounted query.
    act(() => services.refreshStore.setState({ error: null }));
    await flushUpdates();
  });

  expect(screenReads).not.toEqual([]);
  expect(await captureBenchmarkReads("Drive")).toEqual(screenReads);
});
