import { FUEL_SOURCES, MEASURED_LAMBDA_PIDS } from "./fuelRate";
import {
  selectSupportedParameters,
  selectSupportedQueries,
} from "./parameterSupport";
import { createQuerySchedule } from "./querySchedule";
import { STANDARD_PIDS, STANDARD_QUERIES } from "./signals/standardSignals";

// The limit of SAE J1979, which is what one CAN frame holds.
export const MAX_BATCH_PID_COUNT = 6;
const MAX_BATCH_FAILURE_COUNT = 3;
const MAX_FALLBACK_ROUND_COUNT = 32;

const { speed, rpm, pedal } = STANDARD_PIDS;
// In the order that single requests need: the gates of the fuel rate, then its source.
const ENGINE_PIDS = [
  rpm,
  ...MEASURED_LAMBDA_PIDS,
  ...FUEL_SOURCES.map((name) => STANDARD_PIDS[name]),
];

/** Returns how many rounds of single requests precede the next batch: an exponential backoff. */
const countFallbackRounds = (batchFailureCount) =>
  batchFailureCount < MAX_BATCH_FAILURE_COUNT
    ? 0
    : Math.min(
        2 ** (batchFailureCount - MAX_BATCH_FAILURE_COUNT),
        MAX_FALLBACK_ROUND_COUNT,
      );

/**
 * Plans the broadcast requests. A round refreshes speed, rpm, pedal and fuel
 * rate once, along with the standard queries that are due. It is one batch, or
 * one request per PID when the adapter lacks batching or batches keep failing.
 */
export const createCoachingPlanner = (capabilities) => {
  const enginePids = selectSupportedParameters(ENGINE_PIDS, capabilities);
  const pedalPids = selectSupportedParameters([pedal], capabilities);
  const coachingPids = [...enginePids, ...pedalPids, speed];
  const takeDueQueries = createQuerySchedule(
    selectSupportedQueries(STANDARD_QUERIES, capabilities),
  );
  const hasMultiPid = !capabilities.adapterLimits.includes("noMultiPid");
  let batchFailureCount = 0;
  let fallbackRoundCount = 0;
  let isBatching = hasMultiPid;

  const takeDuePids = (context, maxCount) =>
    takeDueQueries(context, maxCount).flatMap((query) => query.parameters);

  // Speed is never the first PID, so its absence also exposes an adapter that truncates requests.
  const planBatch = (context) => [
    ...coachingPids,
    ...takeDuePids(context, MAX_BATCH_PID_COUNT - coachingPids.length),
  ];

  const planSinglePids = (context) => [
    speed,
    ...enginePids,
    speed,
    ...pedalPids,
    ...takeDuePids(context, 1),
  ];

  /** Returns the parameter list of each request in the next round. */
  const planRound = (context) => {
    isBatching = hasMultiPid && fallbackRoundCount === 0;
    fallbackRoundCount = Math.max(0, fallbackRoundCount - 1);
    return isBatching
      ? [planBatch(context)]
      : planSinglePids(context).map((parameter) => [parameter]);
  };

  /** Takes each reading of the current round. */
  const addReading = ({ values }) => {
    const hasFailed = values.speedKmh === null;
    if (isBatching || hasFailed) {
      // When a single request fails as well, batching is not the cause.
      batchFailureCount = isBatching && hasFailed ? batchFailureCount + 1 : 0;
      fallbackRoundCount = countFallbackRounds(batchFailureCount);
    }
  };

  return { planRound, addReading };
};
