import {
  getParameterKey,
  selectSupportedParameters,
  selectSupportedQueries,
} from "./parameterSupport";
import { createQuerySchedule } from "./querySchedule";
import { FAMILIES } from "./signals/families";

const includesParameter = (parameters, parameter) =>
  parameters.map(getParameterKey).includes(getParameterKey(parameter));

/**
 * Returns `planEcuQuery(context)`, which returns the steps of the most overdue
 * query on a physical header, or none. Two header changes separate such a query
 * from the broadcasts, so it also reads speed from the addressed ECU.
 */
export const createEcuQueryPlanner = (capabilities) => {
  const family = FAMILIES[capabilities.family];
  const speedParameters = selectSupportedParameters(
    family.speedParameters,
    capabilities,
  );
  const batch = capabilities.canBatchEcuParameters
    ? selectSupportedParameters(family.batchParameters ?? [], capabilities)
    : [];
  const takeDueQueries = createQuerySchedule(
    selectSupportedQueries(family.queries, capabilities),
  );

  const buildSteps = ({ parameters }) => {
    const requests = includesParameter(batch, parameters[0])
      ? [batch]
      : parameters.map((parameter) => [parameter]);
    const speedParameter = speedParameters.find(
      ({ header }) => header === parameters[0].header,
    );
    if (!speedParameter) {
      return [{ requests }];
    }
    const optionalSignals = Object.keys(speedParameter.signals);
    return includesParameter(requests[0], speedParameter)
      ? [{ requests, optionalSignals }]
      : [{ requests: [[speedParameter]], optionalSignals }, { requests }];
  };

  return (context) => takeDueQueries(context, 1).flatMap(buildSteps);
};
