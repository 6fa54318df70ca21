const MAX_FAILURE_COUNT = 3;
const MAX_FALLBACK_ROUND_COUNT = 32;

/** Returns how many rounds of single requests precede the next batch: an exponential backoff. */
const countFallbackRounds = (failureCount) =>
  failureCount < MAX_FAILURE_COUNT
    ? 0
    : Math.min(
        2 ** (failureCount - MAX_FAILURE_COUNT),
        MAX_FALLBACK_ROUND_COUNT,
      );

/**
 * Chooses between one batch and single requests for each round of reads, so
 * that polling survives an adapter that fails batches which passed the probe.
 */
export const createBatchFallback = (isBatchSupported) => {
  let failureCount = 0;
  let fallbackRoundCount = 0;
  let isBatching = false;

  /** Starts a round and returns true if it should be a batch. */
  const startRound = () => {
    isBatching = isBatchSupported && fallbackRoundCount === 0;
    fallbackRoundCount = Math.max(0, fallbackRoundCount - 1);
    return isBatching;
  };

  /** Takes the result of each request in the current round. */
  const recordResult = ({ hasFailed }) => {
    if (isBatching || hasFailed) {
      // When a single request fails as well, batching is not the cause.
      failureCount = isBatching && hasFailed ? failureCount + 1 : 0;
      fallbackRoundCount = countFallbackRounds(failureCount);
    }
  };

  return { startRound, recordResult };
};
