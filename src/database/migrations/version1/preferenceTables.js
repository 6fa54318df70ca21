export const PREFERENCE_TABLES = `
-- The preferences from before a restore or Delete all. The row exists only
-- until that transaction commits or the preferences are rolled back.
CREATE TABLE preferenceSnapshots (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  preferences TEXT NOT NULL
) STRICT;
`;
