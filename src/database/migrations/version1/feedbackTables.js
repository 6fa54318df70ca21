export const FEEDBACK_TABLES = `
CREATE TABLE feedback (
  id TEXT NOT NULL PRIMARY KEY,
  text TEXT NOT NULL,
  appVersion TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  sentAt INTEGER
) STRICT;
`;
