export const getParameterKey = ({ header, request }) => `${header} ${request}`;

export const isParameterSupported = (parameter, capabilities) =>
  getParameterKey(parameter) in capabilities.byteCounts;

/** Returns those of `parameters` that the car supports, each with its `byteCount` on that car. */
export const selectSupportedParameters = (parameters, capabilities) =>
  parameters
    .filter((parameter) => isParameterSupported(parameter, capabilities))
    .map((parameter) => ({
      ...parameter,
      byteCount: capabilities.byteCounts[getParameterKey(parameter)],
    }));

/** Returns `queries` reduced to their supported parameters, without those that have none. */
export const selectSupportedQueries = (queries, capabilities) =>
  queries
    .map((query) => ({
      ...query,
      parameters: selectSupportedParameters(query.parameters, capabilities),
    }))
    .filter((query) => query.parameters.length > 0);
