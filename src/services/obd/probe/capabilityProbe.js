import { MAX_BATCH_PID_COUNT } from "../polling/coachingPlanner";
import { FAMILIES } from "../signals/families";
import {
  FUEL_SOURCES,
  isFuelInputSignal,
  MEASURED_LAMBDA_PIDS,
} from "../signals/fuelRate";
import {
  getParameterKey,
  selectSupportedParameters,
} from "../signals/parameterSupport";
import { STANDARD_PIDS, STANDARD_QUERIES } from "../signals/standardSignals";

const { speed, rpm, pedal, airFlow, commandedLambda, pack } = STANDARD_PIDS;

/** Returns the first of `candidates` that answers, or else the first, in a list of at most one. */
const selectBestPid = async (probe, candidates) => {
  for (const parameter of candidates) {
    if (await probe.testParameter(parameter)) {
      return [parameter];
    }
  }
  return candidates.slice(0, 1);
};

const selectFuelPids = async (probe, isListed) => {
  const sources = FUEL_SOURCES.map((name) => STANDARD_PIDS[name]);
  const fuelPids = await selectBestPid(probe, sources.filter(isListed));
  if (!fuelPids.includes(airFlow)) {
    return fuelPids;
  }
  return [
    airFlow,
    ...(await selectBestPid(probe, MEASURED_LAMBDA_PIDS.filter(isListed))),
    ...[commandedLambda].filter(isListed),
  ];
};

/** Returns the PIDs to poll, coaching PIDs first. A listed PID that is silent now may answer later. */
const probeStandardPids = async (probe, isListed) => {
  const periodicPids = STANDARD_QUERIES.flatMap((query) => query.parameters);
  const parameters = [
    speed,
    rpm,
    ...[pedal].filter(isListed),
    ...(await selectFuelPids(probe, isListed)),
    ...periodicPids.filter((pid) => pid !== commandedLambda && isListed(pid)),
  ];
  for (const parameter of parameters) {
    await probe.testParameter(parameter);
  }
  return parameters;
};

const shouldProbe = ({ prerequisite, fallbackFor }, probe) =>
  (!prerequisite || probe.hasAnswered(prerequisite)) &&
  !fallbackFor?.every(probe.hasAnswered);

const probeEcuParameters = async (probe, { queries, speedParameters }) => {
  const parameters = [];
  for (const parameter of [
    ...queries.flatMap((query) => query.parameters),
    ...speedParameters,
  ]) {
    if (
      shouldProbe(parameter, probe) &&
      (await probe.testParameter(parameter))
    ) {
      parameters.push(parameter);
    }
  }
  return parameters;
};

/**
 * Another source replaces an unanswered PID. It also replaces an answered PID 9A,
 * because the resistance estimate needs every voltage from one source.
 */
const isSuperseded = (pid, ecuParameters, probe) => {
  const ecuSignals = ecuParameters.flatMap(({ signals }) =>
    Object.keys(signals),
  );
  const hasOtherSource =
    Object.keys(pid.signals).every((signal) => ecuSignals.includes(signal)) ||
    ecuParameters.some(({ fallbackFor }) => fallbackFor?.includes(pid));
  return hasOtherSource && (pid === pack || !probe.hasAnswered(pid));
};

const listSignals = (parameters, fuelSource) => {
  const signals = parameters
    .flatMap((parameter) => Object.keys(parameter.signals))
    .filter((signal) => !isFuelInputSignal(signal));
  return [...new Set(fuelSource ? [...signals, "fuelRateLph"] : signals)];
};

const probeEcuBatch = async (probe, { batchParameters = [] }, byteCounts) => {
  const parameters = selectSupportedParameters(batchParameters, { byteCounts });
  return parameters.length > 1 && probe.testBatch(parameters);
};

const probeAdapterLimits = async (probe, standardPids) => {
  const batch = standardPids
    .filter(probe.hasAnswered)
    .slice(0, MAX_BATCH_PID_COUNT);
  const lacksMultiPid = batch.length > 1 && !(await probe.testBatch(batch));
  return [
    ...(lacksMultiPid ? ["noMultiPid"] : []),
    ...(probe.listTruncatedParameters().length > 0 ? ["noLongReplies"] : []),
  ];
};

/**
 * Resolves to the capabilities (capabilitiesSchema.js) of a car of `family`.
 * `isListed(parameter)` tells whether any of its ECUs lists a standard PID.
 */
export const probeCapabilities = async (probe, { family, isListed }) => {
  const standardPids = await probeStandardPids(probe, isListed);
  const ecuParameters = await probeEcuParameters(probe, FAMILIES[family]);
  const parameters = [
    ...standardPids.filter((pid) => !isSuperseded(pid, ecuParameters, probe)),
    ...ecuParameters,
  ];
  const byteCounts = Object.fromEntries(
    parameters.map((parameter) => [
      getParameterKey(parameter),
      probe.getByteCount(parameter) ?? parameter.byteCount,
    ]),
  );
  const fuelSource =
    FUEL_SOURCES.find((name) => parameters.includes(STANDARD_PIDS[name])) ??
    null;
  return {
    family,
    signals: listSignals(parameters, fuelSource),
    fuelSource,
    byteCounts,
    canBatchEcuParameters: await probeEcuBatch(
      probe,
      FAMILIES[family],
      byteCounts,
    ),
    adapterLimits: await probeAdapterLimits(probe, standardPids),
  };
};
