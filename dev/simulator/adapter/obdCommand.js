import {
  formatBytes,
  formatFrame,
} from "../../../src/services/demo/elm327Interpreter";
import { extractPayload, FRAME_TYPE } from "../canFrames";
import { receiveFrames } from "./canReceiver";

// One CAN frame of request bytes.
const OBD_COMMAND = /^(?:[0-9A-F]{2}){1,7}$/;
const CLONE_REQUEST_DIGIT_COUNT = 4;

const AUTOMATIC_PROTOCOL = "0";
const CAN_PROTOCOL = "6";
const DETECTED_CAN_PROTOCOL = "A6";
const PROTOCOL_SEARCH_MS = 4500;
// Charged for each reply frame after the first.
const FRAME_DELAY_MS = 2;

const truncateRequest = (request, { supportsMode22, supportsMultiPid }) => {
  const isTruncated = request.startsWith("22")
    ? !supportsMode22
    : !supportsMultiPid && /^(01|21)/.test(request);
  return isTruncated ? request.slice(0, CLONE_REQUEST_DIGIT_COUNT) : request;
};

const formatWithoutHeader = (frame, settings) => {
  const data = frame.data.slice(settings.extendedAddress?.length ?? 0);
  const formatSegment = (index, bytes) =>
    `${index}:${settings.hasSpaces ? " " : ""}${formatBytes(bytes, settings)}`;
  switch (data[0]) {
    case FRAME_TYPE.first:
      return [data.slice(1, 4), formatSegment(0, data.slice(4))];
    case FRAME_TYPE.consecutive:
      return formatSegment(data[1], data.slice(2));
    default:
      return formatBytes(extractPayload([{ data }]) ?? data, settings);
  }
};

const transmitRequest = (request, context) => {
  const { settings, adapterLimits, bus } = context;
  const frames = bus.sendRequest({
    header: settings.header,
    extendedAddress: settings.extendedAddress,
    request: truncateRequest(request, adapterLimits),
  });
  const formatLine = settings.hasHeaders ? formatFrame : formatWithoutHeader;
  const hasSpaces = settings.hasSpaces || adapterLimits.alwaysPrintsSpaces;
  return receiveFrames(frames, context).flatMap((frame) =>
    formatLine(frame, { ...settings, hasSpaces }),
  );
};

const reportProtocolSearch = (lines, settings) => {
  const isFound = lines.length > 0;
  return {
    settings: isFound
      ? { ...settings, protocol: DETECTED_CAN_PROTOCOL }
      : settings,
    lines: ["SEARCHING...", ...(isFound ? lines : ["UNABLE TO CONNECT"])],
    extraDelayMs: PROTOCOL_SEARCH_MS,
  };
};

/**
 * Runs a command that is not an AT command. `context` is `{ settings,
 * adapterLimits, bus, random }`. Returns `{ settings, lines, extraDelayMs }`.
 */
export const runObdCommand = (command, context) => {
  const { settings, bus } = context;
  if (!OBD_COMMAND.test(command)) return { settings, lines: ["?"] };
  const isSearching = settings.protocol === AUTOMATIC_PROTOCOL;
  const canTransmit =
    !bus.hasError() &&
    (isSearching || settings.protocol.endsWith(CAN_PROTOCOL));
  const lines = canTransmit ? transmitRequest(command, context) : [];

  if (isSearching) return reportProtocolSearch(lines, settings);
  if (lines.length === 0) {
    return { settings, lines: [canTransmit ? "NO DATA" : "CAN ERROR"] };
  }
  return { settings, lines, extraDelayMs: (lines.length - 1) * FRAME_DELAY_MS };
};
