import { FAMILIES } from "../signals/families";
import {
  getParameterKey,
  selectSupportedParameters,
  selectSupportedQueries,
} from "../signals/parameterSupport";
import { createBatchFallback } from "./batchFallback";
import { createQuerySchedule } from "./querySchedule";

const includesParameter = (parameters, parameter) =>
  parameters.map(getParameterKey).includes(getParameterKey(parameter));

/**
 * Two header changes separate `step` from the broadcasts, which would delay the
 * brake warning. Returns it as steps that also read speed from the same ECU.
 *
 * A request for speed alone costs a coaching round. Before a one-request step
 * it is sent only when a slow link may already be timing a hard brake: braking
 * that begins later cannot reach the threshold before the broadcasts resume.
 */
const addSpeedRead = (step, speedParameters, conditions) => {
  const [firstRequest] = step.requests;
  const speedParameter = speedParameters.find(
    ({ header }) => header === firstRequest[0].header,
  );
  if (!speedParameter) {
    return [step];
  }
  const optionalSignals = Object.keys(speedParameter.signals);
  if (includesParameter(firstRequest, speedParameter)) {
    return [{ ...step, optionalSignals }];
  }
  const canSkipSpeedRead =
    optionalSignals.length === 1 &&
    step.requests.length === 1 &&
    !conditions.deceleratingOnSlowLink;
  return canSkipSpeedRead
    ? [step]
    : [{ requests: [[speedParameter]], optionalSignals }, step];
};

/** Returns `planEcuQuery(context)`, which returns the steps of the most overdue query on a physical header, or none. */
export const createEcuQueryPlanner = (capabilities) => {
  const family = FAMILIES[capabilities.family];
  const speedParameters = selectSupportedParameters(
    family.speedParameters,
    capabilities,
  );
  const batch = selectSupportedParameters(
    family.batchParameters ?? [],
    capabilities,
  );
  const batchFallback = createBatchFallback(capabilities.canBatchEcuParameters);
  const takeDueQueries = createQuerySchedule(
    selectSupportedQueries(family.queries, capabilities),
  );

  const onResult = ({ byteCounts }) =>
    batchFallback.recordResult({ hasFailed: byteCounts.includes(null) });

  const buildStep = ({ parameters }) => {
    const singleRequests = parameters.map((parameter) => [parameter]);
    if (!includesParameter(batch, parameters[0])) {
      return { requests: singleRequests };
    }
    return {
      requests: batchFallback.startRound() ? [batch] : singleRequests,
      onResult,
    };
  };

  return (context) =>
    takeDueQueries(context, 1)
      .map(buildStep)
      .flatMap((step) =>
        addSpeedRead(step, speedParameters, context.conditions),
      );
};
