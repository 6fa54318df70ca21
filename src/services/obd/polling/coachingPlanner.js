import { FUEL_SOURCES, MEASURED_LAMBDA_PIDS } from "../signals/fuelRate";
import {
  selectSupportedParameters,
  selectSupportedQueries,
} from "../signals/parameterSupport";
import { STANDARD_PIDS, STANDARD_QUERIES } from "../signals/standardSignals";
import { createBatchFallback } from "./batchFallback";
import { createQuerySchedule } from "./querySchedule";

// The limit of SAE J1979, which is what one CAN frame holds.
export const MAX_BATCH_PID_COUNT = 6;

const { speed, rpm, pedal } = STANDARD_PIDS;
// In the order that single requests need: the gates of the fuel rate, then its source.
const ENGINE_PIDS = [
  rpm,
  ...MEASURED_LAMBDA_PIDS,
  ...FUEL_SOURCES.map((name) => STANDARD_PIDS[name]),
];

/** Speed is last, so that its absence also exposes an adapter that truncates a batch. */
const listCoachingPids = (capabilities) => [
  ...selectSupportedParameters([...ENGINE_PIDS, pedal], capabilities),
  speed,
];

/**
 * Returns `planCoachingRound(context)`, which returns the broadcast steps that
 * refresh speed, rpm, pedal and fuel rate once, along with the standard queries
 * that are due: one batch, or one step per PID when batches do not work.
 */
export const createCoachingPlanner = (capabilities) => {
  const coachingPids = listCoachingPids(capabilities);
  const takeDueQueries = createQuerySchedule(
    selectSupportedQueries(STANDARD_QUERIES, capabilities),
  );
  const batchFallback = createBatchFallback(
    !capabilities.adapterLimits.includes("noMultiPid"),
  );

  const takeDuePids = (context, maxCount) =>
    takeDueQueries(context, maxCount).flatMap((query) => query.parameters);

  const planBatch = (context) => [
    ...coachingPids,
    ...takeDuePids(context, MAX_BATCH_PID_COUNT - coachingPids.length),
  ];

  const planSinglePids = (context) => [
    speed,
    ...selectSupportedParameters(ENGINE_PIDS, capabilities),
    speed,
    ...selectSupportedParameters([pedal], capabilities),
    ...takeDuePids(context, 1),
  ];

  const onResult = ({ values }) =>
    batchFallback.recordResult({ hasFailed: values.speedKmh === null });

  return (context) => {
    const requests = batchFallback.startRound()
      ? [planBatch(context)]
      : planSinglePids(context).map((parameter) => [parameter]);
    return requests.map((parameters) => ({
      requests: [parameters],
      isBroadcast: true,
      onResult,
    }));
  };
};
