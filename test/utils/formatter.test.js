import { createFormatter } from "../../src/utils/formatter";

const buildFormatter = (unitSystem) =>
  createFormatter({ unitSystem, currencySymbol: "$" });

describe("formatQuantity", () => {
  test.each([
    ["us", "distanceMi", 1234.54, "1,234.5 mi"],
    ["metric", "distanceMi", 10, "16.1 km"],
    ["us", "speedKmh", 100, "62 mph"],
    ["metric", "speedMph", 70, "113 km/h"],
    ["us", "volumeGal", 0.2, "0.20 gal"],
    ["uk", "volumeGal", 1, "3.79 L"],
    ["us", "economyMpg", 50, "50 MPG"],
    ["uk", "economyMpg", 50, "60 MPG"],
    ["metric", "economyMpg", 50, "4.7 L/100 km"],
    ["us", "temperatureC", 100, "212 °F"],
    ["us", "pressureKpa", 241, "35 psi"],
    ["us", "moneyMinor", 80, "$0.80"],
    ["us", "fuelPriceMilli", 3799, "$3.799/gal"],
    ["metric", "fuelPriceMilli", 3785, "$1.00/L"],
    ["metric", "costPerMileMinor", 161, "$1.00/km"],
  ])("formats %s %s %d as %s", (unitSystem, quantity, value, expected) => {
    expect(buildFormatter(unitSystem).formatQuantity(quantity, value)).toBe(
      expected,
    );
  });

  test("puts the sign before the currency symbol", () => {
    expect(buildFormatter("us").formatQuantity("moneyMinor", -80)).toBe(
      "-$0.80",
    );
  });

  test.each(["CHF", "zł"])(
    "separates the symbol %s from the amount",
    (currencySymbol) => {
      const formatter = createFormatter({
        unitSystem: "metric",
        currencySymbol,
      });

      expect(formatter.formatQuantity("moneyMinor", 80)).toBe(
        `${currencySymbol}\u00A00.80`,
      );
    },
  );

  test("omits the sign of a value that rounds to zero", () => {
    expect(buildFormatter("us").formatQuantity("volumeGal", -0.001)).toBe(
      "0.00 gal",
    );
  });

  test("formats null as a dash", () => {
    expect(buildFormatter("us").formatQuantity("temperatureC", null)).toBe("–");
  });

  test("formats 0 MPG as a dash in L/100 km", () => {
    expect(buildFormatter("metric").formatQuantity("economyMpg", 0)).toBe("–");
  });
});

test("formatEconomy reads All electric when fuelGal is 0", () => {
  expect(buildFormatter("us").formatEconomy({ mpg: null, fuelGal: 0 })).toBe(
    "All electric",
  );
});

test("a price per liter keeps its three decimals through storage", () => {
  const formatter = buildFormatter("metric");

  const fuelPriceMilli = formatter.convertFromDisplay("fuelPriceMilli", 1.799);

  expect(formatter.formatFieldText("fuelPriceMilli", fuelPriceMilli)).toBe(
    "1.799",
  );
});
