import {
  ENTRY_MARKERS,
  LINE_SEPARATOR,
  LOG_TITLE,
  RECENT_HEADING,
} from "../../src/services/obd/adapterLog";
import { BROADCAST_HEADER } from "../../src/services/obd/ecuAddresses";
import { isAtCommand, parseReply } from "../../src/services/obd/replyParser";
import { isRefusal } from "../../src/services/obd/replyStatus";
import { decodePidBitmap } from "../../src/services/obd/supportedPids";

const ENTRY_LINE = /^\d+\.\d+ (\S) (.*)$/gm;
const BITMAP_REQUEST = /^01[02468ACE]0$/;

export const isAdapterLog = (text) => text.trimStart().startsWith(LOG_TITLE);

/** Returns `{ header, request, lines }` for each reply to an OBD request in `sectionText`. */
const listExchanges = (sectionText) => {
  const exchanges = [];
  let header = BROADCAST_HEADER;
  let request = null;
  for (const [, marker, text] of sectionText.matchAll(ENTRY_LINE)) {
    if (marker === ENTRY_MARKERS.reply && request !== null) {
      exchanges.push({ header, request, lines: text.split(LINE_SEPARATOR) });
    } else if (marker === ENTRY_MARKERS.command) {
      request = isAtCommand(text) ? null : text;
      if (text === "ATZ") {
        header = BROADCAST_HEADER;
      } else if (text.startsWith("ATSH")) {
        header = text.slice("ATSH".length);
      }
    }
  }
  return exchanges;
};

const addUnique = (listsByKey, key, items) => {
  listsByKey[key] = [...new Set([...(listsByKey[key] ?? []), ...items])];
};

const addSupportedPids = (recording, messages) => {
  for (const [replyId, payload] of Object.entries(messages)) {
    const pids = decodePidBitmap(payload).filter(
      (pid) => !BITMAP_REQUEST.test(`01${pid}`),
    );
    addUnique(recording.supportedMode01Pids, replyId, pids);
  }
};

const buildRecording = (exchanges) => {
  const recording = { responses: {}, unsupported: {}, supportedMode01Pids: {} };
  const refusals = [];
  for (const { header, request, lines } of exchanges) {
    const { status, messages } = parseReply(request, lines.join("\r"));
    if (isRefusal(status)) {
      refusals.push({ header, request });
    } else if (status === "ok" && BITMAP_REQUEST.test(request)) {
      addSupportedPids(recording, messages);
    } else if (status === "ok") {
      recording.responses[header] ??= {};
      recording.responses[header][request] ??= [];
      recording.responses[header][request].push(lines);
    }
  }
  for (const { header, request } of refusals) {
    if (!recording.responses[header]?.[request]) {
      addUnique(recording.unsupported, header, [request]);
    }
  }
  return recording;
};

/**
 * Converts the `text` of a shared adapter log to a vehicle recording. It uses
 * the probe section where there is one, because the recent entries may come
 * from another car.
 */
export const parseAdapterLog = (text) => {
  if (!isAdapterLog(text)) {
    throw new Error(`Adapter log must start with "${LOG_TITLE}"`);
  }
  const exchanges = text
    .split(RECENT_HEADING)
    .map(listExchanges)
    .find((section) => section.length > 0);
  if (!exchanges) {
    throw new Error("Adapter log holds no reply to an OBD request");
  }
  return buildRecording(exchanges);
};
