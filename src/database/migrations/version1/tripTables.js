export const TRIP_TABLES = `
CREATE TABLE trips (
  -- Samples reference this integer, which is 35 bytes shorter than the UUID.
  tripKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  routeId TEXT REFERENCES routes (id) ON DELETE SET NULL,
  state TEXT NOT NULL CHECK (state IN ('recording', 'ended', 'interrupted')),
  name TEXT,
  startAt INTEGER NOT NULL,
  endAt INTEGER,
  utcOffsetMin INTEGER NOT NULL,
  -- Calendar dates in the time zone where the trip started.
  localDate TEXT NOT NULL CHECK (localDate IS date(localDate, '+0 days')),
  weekStart TEXT NOT NULL CHECK (weekStart IS date(weekStart, '+0 days')),
  distanceMi REAL CHECK (distanceMi >= 0),
  -- The part of distanceMi during which the fuel rate was known.
  meteredDistanceMi REAL CHECK (meteredDistanceMi >= 0),
  fuelGal REAL CHECK (fuelGal >= 0),
  fuelSource TEXT,
  fuelPriceMilli INTEGER,
  costMinor INTEGER,
  mpg REAL,
  baselineGal REAL,
  evShare REAL CHECK (evShare BETWEEN 0 AND 1),
  avgSpeedMph REAL CHECK (avgSpeedMph >= 0),
  avgAmbientC REAL,
  warmupSec INTEGER,
  acSec INTEGER,
  score INTEGER CHECK (score BETWEEN 0 AND 100),
  accelScore INTEGER CHECK (accelScore BETWEEN 0 AND 100),
  glideScore INTEGER CHECK (glideScore BETWEEN 0 AND 100),
  brakeScore INTEGER CHECK (brakeScore BETWEEN 0 AND 100),
  gentleAccelShare REAL,
  glideShare REAL,
  regenShare REAL,
  hardBrakeCount INTEGER NOT NULL DEFAULT 0,
  -- The part of hardBrakeCount with the cause 'deceleration'.
  decelerationBrakeCount INTEGER NOT NULL DEFAULT 0,
  frictionEnergyKj REAL,
  warmupLossGal REAL,
  coldLossGal REAL,
  acLossGal REAL,
  brakingLossGal REAL,
  speedLossGal REAL,
  gapCount INTEGER NOT NULL DEFAULT 0,
  startLat REAL,
  startLng REAL,
  endLat REAL,
  endLng REAL,
  CHECK (endAt IS NOT NULL OR state = 'recording'),
  CHECK (distanceMi IS NOT NULL OR state = 'recording')
) STRICT;
CREATE INDEX tripsByCarAndStart ON trips (carId, startAt);
CREATE INDEX tripsByCarAndDate ON trips (carId, localDate, startAt);
CREATE INDEX tripsByCarAndWeek ON trips (carId, weekStart, startAt);
CREATE INDEX tripsByRoute ON trips (routeId, carId, startAt);
CREATE INDEX recordingTrips ON trips (state) WHERE state = 'recording';

CREATE TABLE tripGeometries (
  tripId TEXT NOT NULL PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
  routePoints TEXT NOT NULL,
  events TEXT NOT NULL
) STRICT;
`;
