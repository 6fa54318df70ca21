export const HEALTH_TABLES = `
CREATE TABLE batteryReadings (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  tripId TEXT UNIQUE REFERENCES trips (id) ON DELETE SET NULL,
  at INTEGER NOT NULL,
  source TEXT NOT NULL DEFAULT 'trip' CHECK (source IN ('trip', 'moduleCheck')),
  resistanceMOhm REAL CHECK (resistanceMOhm > 0),
  -- Null when the car reported no voltage and current pair.
  stepCount INTEGER CHECK (stepCount >= 0),
  battTempC REAL,
  -- Lower bound of the band of battTempC within which resistances are compared.
  temperatureBandC INTEGER,
  moduleType TEXT CHECK (moduleType IN ('block', 'cell')),
  moduleVoltages TEXT,
  weakModuleIndex INTEGER CHECK (weakModuleIndex >= 0),
  CHECK (moduleType IS NOT NULL OR moduleVoltages IS NULL),
  CHECK (moduleVoltages IS NOT NULL OR weakModuleIndex IS NULL)
) STRICT;
CREATE INDEX resistanceReadingsByCar ON batteryReadings (carId, at)
  WHERE resistanceMOhm IS NOT NULL;
CREATE INDEX resistanceReadingsByBand
  ON batteryReadings (carId, temperatureBandC, at)
  WHERE resistanceMOhm IS NOT NULL;
CREATE INDEX moduleReadingsByCar ON batteryReadings (carId, source, at)
  WHERE moduleVoltages IS NOT NULL;
CREATE INDEX weakModuleReadingsByCar ON batteryReadings (carId, at)
  WHERE weakModuleIndex IS NOT NULL;

CREATE TABLE diagnosticSnapshots (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  codes TEXT NOT NULL,
  failedEcus TEXT NOT NULL,
  milOn INTEGER CHECK (milOn IN (0, 1)),
  readiness TEXT
) STRICT;
CREATE INDEX diagnosticSnapshotsByCar ON diagnosticSnapshots (carId, at);

CREATE TABLE conditionReadings (
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL
    CHECK (kind IN ('misfire', 'emissions', 'tirePressure', 'brake', 'coolant')),
  -- A key of CONDITION_SERIES: one measure within the kind, such as one tire.
  series TEXT NOT NULL,
  value REAL NOT NULL,
  unit TEXT NOT NULL,
  PRIMARY KEY (carId, series, at)
) STRICT;
`;
