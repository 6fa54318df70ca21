import { formatHexByte, splitHexPairs } from "./hexBytes";
import { assembleMessages, isFrameLine } from "./isoTp";
import { PROMPT, splitReplyLines } from "./replyLines";

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE_SERVICE = "7F";
// Request bytes that a positive response repeats after the service byte; 1 unless listed.
const ECHOED_BYTE_COUNTS = { "03": 0, "07": 0, "0A": 0, 13: 0, 22: 2 };

const BANNER = /ELM32\d|OBD|STN\d|V\d\.\d/;
const HEADERLESS_FRAME = /^[0-9A-F]:[0-9A-F]+$/;

// The first matching row applies.
const STATUS_PATTERNS = [
  ["adapterReset", /LVRESET|LPALERT|ERR\d\d/],
  ["stopped", /STOPPED/],
  ["bufferFull", /BUFFERFULL/],
  ["unableToConnect", /UNABLETOCONNECT/],
  ["busError", /(CAN|BUS|FB|DATA|RX|BUSINIT:?\.*)ERROR|BUSBUSY/],
  ["noData", /NODATA/],
  ["unknownCommand", /\?/],
];

export const isAtCommand = (command) => command.startsWith("AT");

const getPositiveService = (request) =>
  formatHexByte(parseInt(request.slice(0, 2), 16) + POSITIVE_RESPONSE_OFFSET);

/** A multi-PID reply may start with any of the requested PIDs. */
const listPositivePrefixes = (request) => {
  const [service, ...parameters] = splitHexPairs(request);
  const echoedByteCount = ECHOED_BYTE_COUNTS[service] ?? 1;
  const identifiers =
    service === "01"
      ? parameters
      : [parameters.slice(0, echoedByteCount).join("")];
  const positiveService = getPositiveService(request);
  return identifiers.map((identifier) => positiveService + identifier);
};

/** Returns true when `lines` show that the adapter has restarted and lost ATH1. */
const hasFactorySettings = (request, lines) => {
  const isHeaderlessData = (line) =>
    HEADERLESS_FRAME.test(line) ||
    line.startsWith(getPositiveService(request)) ||
    line.startsWith(NEGATIVE_RESPONSE_SERVICE + request.slice(0, 2));
  return (
    lines.some((line) => BANNER.test(line)) ||
    (!lines.some(isFrameLine) && lines.some(isHeaderlessData))
  );
};

const findTextStatus = (request, lines) => {
  if (!isAtCommand(request) && lines.every(isFrameLine)) {
    return null;
  }
  if (!isAtCommand(request) && hasFactorySettings(request, lines)) {
    return "adapterReset";
  }
  const text = lines.join("\n");
  const row = STATUS_PATTERNS.find(([, pattern]) => pattern.test(text));
  return row?.[0] ?? (isAtCommand(request) ? "text" : null);
};

const classifyUnmatchedMessages = (request, messages) => {
  const negativePrefix = NEGATIVE_RESPONSE_SERVICE + request.slice(0, 2);
  if (messages.some((message) => !message.isComplete)) {
    return "incomplete";
  }
  if (messages.some((message) => message.payload.startsWith(negativePrefix))) {
    return "negativeResponse";
  }
  return messages.length > 0 ? "mismatch" : "malformed";
};

/**
 * Classifies the `replyLines` of one reply to `request`. Returns `status`,
 * `lines` without the echo, and `matches`: the complete ISO-TP messages that
 * answer the request, empty unless `status` is "ok".
 */
export const classifyReply = (request, replyLines) => {
  const lines = replyLines.filter((line) => line !== request);
  const textStatus = findTextStatus(request, lines);
  // STOPPED after a complete message only ended the wait for further ECUs.
  if (textStatus !== null && textStatus !== "stopped") {
    return { status: textStatus, lines, matches: [] };
  }
  const messages = assembleMessages(lines);
  const prefixes = listPositivePrefixes(request);
  const matches = messages.filter(
    ({ isComplete, payload }) =>
      isComplete && prefixes.some((prefix) => payload.startsWith(prefix)),
  );
  const status =
    matches.length > 0
      ? "ok"
      : (textStatus ?? classifyUnmatchedMessages(request, messages));
  return { status, lines, matches };
};

/** Maps each CAN ID in `messages` to its last payload. */
export const indexPayloads = (messages) =>
  Object.fromEntries(messages.map(({ canId, payload }) => [canId, payload]));

/**
 * Parses the last reply in `replyText`, as printed with ATH1. `messages` maps
 * each CAN ID to its payload in hex from the service byte on, and is empty
 * unless `status` is "ok". docs/cars-and-adapters.md lists the statuses.
 */
export const parseReply = (request, replyText) => {
  const replies = replyText
    .split(PROMPT)
    .map(splitReplyLines)
    .filter((lines) => lines.length > 0);
  const { status, matches } = classifyReply(
    splitReplyLines(request).join(""),
    replies.pop() ?? [],
  );
  return { status, messages: indexPayloads(matches) };
};
