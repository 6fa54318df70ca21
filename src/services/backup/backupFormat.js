import { z } from "zod";
import { MAX_CALENDAR_DATE } from "../../utils/calendarDates";
import { preferenceSchema } from "../preferences/preferenceSchema";

export const BACKUP_FORMAT = "feathermile-backup";

// About 16 years of one hour of driving a day.
export const MAX_FILE_BYTES = 2e9;
// A sample block takes 0.2 MB; a route would need about 30,000 points to reach this.
export const MAX_VALUE_BYTES = 2e6;
// The format itself nests four levels deep.
export const MAX_NESTING_DEPTH = 8;

export const instantSchema = z.int().min(0).max(Date.parse(MAX_CALENDAR_DATE));
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date <= MAX_CALENDAR_DATE);

/** Returns the preferences that describe this phone, which a restore keeps. */
export const pickDevicePreferences = ({
  adapter,
  hasCompletedOnboarding,
  hasRequestedNotifications,
}) => ({ adapter, hasCompletedOnboarding, hasRequestedNotifications });

/** The preferences in a backup. A restore takes `lastBackupAt` from `createdAt`. */
export const settingsSchema = preferenceSchema.omit({
  adapter: true,
  hasCompletedOnboarding: true,
  hasRequestedNotifications: true,
  lastBackupAt: true,
});

/** The header is every top-level property except `tables`. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().min(1),
  appVersion: z.string(),
  createdAt: instantSchema,
  settings: settingsSchema,
  rowCounts: z.record(z.string(), z.int().min(0)),
  sampleColumns: z.array(z.string()),
});

export const HEADER_KEYS = Object.keys(headerSchema.shape);
