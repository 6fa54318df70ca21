export const REVIEW_TABLES = `
CREATE TABLE weeklyReviews (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  weekStart TEXT NOT NULL CHECK (weekStart IS date(weekStart, '+0 days')),
  mpg REAL,
  baselineMpg REAL,
  gallonsSaved REAL,
  moneySavedMinor INTEGER,
  yearlyProjection TEXT,
  causes TEXT NOT NULL,
  UNIQUE (carId, weekStart)
) STRICT;
`;
