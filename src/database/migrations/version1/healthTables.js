export const HEALTH_TABLES = `
CREATE TABLE batteryReadings (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  tripId TEXT UNIQUE REFERENCES trips (id) ON DELETE SET NULL,
  at INTEGER NOT NULL,
  resistanceMOhm REAL,
  stepCount INTEGER,
  battTempC REAL,
  moduleVoltages TEXT,
  weakModuleIndex INTEGER
) STRICT;
CREATE INDEX batteryReadingsByCar ON batteryReadings (carId, at);
`;
