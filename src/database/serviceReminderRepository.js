import { upsertRow } from "./rowMapping";

const SERVICE_REMINDER_TABLE = { name: "serviceReminders" };

export const saveReminderState = (database, state) =>
  upsertRow(database, SERVICE_REMINDER_TABLE, state);

export const deleteReminderState = (database, partId) =>
  database.run("DELETE FROM serviceReminders WHERE partId = ?", [partId]);

export const listReminderStates = (database) =>
  database.all("SELECT * FROM serviceReminders");
