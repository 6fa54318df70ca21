import { MS_PER_SECOND } from "../../../utils/units";
import { isAtCommand } from "../replyParser";
import { maskVinLines, VIN_PAYLOAD_PREFIX, VIN_REQUEST } from "./vinMasking";

export const LOG_TITLE = "Feathermile adapter log";
const PROBE_HEADING = "[last probe]";
export const RECENT_HEADING = "[recent]";
export const LINE_SEPARATOR = " | ";
export const ENTRY_MARKERS = { command: ">", reply: "<", event: "#" };

// About two minutes of driving at 8 commands a second.
const MAX_ENTRY_COUNT = 2000;
// The longest known reply, 96 cell voltages, takes 613 characters.
const MAX_ENTRY_LENGTH = 1000;

const formatEntry = ({ elapsedMs, marker, text }) =>
  `${(elapsedMs / MS_PER_SECOND).toFixed(3)} ${marker} ${text}`;

/**
 * Returns a bounded in-memory log of adapter traffic. It holds no VIN serial
 * number, device identifier or time of day.
 */
export const createAdapterLog = (clock) => {
  let recentEntries = [];
  let probeEntries = [];
  let connection = { startMs: clock.getMonotonicMs() };
  let lastRequest = null;

  const appendEntry = (marker, text) => {
    recentEntries.push({
      connection,
      elapsedMs: clock.getMonotonicMs() - connection.startMs,
      marker,
      text: text.slice(0, MAX_ENTRY_LENGTH),
    });
    if (recentEntries.length > MAX_ENTRY_COUNT) {
      recentEntries.shift();
    }
  };

  const recordEvent = (text) => appendEntry(ENTRY_MARKERS.event, text);

  const recordUnexpectedError = (error) =>
    recordEvent(`unexpected error: ${error.message}`);

  const recordConnection = () => {
    connection = { startMs: clock.getMonotonicMs() };
    recordEvent("connecting");
  };

  const recordCommand = (command) => {
    lastRequest = isAtCommand(command) ? lastRequest : command;
    appendEntry(ENTRY_MARKERS.command, command);
  };

  const recordReply = (lines) => {
    const mayHoldVin =
      lastRequest === VIN_REQUEST ||
      lines.some((line) => line.includes(VIN_PAYLOAD_PREFIX));
    const safeLines = mayHoldVin ? maskVinLines(lines) : lines;
    appendEntry(ENTRY_MARKERS.reply, safeLines.join(LINE_SEPARATOR));
  };

  /** Exempts the current connection's entries so far from eviction, until the next call. */
  const retainProbeEntries = () => {
    probeEntries = recentEntries.filter(
      (entry) => entry.connection === connection,
    );
  };

  const exportText = () =>
    [
      LOG_TITLE,
      PROBE_HEADING,
      ...probeEntries.map(formatEntry),
      RECENT_HEADING,
      ...recentEntries.map(formatEntry),
      "",
    ].join("\n");

  const clear = () => {
    recentEntries = [];
    probeEntries = [];
  };

  return {
    recordConnection,
    recordCommand,
    recordReply,
    recordEvent,
    recordUnexpectedError,
    retainProbeEntries,
    exportText,
    isEmpty: () => recentEntries.length === 0,
    clear,
  };
};
