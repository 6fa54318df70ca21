import { upsertRow } from "./rowMapping";

const SERVICE_REMINDER_TABLE = { name: "serviceReminders" };

/** Stores `states` and deletes those of all other parts. */
export const replaceReminderStates = (database, states) =>
  database.transact(async (transaction) => {
    await transaction.run(
      "DELETE FROM serviceReminders WHERE partId NOT IN (SELECT value FROM json_each(?))",
      [JSON.stringify(states.map(({ partId }) => partId))],
    );
    for (const state of states) {
      await upsertRow(transaction, SERVICE_REMINDER_TABLE, state);
    }
  });

export const deleteReminderStatesBetween = (database, { fromAt, toAt }) =>
  database.run("DELETE FROM serviceReminders WHERE at BETWEEN ? AND ?", [
    fromAt,
    toAt,
  ]);

export const listReminderStates = (database) =>
  database.all("SELECT * FROM serviceReminders");
