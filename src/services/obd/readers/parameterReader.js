import { buildRequest, decodeParameters } from "../signals/parameterDecoder";

/** Reads `parameters` in one request. Resolves to the reply's `status` and the result of `decodeParameters`. */
export const readParameters = async (session, parameters) => {
  const { status, messages } = await session.sendRequest({
    header: parameters[0].header,
    request: buildRequest(parameters),
  });
  const { values, byteCounts } = decodeParameters(parameters, messages);
  return { status, values, byteCounts };
};
