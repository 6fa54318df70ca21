import { AdapterError } from "../../../utils/adapterError";
import { classifyReply } from "../replyParser";

const DEFAULT_TIMEOUT_MS = 2000;
// With the timeout and ATRV, one lost reply stays below the 5 s that count as a gap in a trip.
const LATE_PROMPT_TIMEOUT_MS = 2000;
const VOLTAGE_TIMEOUT_MS = 2000;
const MAX_RESYNCHRONIZATION_ATTEMPTS = 3;
// Each mismatch adds 1 and each matching reply subtracts 1/2, so the limit is
// reached only while more than a third of the replies belong to other requests.
const MAX_MISMATCH_SCORE = 8;
const MATCH_SCORE = -0.5;

const VOLTAGE_LINE = /^\d{1,2}(\.\d+V?|V)$/;
// These replies may belong to an earlier command, so another prompt may follow.
const AMBIGUOUS_STATUSES = ["timeout", "malformed"];

export const isAcknowledged = (reply) =>
  reply.status === "text" && reply.lines.some((line) => line.endsWith("OK"));

const isVoltageReply = (reply) =>
  reply.lines.some((line) => VOLTAGE_LINE.test(line));

/**
 * Pairs each command on `channel` with its reply. A reply is the result of
 * `classifyReply`, or has the status "timeout". Calls must not overlap.
 */
export const createCommandExchange = ({ channel, clock, adapterLog }) => {
  let isSynchronized = true;
  let isPromptPending = false;
  let mismatchScore = 0;

  const updateMismatchScore = (isMismatch) => {
    mismatchScore = Math.max(0, mismatchScore + (isMismatch ? 1 : MATCH_SCORE));
    if (mismatchScore >= MAX_MISMATCH_SCORE) {
      throw new AdapterError("otherAppConnected");
    }
  };

  /** Writes `command` and discards replies until `isAccepted(reply)` or `timeoutMs`. */
  const sendUntilAccepted = async (command, timeoutMs, isAccepted) => {
    channel.drainLines();
    await channel.writeCommand(command);
    isPromptPending = true;
    const deadlineMs = clock.getMonotonicMs() + timeoutMs;
    let lines = await channel.readReply(timeoutMs);
    while (lines !== null) {
      isPromptPending = false;
      const reply = classifyReply(command, lines);
      updateMismatchScore(reply.status === "mismatch");
      if (isAccepted(reply)) {
        return reply;
      }
      const remainingMs = deadlineMs - clock.getMonotonicMs();
      lines = remainingMs > 0 ? await channel.readReply(remainingMs) : null;
    }
    adapterLog.recordEvent(`timeout after ${timeoutMs} ms`);
    return { status: "timeout", lines: [], matches: [] };
  };

  const sendCommand = async (command, timeoutMs = DEFAULT_TIMEOUT_MS) => {
    const reply = await sendUntilAccepted(
      command,
      timeoutMs,
      ({ status }) => status !== "mismatch",
    );
    if (
      AMBIGUOUS_STATUSES.includes(reply.status) ||
      reply.lines.some((line) => line.includes("STOPPED"))
    ) {
      isSynchronized = false;
    }
    return reply;
  };

  /** Sends an AT `command` whose only valid replies are "OK" and "?". */
  const sendSetting = async (command) => {
    const reply = await sendCommand(command);
    if (!isAcknowledged(reply) && reply.status !== "unknownCommand") {
      isSynchronized = false;
    }
    return reply;
  };

  // A bare CR would repeat the last request, and a hex request that loses its
  // first digit could become another service. ATRV has neither risk, and no
  // other command is answered with a voltage.
  const resynchronize = async () => {
    if (isPromptPending) {
      await channel.readReply(LATE_PROMPT_TIMEOUT_MS);
    }
    for (let count = 0; count < MAX_RESYNCHRONIZATION_ATTEMPTS; count += 1) {
      const reply = await sendUntilAccepted(
        "ATRV",
        VOLTAGE_TIMEOUT_MS,
        isVoltageReply,
      );
      if (isVoltageReply(reply)) {
        isSynchronized = true;
        return;
      }
    }
    throw new AdapterError("noResponse");
  };

  /**
   * Resynchronizes after an ambiguous reply or unsolicited text, so that the
   * next prompt belongs to the next command. Resolves to true if it had to.
   */
  const ensureSynchronized = async () => {
    if (isSynchronized && channel.drainLines().length === 0) {
      return false;
    }
    await resynchronize();
    return true;
  };

  return { sendCommand, sendSetting, ensureSynchronized };
};
