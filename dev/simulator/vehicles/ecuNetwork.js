import {
  encodeByte,
  splitIntoChunks,
} from "../../../src/services/demo/hexEncoding";
import { encodeFrames } from "../../../src/services/demo/isoTpEncoder";
import { answerMode01 } from "../../../src/services/demo/mode01Responder";
import {
  BROADCAST_HEADER,
  getReplyId,
} from "../../../src/services/obd/ecuAddresses";
import { encodeUdsCodes } from "./commonEncoders";
import { STANDARD_PID_ENCODERS } from "./standardPidEncoders";

const POSITIVE_RESPONSE_OFFSET = 0x40;
// Trouble codes follow the service byte directly: 13B0 is answered with 53 00.
const SERVICE_WITHOUT_ECHO = "13";
const UDS_CODE_REQUEST = /^1902(..)$/;
const SERVICE_NOT_SUPPORTED = "11";
const IDENTIFIER_NOT_SUPPORTED = { 21: "12", 22: "31" };

const answerIdentifiers = (ecu, request, state) => {
  const service = request.slice(0, 2);
  const identifiers =
    service === "21" && ecu.acceptsMode21Batches
      ? splitIntoChunks(request.slice(2), 2)
      : [request.slice(2)];
  const sections = identifiers.map((identifier) => {
    const data = ecu.encoders?.[service + identifier]?.(state);
    if (!data) return null;
    return service === SERVICE_WITHOUT_ECHO ? data : identifier + data;
  });
  if (sections.length === 0 || sections.includes(null)) return null;
  const responseService = parseInt(service, 16) + POSITIVE_RESPONSE_OFFSET;
  return encodeByte(responseService) + sections.join("");
};

const buildPayload = (ecu, { header, request }, state) => {
  const service = request.slice(0, 2);
  if (service === "01") {
    return answerMode01(request, ecu.pids ?? [], (pid) =>
      STANDARD_PID_ENCODERS[pid](state),
    );
  }
  // A broadcast carries only the standard services, and gets no negative response.
  if (header === BROADCAST_HEADER) {
    return service.startsWith("0")
      ? answerIdentifiers(ecu, request, state)
      : null;
  }
  const [, statusMask] = UDS_CODE_REQUEST.exec(request) ?? [];
  if (statusMask && ecu.udsName) {
    return `5902FF${encodeUdsCodes(state, ecu.udsName, parseInt(statusMask, 16))}`;
  }
  const refusalCode =
    IDENTIFIER_NOT_SUPPORTED[service] ?? SERVICE_NOT_SUPPORTED;
  return answerIdentifiers(ecu, request, state) ?? `7F${service}${refusalCode}`;
};

const isAddressed = (ecu, { header, extendedAddress }) => {
  if (extendedAddress !== ecu.extendedAddress) return false;
  return header === BROADCAST_HEADER
    ? Boolean(ecu.pids)
    : header === ecu.header && !ecu.isBroadcastOnly;
};

/**
 * Returns `answerRequest({ header, extendedAddress, request }, state)`, which
 * yields the reply frames of `ecus`. Each ECU has a physical `header` and may have:
 * - `pids`: its mode 01 PIDs; only such an ECU receives a broadcast;
 * - `encoders`: request to a function from the state to hex data, or null to refuse;
 * - `udsName`: the `ecu` of the trouble codes that it reports in service 19;
 * - `extendedAddress`, `acceptsMode21Batches` and `isBroadcastOnly`.
 */
export const createEcuNetwork = (ecus) => (message, state) =>
  ecus
    .filter((ecu) => isAddressed(ecu, message))
    .flatMap((ecu) => {
      const payload = buildPayload(ecu, message, state);
      return payload
        ? encodeFrames(getReplyId(ecu.header), payload, ecu.extendedAddress)
        : [];
    });
