export const REVIEW_TABLES = `
CREATE TABLE weeklyReviews (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  weekStart TEXT NOT NULL CHECK (weekStart IS date(weekStart, '+0 days')),
  tripCount INTEGER NOT NULL CHECK (tripCount > 0),
  distanceMi REAL CHECK (distanceMi >= 0),
  fuelGal REAL CHECK (fuelGal >= 0),
  mpg REAL,
  baselineMpg REAL,
  gallonsSaved REAL,
  moneySavedMinor INTEGER,
  yearlyProjection TEXT,
  causes TEXT NOT NULL,
  accelScore INTEGER CHECK (accelScore BETWEEN 0 AND 100),
  glideScore INTEGER CHECK (glideScore BETWEEN 0 AND 100),
  brakeScore INTEGER CHECK (brakeScore BETWEEN 0 AND 100),
  UNIQUE (carId, weekStart)
) STRICT;
`;
