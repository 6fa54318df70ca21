import { getOverview } from "./getOverview";

const getForecast = async (records) => (await getOverview(records)).forecast;

const buildPremium = (date, amountMinor, coveredMonthCount) => ({
  category: "insurance",
  date,
  amountMinor,
  coveredMonthCount,
});

describe("premiums", () => {
  test.each(["2026-11-07", "2026-12-15", "2027-01-06"])(
    "with two months of history, an annual premium of 1,200 paid on %s forecasts 1,200",
    async (date) => {
      const { amountsMinor } = await getForecast({
        trips: [{ date: "2026-11-07" }],
        expenses: [buildPremium(date, 120000, 12)],
      });

      expect(amountsMinor.insurance).toBe(120000);
    },
  );

  test.each([
    {
      scenario: "a monthly premium not yet paid this month",
      expenses: [
        buildPremium("2026-11-20", 10000, 1),
        buildPremium("2026-12-20", 10000, 1),
      ],
      expectedMinor: 120000,
    },
    {
      scenario: "an annual premium due for renewal this month",
      expenses: [buildPremium("2026-01-25", 120000, 12)],
      expectedMinor: 120000,
    },
    {
      scenario: "an annual premium renewed a few days early",
      expenses: [
        buildPremium("2026-01-10", 120000, 12),
        buildPremium("2027-01-02", 120000, 12),
      ],
      expectedMinor: 120000,
    },
    {
      scenario: "an annual premium renewed in the month before it ends",
      expenses: [
        buildPremium("2026-01-10", 120000, 12),
        buildPremium("2026-12-28", 120000, 12),
      ],
      expectedMinor: 120000,
    },
    {
      scenario: "an annual premium renewed five weeks early",
      expenses: [
        buildPremium("2026-01-02", 120000, 12),
        buildPremium("2026-11-28", 120000, 12),
      ],
      expectedMinor: 120000,
    },
    {
      scenario: "a monthly premium debited twice in one calendar month",
      expenses: ["2026-10-31", "2026-12-01", "2026-12-31"].map((date) =>
        buildPremium(date, 10000, 1),
      ),
      expectedMinor: 120000,
    },
    {
      scenario: "two monthly premiums, one of them not yet paid this month",
      expenses: [
        buildPremium("2026-12-01", 10000, 1),
        buildPremium("2026-12-15", 2000, 1),
        buildPremium("2027-01-01", 10000, 1),
      ],
      expectedMinor: 144000,
    },
    {
      scenario: "two annual policies begun in different months",
      expenses: [
        buildPremium("2026-03-01", 12000, 12),
        buildPremium("2026-12-01", 24000, 12),
      ],
      expectedMinor: 36000,
    },
    {
      scenario: "an annual policy added to a renewed one",
      expenses: [
        buildPremium("2026-02-01", 60000, 6),
        buildPremium("2026-08-01", 60000, 6),
        buildPremium("2026-12-01", 24000, 12),
      ],
      expectedMinor: 144000,
    },
    {
      scenario: "two half-year premiums of different amounts",
      expenses: [
        buildPremium("2026-02-01", 60000, 6),
        buildPremium("2026-08-01", 66000, 6),
      ],
      expectedMinor: 126000,
    },
    {
      scenario: "a policy that ended more than a year ago",
      expenses: [buildPremium("2024-12-01", 120000, 12)],
      expectedMinor: 0,
    },
  ])(
    "forecasts $expectedMinor for $scenario",
    async ({ expenses, expectedMinor }) => {
      const { amountsMinor } = await getForecast({ expenses });

      expect(amountsMinor.insurance).toBe(expectedMinor);
    },
  );
});

describe("one-off expenses", () => {
  test("average over the months observed", async () => {
    const forecast = await getForecast({
      expenses: [
        { date: "2026-10-07", amountMinor: 2000 },
        { date: "2026-12-24", amountMinor: 4000 },
      ],
    });

    expect(forecast).toMatchObject({
      observedMonthCount: 3,
      totalMinor: 24000,
    });
  });

  test("count only within the trailing 12 months", async () => {
    const { amountsMinor } = await getForecast({
      expenses: [
        { category: "service", date: "2026-01-06", amountMinor: 90000 },
        { category: "service", date: "2026-01-07", amountMinor: 30000 },
      ],
    });

    expect(amountsMinor.service).toBe(30000);
  });
});

describe("fuel", () => {
  test("follows the mileage and MPG of the last 90 days at the current price", async () => {
    const { fuelProjection } = await getForecast({
      car: { fuelPriceMilli: 5000 },
      trips: [
        { date: "2026-10-08", distanceMi: 500, fuelGal: 50 },
        { date: "2026-10-09", distanceMi: 900, fuelGal: 18 },
      ],
    });

    // 10 mi a day for 365 days at 50 MPG is 73 gal.
    expect(fuelProjection).toMatchObject({
      yearlyDistanceMi: 3650,
      mpg: 50,
      amountMinor: 73 * 500,
    });
  });

  test("does not add fuel expenses to the projection", async () => {
    const { totalMinor } = await getForecast({
      trips: [{ date: "2026-10-09", distanceMi: 900, fuelGal: 18 }],
      expenses: [{ category: "fuel", amountMinor: 7200 }],
    });

    expect(totalMinor).toBe(73 * 400);
  });

  test("treats the trips of the first day as a week of driving", async () => {
    const { fuelProjection } = await getForecast({
      trips: [{ date: "2027-01-06", distanceMi: 70, fuelGal: 1.4 }],
    });

    expect(fuelProjection.yearlyDistanceMi).toBe(3650);
  });

  test("is not diluted by the months since a back-dated bill", async () => {
    const { amountsMinor } = await getForecast({
      expenses: [
        { category: "service", date: "2026-03-01" },
        { category: "fuel", date: "2026-12-01", amountMinor: 8000 },
      ],
    });

    expect(amountsMinor.fuel).toBe(48000);
  });

  test("is the mean of the fuel expenses without a recent trip", async () => {
    const { amountsMinor } = await getForecast({
      expenses: [{ category: "fuel", date: "2026-12-01", amountMinor: 8000 }],
    });

    expect(amountsMinor.fuel).toBe(48000);
  });
});
