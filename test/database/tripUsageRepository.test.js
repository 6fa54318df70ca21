import * as fc from "fast-check";
import { sum } from "simple-statistics";
import { deleteCar, insertCar } from "../../src/database/carRepository";
import { USAGE_PERIOD_MS } from "../../src/database/migrations/version1/usageTables";
import {
  deleteTrip,
  insertTrip,
  updateTrip,
} from "../../src/database/tripRepository";
import { sumTripUsage } from "../../src/database/tripUsageRepository";
import { buildCar, buildTrip } from "../helpers/builders";
import { countStoredRows } from "../helpers/countStoredRows";
import { createTestDatabase } from "../helpers/testDatabase";

const car = buildCar();
const HALF_TRIP_MS = 900_000;

// On, or 1 ms beside, the starts and middles of four periods.
const instantArbitrary = fc
  .tuple(fc.integer({ min: 1380, max: 1388 }), fc.integer({ min: -1, max: 1 }))
  .map(([index, offsetMs]) => (index * USAGE_PERIOD_MS) / 2 + offsetMs);

const tripArbitrary = fc.record({
  midpointAt: instantArbitrary,
  distanceMi: fc.nat(100),
  frictionEnergyKj: fc.option(fc.nat(1000)),
  lastWrite: fc.constantFrom("start", "end", "restore", "delete"),
});

const writeTrip = async (database, id, { midpointAt, lastWrite, ...usage }) => {
  const results = { ...usage, endAt: midpointAt + HALF_TRIP_MS };
  const trip = buildTrip({ id, startAt: midpointAt - HALF_TRIP_MS });
  if (lastWrite === "restore") {
    await insertTrip(database, { ...trip, ...results });
    return;
  }
  await insertTrip(database, { ...trip, state: "recording", endAt: null });
  if (lastWrite !== "start") await updateTrip(database, id, results);
  if (lastWrite === "delete") await deleteTrip(database, id);
};

const calculateExpectedUsage = (trips, { fromAt, toAt }) => {
  const countedTrips = trips
    .filter(({ lastWrite }) => ["end", "restore"].includes(lastWrite))
    .filter(({ midpointAt }) => midpointAt > fromAt && midpointAt <= toAt);
  const sumField = (field) => sum(countedTrips.map((trip) => trip[field] ?? 0));
  return {
    distanceMi: sumField("distanceMi"),
    frictionEnergyKj: sumField("frictionEnergyKj"),
  };
};

test("equals the sum of the finished trips whose midpoint is in range", async () => {
  const database = await createTestDatabase();

  await fc.assert(
    fc
      .asyncProperty(
        fc.array(tripArbitrary, { minLength: 10 }),
        fc.record({ fromAt: instantArbitrary, toAt: instantArbitrary }),
        async (trips, range) => {
          for (const [index, trip] of trips.entries()) {
            await writeTrip(database, `trip-${index}`, trip);
          }

          expect(
            await sumTripUsage(database, { carId: car.id, ...range }),
          ).toEqual(calculateExpectedUsage(trips, range));
        },
      )
      .beforeEach(() => insertCar(database, car))
      .afterEach(() => deleteCar(database, car.id)),
    { seed: 1, numRuns: 60 },
  );
});

test("deleting a car leaves none of its totals", async () => {
  const database = await createTestDatabase();
  await insertCar(database, car);
  await insertTrip(database, buildTrip());

  await deleteCar(database, car.id);

  expect(await countStoredRows(database)).toBe(0);
});
