import * as fc from "fast-check";
import { decodeVin } from "../../../src/services/vehicle/vinDecoder";

const OTHER_MAKE = { make: null, model: null, year: null, powertrain: null };

test.each([
  ["JTDKN3DU0C1000001", "toyota", "Prius", 2012, "hybrid"],
  ["JTHKD5BH0D2000001", "lexus", "CT 200h", 2013, "hybrid"],
  ["2T1BURHE0EC000001", "toyota", "Corolla", 2014, "gas"],
])("decodes %s as a %s %s", (vin, make, model, year, powertrain) => {
  expect(decodeVin(vin)).toEqual({ make, model, year, powertrain });
});

test.each([
  ["JTDKN3DP0C1000001", "JTDKN3DU0C1000001"],
  ["JTDKARFP0H3000001", "JTDKARFU0H3000001"],
  ["JTDACACU0P3000001", "JTDACAAU0P3000001"],
])("tells the plug-in %s from the hybrid %s", (plugInVin, hybridVin) => {
  expect(decodeVin(plugInVin).powertrain).toBe("plugIn");
  expect(decodeVin(hybridVin).powertrain).toBe("hybrid");
});

test("subtracts 30 years when position 7 is a digit", () => {
  expect(decodeVin("4T1BG22K0VU000001").year).toBe(1997);
});

test("returns a model without a year when position 10 is 0", () => {
  expect(decodeVin("JTDKN36U001000001")).toMatchObject({
    model: "Prius",
    year: null,
  });
});

test.each([
  ["JTDZZZZZ0V3000001", "toyota"],
  ["LVGZZZZZ0V3000001", "toyota"],
  ["JTHZZZZZ0V3000001", "lexus"],
])("keeps make and year of the unlisted pattern %s", (vin, make) => {
  expect(decodeVin(vin)).toEqual({ ...OTHER_MAKE, make, year: 2027 });
});

test.each([
  ["a Ford", "3FA6P0LU0HR000001"],
  ["a Subaru from the plant of the Toyota 86", "JF1GPAA60EH000001"],
  ["a Japanese frame number", "NHP10-1234567"],
  ["a VIN with the letter O", "JTDKN3DUOC1000001"],
  ["null", null],
])("returns no make for %s", (description, vin) => {
  expect(decodeVin(vin)).toEqual(OTHER_MAKE);
});

test("ignores case and surrounding spaces", () => {
  expect(decodeVin(" jtdkn3du0c1000001\n").model).toBe("Prius");
});

test("returns a model and a powertrain together or not at all", () => {
  const anyVin = fc.oneof(
    fc.string(),
    fc.stringMatching(/^JT[DHM][A-HJ-NPR-Z0-9]{14}$/),
  );

  fc.assert(
    fc.property(anyVin, (vin) => {
      const { model, powertrain } = decodeVin(vin);
      expect(model === null).toBe(powertrain === null);
    }),
    { seed: 1 },
  );
});
