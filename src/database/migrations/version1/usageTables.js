// 30 days. Stored rows depend on this value.
export const USAGE_PERIOD_MS = 2_592_000_000;

// One day. Bounds startAt in a search by midpoint, so that the index applies.
export const MAX_HALF_TRIP_MS = 86_400_000;

/** Returns the statements that recalculate the period of the trigger's `row`. */
const buildPeriodUpdate = (row) => {
  const fromAt = `(${row}.startAt + ${row}.endAt) / 2 / ${USAGE_PERIOD_MS} * ${USAGE_PERIOD_MS}`;
  const toAt = `${fromAt} + ${USAGE_PERIOD_MS - 1}`;
  return `
    DELETE FROM usagePeriods WHERE carId = ${row}.carId AND startAt = ${fromAt};
    INSERT INTO usagePeriods
    SELECT carId, ${fromAt}, TOTAL(distanceMi), TOTAL(frictionEnergyKj) FROM trips
    WHERE carId = ${row}.carId AND startAt BETWEEN ${fromAt} - ${MAX_HALF_TRIP_MS} AND ${toAt}
      AND (startAt + endAt) / 2 BETWEEN ${fromAt} AND ${toAt}
    GROUP BY carId;`;
};

export const USAGE_TABLES = `
-- Totals of the finished trips whose midpoint lies in each period, so that the
-- odometer and pad wear do not read years of trips. Only the triggers write it.
CREATE TABLE usagePeriods (
  carId TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  distanceMi REAL NOT NULL,
  frictionEnergyKj REAL NOT NULL,
  PRIMARY KEY (carId, startAt)
) STRICT;

CREATE TRIGGER addTripUsage AFTER INSERT ON trips
BEGIN ${buildPeriodUpdate("NEW")} END;

CREATE TRIGGER removeTripUsage AFTER DELETE ON trips
BEGIN ${buildPeriodUpdate("OLD")} END;

CREATE TRIGGER replaceTripUsage
AFTER UPDATE OF carId, startAt, endAt, distanceMi, frictionEnergyKj ON trips
BEGIN ${buildPeriodUpdate("OLD")} ${buildPeriodUpdate("NEW")} END;

-- Covers the trips that sumTripUsage reads outside whole periods.
CREATE INDEX tripUsageByCar
  ON trips (carId, startAt, endAt, distanceMi, frictionEnergyKj);
`;
