import { z } from "zod";
import { MAX_AMOUNT_MINOR } from "../../constants/expenseCategories";
import {
  buildNumberSchema,
  buildQuantitySchema,
  buildTextSchema,
  formDateSchema,
} from "../../utils/fieldSchemas";
import { buildOdometerSchema } from "../vehicle/carFieldSchemas";

export const padWearFormSchema = z.object({
  wearPct: buildNumberSchema({ min: 0, max: 100, ignoredText: "%" }),
});

export const buildOdometerFormSchema = (formatter) =>
  z.object({
    odometerMi: buildOdometerSchema(formatter, { isOptional: false }),
  });

export const buildPartFormSchema = (formatter) =>
  z.object({
    name: buildTextSchema({
      maxLength: 60,
      requiredMessage: "Name the part or the job.",
    }),
    intervalMi: buildQuantitySchema(formatter, "distanceMi", {
      min: 1_000,
      max: 300_000,
      fractionDigits: 0,
      isOptional: true,
    }),
    intervalMonths: buildNumberSchema({ min: 1, max: 240, isOptional: true }),
    dueDateOverride: formDateSchema.nullable(),
    dueOdometerOverrideMi: buildOdometerSchema(formatter, { isOptional: true }),
  });

export const buildServiceFormSchema = (formatter, todayDate) =>
  z.object({
    partId: z.string("Choose what was done.").nullable(),
    date: formDateSchema.refine(
      (date) => date <= todayDate,
      "Choose today or an earlier day.",
    ),
    odometerMi: buildOdometerSchema(formatter, { isOptional: true }),
    costMinor: buildQuantitySchema(formatter, "moneyMinor", {
      min: 0,
      max: MAX_AMOUNT_MINOR,
      isOptional: true,
    }),
    note: buildTextSchema({ maxLength: 400 }),
  });
