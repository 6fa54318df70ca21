export const MAINTENANCE_TABLES = `
-- A part's last service is its latest row in serviceRecords.
CREATE TABLE wearParts (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  -- Identifies a default part; null for a part that the driver added.
  templateKey TEXT,
  name TEXT NOT NULL,
  intervalMi REAL CHECK (intervalMi > 0),
  intervalMonths INTEGER CHECK (intervalMonths BETWEEN 1 AND 240),
  -- The overrides replace the intervals until a service after dueOverrideSetAt.
  dueDateOverride TEXT
    CHECK (dueDateOverride IS date(dueDateOverride, '+0 days')),
  dueOdometerOverrideMi REAL CHECK (dueOdometerOverrideMi >= 0),
  dueOverrideSetAt INTEGER,
  -- The wear that the driver entered at wearSetAt.
  wearPct REAL CHECK (wearPct BETWEEN 0 AND 100),
  wearSetAt INTEGER,
  CHECK (dueOverrideSetAt IS NOT NULL
    OR (dueDateOverride IS NULL AND dueOdometerOverrideMi IS NULL)),
  CHECK ((wearPct IS NULL) = (wearSetAt IS NULL)),
  UNIQUE (carId, templateKey)
) STRICT;

CREATE TABLE serviceRecords (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  partId TEXT REFERENCES wearParts (id) ON DELETE SET NULL,
  -- A copy of the part's name, which outlives the part.
  partName TEXT,
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  -- An instant on that date, which orders the service among the day's trips.
  at INTEGER NOT NULL,
  odometerMi REAL CHECK (odometerMi >= 0),
  costMinor INTEGER CHECK (costMinor >= 0),
  note TEXT NOT NULL
) STRICT;
CREATE INDEX serviceRecordsByCar ON serviceRecords (carId, date, at);
CREATE INDEX serviceRecordsByPart ON serviceRecords (partId, date, at);

CREATE TABLE odometerReadings (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  serviceRecordId TEXT UNIQUE REFERENCES serviceRecords (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  odometerMi REAL NOT NULL CHECK (odometerMi >= 0),
  source TEXT NOT NULL CHECK (source IN ('car', 'driver'))
) STRICT;
CREATE INDEX odometerReadingsByDate ON odometerReadings (carId, date, at);
CREATE INDEX odometerReadingsByTime ON odometerReadings (carId, at);

-- The reminder of each part's current due cycle, so that it fires only once.
CREATE TABLE serviceReminders (
  partId TEXT NOT NULL PRIMARY KEY REFERENCES wearParts (id) ON DELETE CASCADE,
  cycleKey TEXT NOT NULL,
  at INTEGER NOT NULL
) STRICT;
`;
