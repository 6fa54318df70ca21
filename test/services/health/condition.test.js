import {
  getConditionHistory,
  listCurrentConditions,
} from "../../../src/services/health/condition";
import { addCalendarDays } from "../../../src/utils/calendarDates";
import {
  CAR_ID,
  createServicesWithCar,
  insertTripWithHealth,
} from "../../helpers/carRecords";

let services;

beforeEach(async () => {
  services = await createServicesWithCar();
});

const listSeries = async (predicate = () => true) =>
  (await listCurrentConditions(services.database, CAR_ID))
    .filter(predicate)
    .map(({ series }) => series);

test.each([
  [{ coolantC: 106 }, "coolantTemperature"],
  [{ longFuelTrimPct: -11 }, "fuelTrim"],
  [{ misfireCounts: [11, 0, 0, 0] }, "misfireCount"],
  [{ tirePressuresKpa: [240, 170, 240, 240] }, "tire2"],
])("marks %j as past the limit of %s", async (values, expectedSeries) => {
  await insertTripWithHealth(services, "2027-01-05", [values]);

  expect(await listSeries(({ isPastLimit }) => isPastLimit)).toEqual([
    expectedSeries,
  ]);
});

test("evaluates a series by its latest reading", async () => {
  await insertTripWithHealth(services, "2027-01-04", [{ coolantC: 110 }]);
  await insertTripWithHealth(services, "2027-01-05", [{ coolantC: 90 }]);

  expect(await listSeries(({ isPastLimit }) => isPastLimit)).toEqual([]);
});

test("drops numbered tires once the car reports their wheels", async () => {
  const tirePressuresKpa = [240, 240, 240, 240];
  await insertTripWithHealth(services, "2027-01-04", [{ tirePressuresKpa }]);
  await insertTripWithHealth(services, "2027-01-05", [
    { tirePressuresKpa, tirePositions: ["FL", "FR", "RL", "RR"] },
  ]);

  expect(await listSeries()).toEqual(["tireFL", "tireFR", "tireRL", "tireRR"]);
});

test("keeps one overheated trip visible when 96 trips merge into 24 points", async () => {
  for (let dayIndex = 0; dayIndex < 96; dayIndex += 1) {
    await insertTripWithHealth(
      services,
      addCalendarDays("2026-06-01", dayIndex),
      [{ coolantC: dayIndex === 50 ? 112 : 90 }],
    );
  }

  const points = await getConditionHistory(services.database, {
    carId: CAR_ID,
    series: "coolantTemperature",
    fromAt: 0,
  });

  expect(points).toHaveLength(24);
  expect(points.filter(({ value }) => value === 112)).toHaveLength(1);
});
