import { mean, median, sum } from "simple-statistics";

// Like SQL aggregates, these skip records whose `field` is null, and return null when none is left.

const aggregateField = (records, field, aggregateValues) => {
  const values = records
    .map((record) => record[field])
    .filter((value) => value !== null);
  return values.length > 0 ? aggregateValues(values) : null;
};

export const sumField = (records, field) => aggregateField(records, field, sum);

export const averageField = (records, field) =>
  aggregateField(records, field, mean);

export const getFieldMedian = (records, field) =>
  aggregateField(records, field, median);
