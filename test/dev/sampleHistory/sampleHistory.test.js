import { SAMPLE_CARS } from "../../../dev/sampleHistory/sampleCars";
import { loadSampleHistory } from "../../../dev/sampleHistory/sampleHistory";
import { GENERATED_VEHICLES } from "../../../dev/simulator/generatedVehicles";
import { listCars } from "../../../src/database/carRepository";
import { listDrivenRoutes } from "../../../src/database/routeRepository";
import { createTestServices } from "../../helpers/testDatabase";

// One round trip a week keeps the test quick.
const WEEKLY_DRIVEN_CARS = SAMPLE_CARS.map((car) => ({
  ...car,
  roundTrips: [{ ...car.roundTrips[0], weekdays: [2] }],
}));

let services;
let carId;

const summarizeMonth = (month) =>
  services.database.get(
    `SELECT AVG(score) AS score, SUM(distanceMi) / SUM(fuelGal) AS mpg
     FROM trips WHERE carId = ? AND localDate LIKE ?`,
    [carId, `${month}-%`],
  );

const countRecords = () =>
  services.database.get(
    `SELECT (SELECT COUNT(*) FROM cars), (SELECT COUNT(*) FROM trips),
            (SELECT COUNT(*) FROM places), (SELECT COUNT(*) FROM expenses)`,
  );

beforeAll(async () => {
  services = await createTestServices();
  await loadSampleHistory(services, WEEKLY_DRIVEN_CARS);
  carId = services.preferences.get().selectedCarId;
});

test("adds two cars and selects the simulator's default vehicle", async () => {
  expect(await listCars(services.database)).toMatchObject([
    { id: carId, vin: GENERATED_VEHICLES.gen3.vin },
    { model: "RAV4 Hybrid" },
  ]);
});

test("covers the 14 months before the clock's date", async () => {
  const range = await services.database.get(
    "SELECT MIN(localDate) AS firstDate, MAX(endAt) AS lastEndAt FROM trips",
  );

  expect(range.firstDate).toMatch(/^2025-11/);
  expect(range.lastEndAt).toBeGreaterThan(Date.parse("2027-01-01"));
  expect(range.lastEndAt).toBeLessThan(services.platform.clock.getTimeMs());
});

test("has a commute that is recognized in both directions", async () => {
  const routes = await listDrivenRoutes(services.database, carId);

  expect(routes.map(({ name }) => name)).toEqual(
    expect.arrayContaining(["Home to Office", "Office to Home"]),
  );
});

test("has a driver whose score improves", async () => {
  const firstDecember = await summarizeMonth("2025-12");
  const secondDecember = await summarizeMonth("2026-12");

  expect(secondDecember.score).toBeGreaterThan(firstDecember.score + 10);
});

test("has a lower MPG in winter than in the autumn before it", async () => {
  const september = await summarizeMonth("2026-09");
  const december = await summarizeMonth("2026-12");

  expect(december.mpg).toBeLessThan(september.mpg);
});

test("adds nothing on a second call", async () => {
  const expectedCounts = await countRecords();

  await loadSampleHistory(services, WEEKLY_DRIVEN_CARS);

  expect(await countRecords()).toEqual(expectedCounts);
});
