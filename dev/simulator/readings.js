/** Returns the `readings` that have a value for each of `signals`. */
export const selectReadings = (readings, ...signals) =>
  readings.filter(({ values }) =>
    signals.every((signal) => (values[signal] ?? null) !== null),
  );

export const findLongestIntervalMs = (readings) =>
  Math.max(
    ...readings
      .slice(1)
      .map(
        ({ monotonicMs }, index) => monotonicMs - readings[index].monotonicMs,
      ),
  );
