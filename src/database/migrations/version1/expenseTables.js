export const EXPENSE_TABLES = `
CREATE TABLE expenses (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  serviceRecordId TEXT UNIQUE REFERENCES serviceRecords (id) ON DELETE CASCADE,
  category TEXT NOT NULL
    CHECK (category IN ('fuel', 'insurance', 'service', 'tax', 'other')),
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  amountMinor INTEGER NOT NULL CHECK (amountMinor >= 0),
  -- The months that a premium or tax pays for. Null for a one-off payment.
  coveredMonthCount INTEGER CHECK (coveredMonthCount BETWEEN 1 AND 24),
  note TEXT NOT NULL,
  CHECK (coveredMonthCount IS NULL OR category IN ('insurance', 'tax')),
  CHECK (serviceRecordId IS NULL OR category = 'service')
) STRICT;
CREATE INDEX expensesByCar ON expenses (carId, date);
CREATE INDEX expensesByCategory ON expenses (carId, category, date);
`;
