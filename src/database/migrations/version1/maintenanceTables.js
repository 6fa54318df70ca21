export const MAINTENANCE_TABLES = `
CREATE TABLE odometerReadings (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  odometerMi REAL NOT NULL CHECK (odometerMi >= 0),
  source TEXT NOT NULL CHECK (source IN ('car', 'driver'))
) STRICT;
CREATE INDEX odometerReadingsByCar ON odometerReadings (carId, date, at);

CREATE TABLE serviceRecords (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  odometerMi REAL,
  costMinor INTEGER,
  note TEXT NOT NULL
) STRICT;
`;
