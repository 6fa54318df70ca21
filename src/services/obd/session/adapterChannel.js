import { AdapterError } from "../../../utils/adapterError";
import { PROMPT, splitReplyLines } from "../replyLines";
import { assertCommandAllowed } from "./commandAllowlist";

// The first write can wait for the system's Bluetooth pairing dialog.
const FIRST_WRITE_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 5000;
// Bounds the memory used by a device that sends text without being asked.
const MAX_BUFFER_LENGTH = 8192;
const MAX_UNREAD_REPLY_COUNT = 16;

/**
 * Frames the text of `adapterLink` into commands and prompt-terminated
 * replies. One `writeCommand` or `readReply` may be pending at a time. After
 * `fail(error)`, both reject with that error.
 */
export const createAdapterChannel = ({
  adapterLink,
  deadlines,
  adapterLog,
}) => {
  const unreadReplies = [];
  let buffer = "";
  let writeTimeoutMs = FIRST_WRITE_TIMEOUT_MS;
  let failure = null;
  let rejectWait = null;
  let notifyReply = null;

  const fail = (error) => {
    if (failure === null) {
      failure = error;
      adapterLog.recordEvent(`closed: ${error.code}`);
      rejectWait?.(error);
    }
  };

  /** Resolves to true when `startOperation()` resolves, or to false after `timeoutMs`. */
  const waitWithTimeout = (startOperation, timeoutMs) => {
    if (failure !== null) {
      return Promise.reject(failure);
    }
    let cancelTimeout;
    return new Promise((resolve, reject) => {
      rejectWait = reject;
      cancelTimeout = deadlines.schedule(() => resolve(false), timeoutMs);
      startOperation().then(() => resolve(true), reject);
    }).finally(cancelTimeout);
  };

  const receiveText = (chunk) => {
    deadlines.runDueCallbacks();
    buffer = (buffer + chunk).slice(-MAX_BUFFER_LENGTH);
    if (!chunk.includes(PROMPT)) return;
    const replyTexts = buffer.split(PROMPT);
    buffer = replyTexts.pop();
    for (const replyText of replyTexts) {
      const lines = splitReplyLines(replyText);
      adapterLog.recordReply(lines);
      if (unreadReplies.push(lines) > MAX_UNREAD_REPLY_COUNT) {
        unreadReplies.shift();
      }
      notifyReply?.();
    }
  };

  const writeCommand = async (command) => {
    assertCommandAllowed(command);
    const isWritten = await waitWithTimeout(() => {
      adapterLog.recordCommand(command);
      return adapterLink.write(`${command}\r`);
    }, writeTimeoutMs);
    if (!isWritten) {
      throw new AdapterError("noResponse");
    }
    writeTimeoutMs = WRITE_TIMEOUT_MS;
  };

  const waitForReply = () =>
    new Promise((resolve) => {
      notifyReply = resolve;
    });

  /** Resolves to the lines of the oldest unread reply, or to null after `timeoutMs`. */
  const readReply = async (timeoutMs) => {
    const hasReply =
      unreadReplies.length > 0 ||
      (await waitWithTimeout(waitForReply, timeoutMs));
    return hasReply ? unreadReplies.shift() : null;
  };

  /** Removes and returns all unread lines, with or without a prompt. */
  const drainLines = () => {
    if (buffer === "" && unreadReplies.length === 0) return [];
    const partialLines = splitReplyLines(buffer);
    if (partialLines.length > 0) {
      adapterLog.recordReply(partialLines);
    }
    buffer = "";
    return [...unreadReplies.splice(0).flat(), ...partialLines];
  };

  return { receiveText, writeCommand, readReply, drainLines, fail };
};
