import { splitIntoChunks } from "../../../src/services/demo/hexEncoding";

// The default ATT payload of a BLE notification.
const CHUNK_LENGTH = 20;
// From just past the app's 2 s timeout to past its wait for a late prompt.
const MIN_LATE_DELAY_MS = 2100;
const MAX_LATE_DELAY_MS = 6000;

// Each rewrites one character. None swaps one hex digit for another: CAN and BLE
// checksums exclude that, and ELM327 text gives a reader no way to detect it.
const CHARACTER_CORRUPTIONS = [
  (character) => `\u0000${character}`,
  (character) => `\u00fc${character}`,
  () => "#",
  () => "",
];

const garbleReply = (reply, random) => {
  const corruptCharacter = () => {
    const index = random.getInteger(0, reply.length - 1);
    const replacement = random.pickItem(CHARACTER_CORRUPTIONS)(reply[index]);
    return reply.slice(0, index) + replacement + reply.slice(index + 1);
  };
  const dropLine = () => {
    const lines = reply.split("\r");
    lines.splice(random.getInteger(0, lines.length - 1), 1);
    return lines.join("\r");
  };
  const joinFirstLines = () => reply.replace("\r", "");
  return random.pickItem([corruptCharacter, dropLine, joinFirstLines])();
};

/**
 * Returns the path from the chip to the phone. `sendReply(reply)` passes replies
 * to `onChunk` in order, in 20-byte chunks, unless one of these faults applies:
 * - split: smaller chunks of a random size;
 * - merged: held back, then sent in one chunk with the next reply;
 * - late: delayed past the app's timeout, with later replies queued behind it;
 * - garbled: a character or line is inserted, lost or replaced.
 */
export const createReplyTransport = ({ clock, random, onChunk }) => {
  const injectedFaults = [];
  let faultRates = {};
  let heldText = "";
  let queuedChunks = [];
  let cancelDelay = null;

  const drawFault = () =>
    injectedFaults.shift() ??
    Object.keys(faultRates).find(
      (fault) => random.getFraction() < faultRates[fault],
    );

  const flushQueue = () => {
    cancelDelay = null;
    while (queuedChunks.length > 0) onChunk(queuedChunks.shift());
  };

  const buildChunks = (reply, fault) => {
    if (heldText) return [heldText + reply];
    return splitIntoChunks(
      fault === "garbled" ? garbleReply(reply, random) : reply,
      fault === "split" ? random.getInteger(1, CHUNK_LENGTH / 2) : CHUNK_LENGTH,
    );
  };

  const sendReply = (reply) => {
    const fault = drawFault();
    if (fault === "merged") {
      heldText += reply;
      return;
    }
    queuedChunks.push(...buildChunks(reply, fault));
    heldText = "";
    if (fault === "late") {
      const delayMs = random.getInteger(MIN_LATE_DELAY_MS, MAX_LATE_DELAY_MS);
      cancelDelay ??= clock.startTimeout(flushQueue, delayMs);
    }
    if (!cancelDelay) flushQueue();
  };

  const discardPending = () => {
    cancelDelay?.();
    cancelDelay = null;
    queuedChunks = [];
    heldText = "";
  };

  return {
    sendReply,
    discardPending,
    injectFault: (fault) => {
      injectedFaults.push(fault);
    },
    setFaultRates: (rates) => {
      faultRates = rates;
    },
  };
};
