import { getOverview } from "./getOverview";

const listTotals = ({ months }) => months.map(({ totalMinor }) => totalMinor);

test("returns null for a car without expenses or trips", async () => {
  expect(await getOverview({})).toBeNull();
});

test("lists at most the last 12 calendar months", async () => {
  const { months } = await getOverview({ expenses: [{ date: "2024-05-01" }] });

  expect(months).toHaveLength(12);
  expect(months[0].monthStart).toBe("2026-02-01");
});

test("lists the current month when every record is dated after it", async () => {
  const overview = await getOverview({ trips: [{ date: "2027-03-01" }] });

  expect(listTotals(overview)).toEqual([0]);
});

test("spreads a premium over the months that it covers", async () => {
  const overview = await getOverview({
    expenses: [
      {
        category: "insurance",
        date: "2026-10-20",
        amountMinor: 30000,
        coveredMonthCount: 3,
      },
    ],
  });

  expect(listTotals(overview)).toEqual([10000, 10000, 10000, 0]);
});

test("counts a premium paid before the listed months that still covers them", async () => {
  const overview = await getOverview({
    expenses: [
      {
        category: "tax",
        date: "2024-04-01",
        amountMinor: 24000,
        coveredMonthCount: 24,
      },
    ],
  });

  expect(listTotals(overview).slice(0, 3)).toEqual([1000, 1000, 0]);
});

test("starts a renewal that is paid early after the premium it renews", async () => {
  const overview = await getOverview({
    expenses: ["2026-10-03", "2026-12-28"].map((date) => ({
      category: "insurance",
      date,
      amountMinor: 30000,
      coveredMonthCount: 3,
    })),
  });

  expect(listTotals(overview)).toEqual([10000, 10000, 10000, 10000]);
});

describe("a service dated months before the first fuel record", () => {
  // 10 mi a day for 311 days, 60 mi of them in January.
  const records = {
    expenses: [{ category: "service", date: "2026-03-01", amountMinor: 8900 }],
    trips: [{ date: "2027-01-02", costMinor: 1200 }],
    odometerMiByDate: { "2026-03-01": 50000, "2027-01-06": 53110 },
  };

  test("does not dilute the average month", async () => {
    expect((await getOverview(records)).averageMonth.totalMinor).toBe(1200);
  });

  test("does not dilute the cost per mile", async () => {
    const { averageMonth } = await getOverview(records);

    expect(averageMonth.costPerMileMinor).toBe(1200 / 60);
  });

  test("gives the months without fuel records no cost per mile", async () => {
    const { months } = await getOverview(records);

    expect(months.at(-2).costPerMileMinor).toBeNull();
  });
});

test("averages the listed months", async () => {
  const { averageMonth } = await getOverview({
    expenses: [{ date: "2026-11-10", amountMinor: 9000 }],
  });

  expect(averageMonth.totalMinor).toBe(3000);
});

test("compares the last complete month with the one before", async () => {
  const { monthlyChange } = await getOverview({
    expenses: [
      { date: "2026-11-10", amountMinor: 9000 },
      { date: "2026-12-10", amountMinor: 6500 },
      { date: "2027-01-02", amountMinor: 50000 },
    ],
  });

  expect(monthlyChange).toEqual({
    monthStart: "2026-12-01",
    previousMonthStart: "2026-11-01",
    differenceMinor: -2500,
  });
});

describe("fuel", () => {
  test("is the cost of the trips without a fuel expense", async () => {
    const { months } = await getOverview({
      trips: [{ date: "2027-01-02" }, { date: "2027-01-03" }],
    });

    expect(months[0]).toMatchObject({
      amountsMinor: { fuel: 160 },
      estimatedFuelMinor: 160,
    });
  });

  test("adds only the trips outside the span of the fuel expenses", async () => {
    const { months } = await getOverview({
      expenses: [
        { category: "fuel", date: "2027-01-02", amountMinor: 3000 },
        { category: "fuel", date: "2027-01-04", amountMinor: 2000 },
      ],
      trips: [1, 2, 3, 4, 5].map((day) => ({ date: `2027-01-0${day}` })),
    });

    expect(months[0].amountsMinor.fuel).toBe(80 + 3000 + 2000 + 80);
  });
});

describe("cost per mile", () => {
  test("is null without any distance", async () => {
    const { averageMonth } = await getOverview({ expenses: [{}] });

    expect(averageMonth.costPerMileMinor).toBeNull();
  });

  test("divides by recorded miles without an odometer", async () => {
    const { averageMonth } = await getOverview({
      expenses: [{ amountMinor: 920 }],
      trips: [{ date: "2027-01-02" }],
    });

    expect(averageMonth).toMatchObject({
      costPerMileMinor: 100,
      odometerDistanceMi: 0,
    });
  });

  test("omits the months after the last known mile", async () => {
    const { averageMonth } = await getOverview({
      expenses: ["2026-10-15", "2026-11-15", "2026-12-15"].map((date) => ({
        category: "fuel",
        date,
        amountMinor: 8000,
      })),
      odometerMiByDate: { "2026-09-30": 50000, "2026-10-31": 51000 },
    });

    expect(averageMonth.costPerMileMinor).toBe(8);
  });

  test("omits the months before the first known mile", async () => {
    const { averageMonth } = await getOverview({
      expenses: [{ date: "2026-06-01", amountMinor: 50000 }],
      trips: [{ date: "2027-01-02" }],
    });

    expect(averageMonth.costPerMileMinor).toBe(8);
  });
});

describe("distance", () => {
  test("divides the miles between two odometer readings by day", async () => {
    const { months } = await getOverview({
      trips: [{ date: "2026-12-25" }],
      odometerMiByDate: { "2026-12-21": 50000, "2027-01-05": 50150 },
    });

    expect(months.map(({ distanceMi }) => distanceMi)).toEqual([100, 50]);
  });

  test("adds the trips after the last odometer reading", async () => {
    const { months } = await getOverview({
      trips: [{ date: "2027-01-02" }, { date: "2027-01-05" }],
      odometerMiByDate: { "2027-01-01": 50000, "2027-01-03": 50070 },
    });

    expect(months[0]).toMatchObject({ distanceMi: 80, odometerDistanceMi: 70 });
  });

  test.each([2561, 35610])(
    "ignores %d, mistyped for 25610, between correct readings",
    async (odometerMi) => {
      const { months } = await getOverview({
        trips: [{ date: "2026-10-15" }],
        odometerMiByDate: {
          "2026-09-30": 25000,
          "2026-10-31": 25310,
          "2026-11-30": odometerMi,
          "2026-12-31": 25920,
          "2027-01-06": 25980,
        },
      });

      expect(months.map(({ distanceMi }) => distanceMi)).toEqual([
        310, 300, 310, 60,
      ]);
    },
  );

  test.each([5007, 500700])(
    "uses recorded miles when 50000 is followed by the mistyped reading %d",
    async (odometerMi) => {
      const { months } = await getOverview({
        trips: [{ date: "2027-01-02" }],
        odometerMiByDate: { "2027-01-01": 50000, "2027-01-03": odometerMi },
      });

      expect(months[0].distanceMi).toBe(10);
    },
  );
});
