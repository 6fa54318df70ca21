import { buildQuantitySchema, buildTextSchema } from "../../utils/fieldSchemas";

export const nicknameSchema = buildTextSchema({
  maxLength: 40,
  requiredMessage: "Give your car a name.",
});

// The upper limit admits currencies in which a gallon costs tens of thousands.
export const buildFuelPriceSchema = (formatter) =>
  buildQuantitySchema(formatter, "fuelPriceMilli", {
    min: 10,
    max: 100_000_000,
  });

export const buildReferenceMpgSchema = (formatter, { isOptional }) =>
  buildQuantitySchema(formatter, "economyMpg", {
    min: 10,
    max: 100,
    isOptional,
  });

export const buildTankSizeSchema = (formatter) =>
  buildQuantitySchema(formatter, "volumeGal", {
    min: 5,
    max: 40,
    isOptional: true,
  });

export const buildOdometerSchema = (formatter, { isOptional }) =>
  buildQuantitySchema(formatter, "distanceMi", {
    min: 0,
    max: 999_999,
    fractionDigits: 0,
    isOptional,
  });
