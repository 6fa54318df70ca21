export const EXPENSE_TABLES = `
CREATE TABLE expenses (
  id TEXT NOT NULL PRIMARY KEY,
  carId TEXT NOT NULL REFERENCES cars (id) ON DELETE CASCADE,
  serviceRecordId TEXT UNIQUE REFERENCES serviceRecords (id) ON DELETE CASCADE,
  category TEXT NOT NULL
    CHECK (category IN ('fuel', 'insurance', 'service', 'tax', 'other')),
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  amountMinor INTEGER NOT NULL,
  coveredMonthCount INTEGER CHECK (coveredMonthCount > 0),
  note TEXT NOT NULL
) STRICT;
CREATE INDEX expensesByCar ON expenses (carId, date);
`;
