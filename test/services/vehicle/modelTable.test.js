import vinPatterns from "../../../src/assets/data/vinPatterns.json";
import {
  getModelProfile,
  listSupportedModels,
} from "../../../src/services/vehicle/modelTable";

const getToyotaProfile = (model, year, family = "gen3") =>
  getModelProfile({ make: "toyota", model, year, family });

describe("listSupportedModels", () => {
  test("includes every full hybrid that a VIN can decode to", () => {
    const hybrids = vinPatterns.models
      .filter(({ powertrain }) => powertrain === "hybrid")
      .map(({ make, model }) => expect.objectContaining({ make, model }));

    expect(listSupportedModels()).toEqual(expect.arrayContaining(hybrids));
  });

  test("starts the Prius in 2004, its first year with CAN diagnostics", () => {
    expect(
      listSupportedModels().find(({ model }) => model === "Prius").yearFrom,
    ).toBe(2004);
  });
});

describe("getModelProfile", () => {
  test("converts the row of a 2012 Prius: 3,075 + 300 lb and 46 mph", () => {
    expect(getToyotaProfile("Prius", 2012)).toMatchObject({
      combinedMpg: 48,
      tankGal: 11.9,
      massKg: 1531,
      maxEngineOffSpeedKmh: expect.closeTo(74.03),
      regenLimitKw: 25,
      canGlide: true,
    });
  });

  test("takes the nearest row for a year outside the table", () => {
    expect(getToyotaProfile("Prius c", 2025).combinedMpg).toBe(46);
  });

  test("returns a null combinedMpg for a model without an EPA rating", () => {
    expect(getToyotaProfile("Yaris Hybrid", 2014).combinedMpg).toBeNull();
  });

  test("limits the 144 V pack of a Prius c to 15 kW", () => {
    expect(getToyotaProfile("Prius c", 2014).regenLimitKw).toBe(15);
  });

  test("marks a truck whose engine rarely stops as unable to glide", () => {
    expect(getToyotaProfile("Tundra Hybrid", 2023, "tnga").canGlide).toBe(
      false,
    );
  });

  test("marks an engine-off speed as estimated only where no source confirms it", () => {
    expect(getToyotaProfile("Prius v", 2016).estimatedFields).toContain(
      "maxEngineOffSpeedKmh",
    );
    expect(getToyotaProfile("Prius", 2012).estimatedFields).not.toContain(
      "maxEngineOffSpeedKmh",
    );
  });

  test("gives an unlisted model the 68 mph of its family and no rating", () => {
    expect(getToyotaProfile("Noah Hybrid", 2023, "tnga")).toMatchObject({
      combinedMpg: null,
      tankGal: null,
      maxEngineOffSpeedKmh: expect.closeTo(109.44),
    });
  });
});
