// Bounds the size of the JSON parameter of one statement.
const MAX_ROWS_PER_INSERT = 500;
const TRIP_KEY_SQL = "(SELECT tripKey FROM trips WHERE id = ?)";

const createScaledCodec = (scale) => ({
  encode: (value) => Math.round(value * scale),
  decode: (integer) => integer / scale,
});

const createEnumCodec = (values) => ({
  encode: (value) => values.indexOf(value),
  decode: (index) => values[index],
});

const BOOLEAN_CODEC = createEnumCodec([false, true]);

// Stored rows and backups depend on these scales and on the order of the enum values.
const COLUMN_CODECS = {
  t: createScaledCodec(1),
  speedKmh: createScaledCodec(1),
  rpm: createScaledCodec(1),
  engineOn: BOOLEAN_CODEC,
  coolantC: createScaledCodec(1),
  socPct: createScaledCodec(10),
  fuelRateLph: createScaledCodec(1000),
  battCurrentA: createScaledCodec(100),
  battVoltageV: createScaledCodec(100),
  battTempC: createScaledCodec(10),
  brakePressure: createScaledCodec(1),
  pedalPct: createScaledCodec(10),
  ambientC: createScaledCodec(1),
  acOn: BOOLEAN_CODEC,
  lat: createScaledCodec(1e6),
  lng: createScaledCodec(1e6),
  isGap: BOOLEAN_CODEC,
  hardBrakeEvent: createEnumCodec(["deceleration", "regenLimit", "escalation"]),
};

const COLUMNS = Object.keys(COLUMN_CODECS);

const INSERT_SQL = `
  INSERT OR REPLACE INTO samples (tripKey, ${COLUMNS.join(", ")})
  SELECT ${TRIP_KEY_SQL}, ${COLUMNS.map((_, index) => `value ->> ${index}`).join(", ")}
  FROM json_each(?)`;

const encodeSample = (sample) =>
  COLUMNS.map((column) => {
    const value = sample[column] ?? null;
    return value === null ? null : COLUMN_CODECS[column].encode(value);
  });

const decodeSample = (row) => {
  const sample = {};
  for (const column of COLUMNS) {
    const value = row[column];
    sample[column] =
      value === null ? null : COLUMN_CODECS[column].decode(value);
  }
  return sample;
};

/** Stores `samples` under the trip `tripId`, replacing any with the same `t`. */
export const insertSamples = async (database, tripId, samples) => {
  for (let start = 0; start < samples.length; start += MAX_ROWS_PER_INSERT) {
    const rows = samples
      .slice(start, start + MAX_ROWS_PER_INSERT)
      .map(encodeSample);
    await database.run(INSERT_SQL, [tripId, JSON.stringify(rows)]);
  }
};

/** Returns the samples of the trip `tripId` in time order. */
export const listSamples = async (database, tripId) => {
  const rows = await database.all(
    `SELECT * FROM samples WHERE tripKey = ${TRIP_KEY_SQL} ORDER BY t`,
    [tripId],
  );
  return rows.map(decodeSample);
};

export const deleteSamplesAfter = (database, tripId, t) =>
  database.run(
    `DELETE FROM samples WHERE tripKey = ${TRIP_KEY_SQL} AND t > ?`,
    [tripId, t],
  );
