import { readParameters } from "../readers/parameterReader";
import { isTruncated, retryUntilOk } from "../replyStatus";

// The result is stored with the car, and a timeout says nothing about the car.
const retryUntilConclusive = async (sendAttempt) => {
  const result = await retryUntilOk(sendAttempt);
  return result.status === "timeout" ? retryUntilOk(sendAttempt) : result;
};

/** Returns a probe that tests parameters by the data they return, each at most once. */
export const createParameterProbe = (session) => {
  const results = new Map();

  /** Returns the data length of `parameter`, or null unless it has answered validly. */
  const getByteCount = (parameter) =>
    results.get(parameter)?.byteCounts[0] ?? null;

  const hasAnswered = (parameter) => getByteCount(parameter) !== null;

  const testParameter = async (parameter) => {
    if (!results.has(parameter)) {
      const sendAttempt = () => readParameters(session, [parameter]);
      results.set(parameter, await retryUntilConclusive(sendAttempt));
    }
    return hasAnswered(parameter);
  };

  /** Resolves to true when one request returns all of `parameters`. */
  const testBatch = async (parameters) => {
    const { status } = await retryUntilConclusive(async () => {
      const result = await readParameters(session, parameters);
      const isPartial =
        result.status === "ok" && result.byteCounts.includes(null);
      return isPartial ? { status: "incomplete" } : result;
    });
    return status === "ok";
  };

  /** Returns the parameters whose replies the adapter never delivered in full. */
  const listTruncatedParameters = () =>
    [...results.keys()].filter((parameter) =>
      isTruncated(results.get(parameter).status),
    );

  return {
    testParameter,
    testBatch,
    hasAnswered,
    getByteCount,
    listTruncatedParameters,
  };
};
