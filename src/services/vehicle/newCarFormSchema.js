import { z } from "zod";
import {
  buildFuelPriceSchema,
  buildReferenceMpgSchema,
  nicknameSchema,
} from "./carFieldSchemas";

// Earlier hybrids have no CAN diagnostics.
const MIN_MODEL_YEAR = 2003;

const buildYearSchema = (maxYear) => {
  const message = `Enter a year from ${MIN_MODEL_YEAR} to ${maxYear}.`;
  return z
    .string()
    .trim()
    .regex(/^\d{4}$/, message)
    .transform(Number)
    .pipe(z.number().min(MIN_MODEL_YEAR, message).max(maxYear, message));
};

/** Returns the schema of the form that saves a paired car. A model year runs up to one year ahead of `currentYear`. */
export const buildNewCarFormSchema = (formatter, currentYear) =>
  z.object({
    nickname: nicknameSchema,
    year: buildYearSchema(currentYear + 1),
    fuelPriceMilli: buildFuelPriceSchema(formatter),
    referenceMpg: buildReferenceMpgSchema(formatter, { isOptional: true }),
  });
