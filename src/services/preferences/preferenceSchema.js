import { z } from "zod";
import { DISPLAY_UNITS } from "../../utils/displayUnits";
import { buildTextSchema } from "../../utils/fieldSchemas";

export const currencySymbolSchema = buildTextSchema({
  maxLength: 4,
  requiredMessage: "Enter a symbol, such as $, £ or kr.",
}).regex(/^[^\d.,-]\D*$/, "Enter a symbol without digits, such as $, £ or kr.");

export const preferenceSchema = z.object({
  unitSystem: z.enum(Object.keys(DISPLAY_UNITS)).default("us"),
  currencySymbol: currencySymbolSchema.default("$"),
  isVoiceEnabled: z.boolean().default(true),
  isServiceReminderEnabled: z.boolean().default(true),
  isWeeklyReviewReminderEnabled: z.boolean().default(true),
  selectedCarId: z.string().nullable().default(null),
  hasCompletedOnboarding: z.boolean().default(false),
  hasRequestedNotifications: z.boolean().default(false),
  lastBackupAt: z.int().nullable().default(null),
  // The id is valid on this phone only, so backups omit the adapter.
  adapter: z
    .object({ id: z.string(), name: z.string().nullable() })
    .nullable()
    .default(null),
});
