import { BROADCAST_HEADER } from "../../src/services/obd/ecuAddresses";
import { decodePidBitmap } from "../../src/services/obd/probe/supportedPids";
import { isAtCommand, parseReply } from "../../src/services/obd/replyParser";
import { isRefusal } from "../../src/services/obd/replyStatus";
import {
  ENTRY_MARKERS,
  LINE_SEPARATOR,
  LOG_TITLE,
  RECENT_HEADING,
} from "../../src/services/obd/session/adapterLog";
import { splitBatchExchange } from "./batchSplitting";

const ENTRY_LINE = /^\d+\.\d+ (\S) (.*)$/gm;
const SINGLE_PID_REQUEST = /^01..$/;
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

const addSupportedPids = (recording, replyId, pids) =>
  addUnique(
    recording.supportedMode01Pids,
    replyId,
    pids.filter((pid) => !BITMAP_REQUEST.test(`01${pid}`)),
  );

const addResponse = (recording, { header, request, lines }) => {
  const { messages } = parseReply(request, lines.join("\r"));
  const isBitmap = BITMAP_REQUEST.test(request);
  if (SINGLE_PID_REQUEST.test(request)) {
    for (const [replyId, payload] of Object.entries(messages)) {
      const pids = isBitmap ? decodePidBitmap(payload) : [request.slice(2)];
      addSupportedPids(recording, replyId, pids);
    }
  }
  if (!isBitmap) {
    recording.responses[header] ??= {};
    recording.responses[header][request] ??= [];
    recording.responses[header][request].push(lines);
  }
};

const buildRecording = (exchanges) => {
  const recording = { responses: {}, unsupported: {}, supportedMode01Pids: {} };
  const refusals = [];
  for (const exchange of exchanges) {
    const { status, messages } = parseReply(
      exchange.request,
      exchange.lines.join("\r"),
    );
    if (isRefusal(status)) {
      refusals.push(exchange);
    } else if (status === "ok") {
      for (const response of [
        exchange,
        ...splitBatchExchange(exchange, messages),
      ]) {
        addResponse(recording, response);
      }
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
