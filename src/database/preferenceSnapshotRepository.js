export const savePreferenceSnapshot = (database, values) =>
  database.run(
    "INSERT OR REPLACE INTO preferenceSnapshots (id, preferences) VALUES (1, ?)",
    [JSON.stringify(values)],
  );

/** Returns the saved preference values, or null. */
export const getPreferenceSnapshot = async (database) => {
  const row = await database.get(
    "SELECT preferences FROM preferenceSnapshots WHERE id = 1",
  );
  return row ? JSON.parse(row.preferences) : null;
};

export const deletePreferenceSnapshot = (database) =>
  database.run("DELETE FROM preferenceSnapshots");
