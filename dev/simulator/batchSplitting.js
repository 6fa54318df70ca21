import { encodeFrames } from "../../src/services/demo/isoTpEncoder";
import { formatHexByte, splitHexPairs } from "../../src/services/obd/hexBytes";
import { GEN3_FAMILY } from "../../src/services/obd/signals/gen3Signals";
import { extractBatchSections } from "../../src/services/obd/signals/parameterDecoder";
import { STANDARD_PIDS } from "../../src/services/obd/signals/standardSignals";

const BATCH_PARAMETERS = [
  ...Object.values(STANDARD_PIDS),
  ...GEN3_FAMILY.batchParameters,
];
// The block voltages of a 20-block pack.
const MAX_SECTION_BYTE_COUNT = 45;

const listByteCounts = ({ byteCount, minByteCount, maxByteCount }) => {
  const lastByteCount = byteCount ?? maxByteCount ?? MAX_SECTION_BYTE_COUNT;
  return Array.from(
    { length: lastByteCount - minByteCount + 1 },
    (_, index) => minByteCount + index,
  );
};

/** Mode 21 section lengths vary by model, so this searches for lengths at which `payload` splits. */
const findSections = (
  payload,
  [parameter, ...laterParameters],
  sizedParameters = [],
) => {
  if (!parameter) {
    return extractBatchSections(sizedParameters, payload);
  }
  for (const byteCount of listByteCounts(parameter)) {
    const sections = findSections(payload, laterParameters, [
      ...sizedParameters,
      { ...parameter, byteCount },
    ]);
    if (sections.size > 0) {
      return sections;
    }
  }
  return new Map();
};

/**
 * Returns one `{ header, request, lines }` per parameter in the `messages` of a
 * batched exchange, as if each had been requested alone. Any other exchange
 * gives an empty list.
 */
export const splitBatchExchange = ({ header, request }, messages) => {
  const [service, ...identifiers] = splitHexPairs(request);
  const parameters = BATCH_PARAMETERS.filter((parameter) =>
    identifiers.some(
      (identifier) => parameter.request === service + identifier,
    ),
  );
  if (parameters.length < 2) {
    return [];
  }
  const linesByRequest = {};
  for (const [replyId, payload] of Object.entries(messages)) {
    for (const [parameter, bytes] of findSections(payload, parameters)) {
      const singlePayload =
        payload.slice(0, 2) +
        parameter.request.slice(2) +
        bytes.map(formatHexByte).join("");
      linesByRequest[parameter.request] ??= [];
      linesByRequest[parameter.request].push(
        ...encodeFrames(replyId, singlePayload).map(
          ({ canId, data }) => canId + data,
        ),
      );
    }
  }
  return Object.entries(linesByRequest).map(([singleRequest, lines]) => ({
    header,
    request: singleRequest,
    lines,
  }));
};
