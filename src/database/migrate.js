import { UserError } from "../utils/userError";
import { CAR_TABLES } from "./migrations/version1/carTables";
import { EXPENSE_TABLES } from "./migrations/version1/expenseTables";
import { FEEDBACK_TABLES } from "./migrations/version1/feedbackTables";
import { HEALTH_TABLES } from "./migrations/version1/healthTables";
import { MAINTENANCE_TABLES } from "./migrations/version1/maintenanceTables";
import { PLACE_TABLES } from "./migrations/version1/placeTables";
import { PREFERENCE_TABLES } from "./migrations/version1/preferenceTables";
import { REVIEW_TABLES } from "./migrations/version1/reviewTables";
import { SAMPLE_TABLES } from "./migrations/version1/sampleTables";
import { TRIP_TABLES } from "./migrations/version1/tripTables";
import { USAGE_TABLES } from "./migrations/version1/usageTables";

// MIGRATIONS[n] upgrades version n to n + 1. A released entry never changes.
const MIGRATIONS = [
  [
    CAR_TABLES,
    PLACE_TABLES,
    TRIP_TABLES,
    USAGE_TABLES,
    SAMPLE_TABLES,
    REVIEW_TABLES,
    HEALTH_TABLES,
    MAINTENANCE_TABLES,
    EXPENSE_TABLES,
    FEEDBACK_TABLES,
    PREFERENCE_TABLES,
  ].join(""),
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the migrations up to `targetVersion` and commits `PRAGMA user_version` with them. */
export const migrateDatabase = (database, targetVersion = SCHEMA_VERSION) =>
  database.transact(async (transaction) => {
    const { user_version: storedVersion } = await transaction.get(
      "PRAGMA user_version",
    );
    if (storedVersion > SCHEMA_VERSION) {
      throw new UserError(
        "Your data was saved by a newer version of Feathermile. Update the app to open it.",
      );
    }
    for (let version = storedVersion; version < targetVersion; version += 1) {
      await transaction.exec(MIGRATIONS[version]);
      await transaction.exec(`PRAGMA user_version = ${version + 1}`);
    }
  });
