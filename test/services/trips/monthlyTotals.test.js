import { updateCar } from "../../../src/database/carRepository";
import {
  loadMonthReport,
  loadTripPage,
  summarizeMonth,
} from "../../../src/services/trips/monthlyTotals";
import { buildTrip } from "../../helpers/builders";
import {
  buildDatedTrip,
  createServicesWithTrips,
} from "../../helpers/tripRecords";

const carId = "car-1";
const ELECTRIC_TRIP = buildTrip({ fuelGal: 0, mpg: null, costMinor: 0 });
const UNMETERED_TRIP = buildTrip({
  meteredDistanceMi: 0,
  fuelGal: null,
  mpg: null,
  costMinor: null,
  baselineGal: null,
});

const listMonthStarts = (months) => months.map(({ monthStart }) => monthStart);

describe("summarizeMonth", () => {
  test("divides total miles by total gallons", () => {
    const trips = [buildTrip(), buildTrip({ distanceMi: 30, fuelGal: 0.8 })];

    expect(summarizeMonth(trips).mpg).toBe(40);
  });

  test("counts the miles of an all-electric trip", () => {
    expect(summarizeMonth([buildTrip(), ELECTRIC_TRIP]).mpg).toBe(100);
  });

  test("has no MPG when every trip is all-electric", () => {
    expect(summarizeMonth([ELECTRIC_TRIP])).toMatchObject({
      fuelGal: 0,
      mpg: null,
    });
  });

  test("counts a trip without fuel data in the distance but not in the MPG", () => {
    expect(summarizeMonth([buildTrip(), UNMETERED_TRIP])).toMatchObject({
      distanceMi: 20,
      mpg: 50,
    });
  });

  test("returns null, not 0, when no trip has fuel data", () => {
    expect(summarizeMonth([UNMETERED_TRIP])).toMatchObject({
      fuelGal: null,
      costMinor: null,
      gallonsSaved: null,
    });
  });
});

describe("loadTripPage", () => {
  test("returns no months for a car whose only trip is recording", async () => {
    const { database } = await createServicesWithTrips([
      buildDatedTrip("2027-01-05", { state: "recording" }),
      buildDatedTrip("2027-01-04", { carId: "car-2" }),
    ]);

    expect(await loadTripPage(database, { carId })).toEqual({
      months: [],
      nextPageMonth: null,
    });
  });

  test("pages by whole months and skips months without trips", async () => {
    const dates = ["2027-01", "2026-11", "2026-08"].flatMap((month) =>
      Array.from({ length: 10 }, (_, index) => `${month}-1${index}`),
    );
    const { database } = await createServicesWithTrips(
      dates.map((date) => buildDatedTrip(date)),
    );

    const firstPage = await loadTripPage(database, { carId });
    const lastPage = await loadTripPage(database, {
      carId,
      firstMonth: firstPage.nextPageMonth,
    });

    expect(listMonthStarts(firstPage.months)).toEqual([
      "2027-01-01",
      "2026-11-01",
    ]);
    expect(listMonthStarts(lastPage.months)).toEqual(["2026-08-01"]);
    expect(lastPage.nextPageMonth).toBeNull();
  });

  test("assigns a trip to the month of its own time zone", async () => {
    const { database } = await createServicesWithTrips([
      buildTrip({
        startAt: Date.parse("2027-01-01T03:00:00Z"),
        utcOffsetMin: -300,
      }),
    ]);

    const { months } = await loadTripPage(database, { carId });

    expect(listMonthStarts(months)).toEqual(["2026-12-01"]);
  });

  test("keeps each trip's price after the car's price changes", async () => {
    const { database } = await createServicesWithTrips([
      buildDatedTrip("2027-01-04"),
      buildDatedTrip("2027-01-05", { fuelPriceMilli: 5000, costMinor: 100 }),
    ]);
    await updateCar(database, carId, { fuelPriceMilli: 9000 });

    const { months } = await loadTripPage(database, { carId });

    // Each trip saved 0.05 gal: 0.20 at 4.00, and 0.25 at 5.00.
    expect(months[0].totals).toMatchObject({
      costMinor: 180,
      moneySavedMinor: 45,
    });
  });
});

describe("loadMonthReport", () => {
  const loadReport = async (monthStart) => {
    const dates = ["2025-10-31", "2025-11-01", "2026-10-31", "2027-01-05"];
    const { database } = await createServicesWithTrips(
      dates.map((date) => buildDatedTrip(date)),
    );
    return loadMonthReport(database, { carId, monthStart });
  };

  test("has the history of the 12 months that end with monthStart", async () => {
    expect((await loadReport("2026-10-01")).history).toMatchObject([
      { monthStart: "2025-11-01", mpg: 50 },
      { monthStart: "2026-10-01", mpg: 50 },
    ]);
  });

  test("returns the nearest months that have trips", async () => {
    expect(await loadReport("2026-10-01")).toMatchObject({
      previousMonth: "2025-11-01",
      nextMonth: "2027-01-01",
    });
  });
});
