import {
  calculateFuelRateLph,
  createFuelRateDeriver,
} from "../../../../src/services/obd/signals/fuelRate";

// 14.7 g/s of air burns 1 g/s of gasoline, which weighs 745 g/L.
const RUNNING_ENGINE = { rpm: 1500, mafGps: 14.7 };
const LPH_PER_GPS = 3600 / 745;

describe("calculateFuelRateLph", () => {
  test.each([
    ["a mass rate", { rpm: 1500, fuelRateGps: 2 }, 2 * LPH_PER_GPS],
    ["a volume rate", { rpm: 1500, fuelRateLph: 3.5 }, 3.5],
    ["air flow", RUNNING_ENGINE, LPH_PER_GPS],
    [
      "a rich mixture",
      { ...RUNNING_ENGINE, commandedLambda: 0.8 },
      1.25 * LPH_PER_GPS,
    ],
    ["fuel cut", { ...RUNNING_ENGINE, measuredLambda: 1.23 }, 0],
    ["a stopped engine", { rpm: 0, mafGps: 0.45 }, 0],
  ])("returns the rate for %s", (_, inputs, expectedLph) => {
    expect(calculateFuelRateLph(inputs)).toBeCloseTo(expectedLph, 6);
  });

  test.each([
    { rpm: null, mafGps: 5 },
    { rpm: 0, mafGps: null },
    { rpm: 1500, fuelRateGps: null },
  ])("returns null for %j", (inputs) => {
    expect(calculateFuelRateLph(inputs)).toBeNull();
  });
});

describe("createFuelRateDeriver", () => {
  test("gates air flow with the rpm of an earlier reading", () => {
    const deriveFuelRate = createFuelRateDeriver();
    deriveFuelRate({ rpm: 0 }, 0);

    expect(deriveFuelRate({ mafGps: 0.18 }, 250)).toEqual({ fuelRateLph: 0 });
  });

  test("returns null when the last rpm is 2 s old", () => {
    const deriveFuelRate = createFuelRateDeriver();
    deriveFuelRate({ rpm: 1500 }, 0);

    expect(deriveFuelRate({ mafGps: 5 }, 2000)).toEqual({ fuelRateLph: null });
  });

  test("adds no fuel rate to a reading without a fuel source", () => {
    expect(createFuelRateDeriver()({ rpm: 0, measuredLambda: 1 }, 0)).toEqual({
      rpm: 0,
    });
  });
});
