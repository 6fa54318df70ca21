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

-- What closing an interrupted trip needs and its samples do not hold.
-- A row exists only while its trip is recording.
CREATE TABLE tripCheckpoints (
  tripId TEXT NOT NULL PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
  healthResult TEXT NOT NULL
) STRICT;
`;
