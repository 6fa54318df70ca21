export const CAR_TABLES = `
CREATE TABLE cars (
  id TEXT NOT NULL PRIMARY KEY,
  vin TEXT UNIQUE CHECK (length(vin) = 17),
  make TEXT NOT NULL CHECK (make IN ('toyota', 'lexus')),
  model TEXT NOT NULL,
  year INTEGER NOT NULL,
  nickname TEXT NOT NULL,
  fuelPriceMilli INTEGER NOT NULL CHECK (fuelPriceMilli > 0),
  tankGal REAL CHECK (tankGal > 0),
  -- Overrides the combined MPG of the model table when not null.
  referenceMpg REAL CHECK (referenceMpg > 0),
  family TEXT NOT NULL CHECK (family IN ('gen2', 'gen3', 'tnga', 'standard')),
  capabilities TEXT,
  createdAt INTEGER NOT NULL
) STRICT;
`;
