import { parseHexBytes } from "../hexBytes";
import { applySignalRange } from "./signalRanges";

const getIdentifier = (parameter) => parameter.request.slice(2);

/** Returns one request for all `parameters`, which share a header and a service. */
export const buildRequest = (parameters) =>
  parameters[0].request.slice(0, 2) + parameters.map(getIdentifier).join("");

const extractSingleSection = (parameter, payload) => {
  const { request, minByteCount, maxByteCount = Infinity } = parameter;
  const bytes = parseHexBytes(payload.slice(request.length));
  const isValid = bytes.length >= minByteCount && bytes.length <= maxByteCount;
  return new Map(isValid ? [[parameter, bytes]] : []);
};

/**
 * Maps each of `parameters` in one ECU's `payload` to its data bytes. An ECU may
 * reorder or omit sections. An unrequested or repeated identifier or a short
 * section means that the offsets cannot be trusted, so the map is then empty.
 */
export const extractBatchSections = (parameters, payload) => {
  const bytes = parseHexBytes(payload);
  const sections = new Map();
  let offset = 1;
  while (offset < bytes.length) {
    const identifier = payload.slice(2 * offset, 2 * offset + 2);
    const parameter = parameters.find(
      (candidate) => getIdentifier(candidate) === identifier,
    );
    if (!parameter || sections.has(parameter)) {
      return new Map();
    }
    const endOffset = offset + 1 + parameter.byteCount;
    sections.set(parameter, bytes.slice(offset + 1, endOffset));
    offset = endOffset;
  }
  return offset === bytes.length ? sections : new Map();
};

const extractSections = (parameters, payload) =>
  parameters.length === 1
    ? extractSingleSection(parameters[0], payload)
    : extractBatchSections(parameters, payload);

/**
 * Decodes the `messages` that answer `buildRequest(parameters)`, taking each
 * parameter from the lowest CAN ID that has it. `values` has every signal of
 * `parameters`, null when missing or out of range. `byteCounts` has the data
 * length of each parameter in order, null when it is missing.
 */
export const decodeParameters = (parameters, messages) => {
  const sectionsByEcu = Object.keys(messages)
    .sort()
    .map((canId) => extractSections(parameters, messages[canId]));
  const values = {};
  const byteCounts = [];
  for (const parameter of parameters) {
    const bytes = sectionsByEcu
      .find((sections) => sections.has(parameter))
      ?.get(parameter);
    byteCounts.push(bytes?.length ?? null);
    for (const signal in parameter.signals) {
      const decode = parameter.signals[signal];
      values[signal] = bytes ? applySignalRange(signal, decode(bytes)) : null;
    }
  }
  return { values, byteCounts };
};
