export const SAMPLE_TABLES = `
-- Signal columns hold scaled integers; sampleRepository.js has the scales.
CREATE TABLE samples (
  tripKey INTEGER NOT NULL REFERENCES trips (tripKey) ON DELETE CASCADE,
  t INTEGER NOT NULL,
  speedKmh INTEGER,
  rpm INTEGER,
  engineOn INTEGER,
  coolantC INTEGER,
  socPct INTEGER,
  fuelRateLph INTEGER,
  battCurrentA INTEGER,
  battVoltageV INTEGER,
  battTempC INTEGER,
  brakePressure INTEGER,
  pedalPct INTEGER,
  ambientC INTEGER,
  acOn INTEGER,
  lat INTEGER,
  lng INTEGER,
  isGap INTEGER NOT NULL,
  hardBrakeEvent INTEGER,
  PRIMARY KEY (tripKey, t)
) STRICT, WITHOUT ROWID;

-- The recorder's state as of the latest stored sample, from which the trip is
-- closed. A row exists only while its trip is recording.
CREATE TABLE tripCheckpoints (
  tripId TEXT NOT NULL PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
  endT INTEGER NOT NULL,
  totals TEXT NOT NULL,
  healthResult TEXT NOT NULL
) STRICT;
`;
