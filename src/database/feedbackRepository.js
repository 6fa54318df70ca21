import { insertRow, selectRows, updateRow } from "./rowMapping";

const FEEDBACK_TABLE = { name: "feedback" };

export const insertFeedback = (database, feedback) =>
  insertRow(database, FEEDBACK_TABLE, feedback);

export const markFeedbackSent = (database, id, sentAt) =>
  updateRow(database, FEEDBACK_TABLE, id, { sentAt });

/** Returns the latest `limit` entries, newest first. */
export const listRecentFeedback = (database, limit) =>
  selectRows(
    database,
    FEEDBACK_TABLE,
    "SELECT * FROM feedback ORDER BY createdAt DESC, rowid DESC LIMIT ?",
    [limit],
  );

/** Returns the entries that have not been sent, oldest first. */
export const listPendingFeedback = (database) =>
  selectRows(
    database,
    FEEDBACK_TABLE,
    `SELECT id, text, appVersion, createdAt FROM feedback
     WHERE sentAt IS NULL ORDER BY createdAt, rowid`,
  );
