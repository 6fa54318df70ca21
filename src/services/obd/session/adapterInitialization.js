import { AdapterError } from "../../../utils/adapterError";
import { isAcknowledged } from "./commandExchange";

const RESET_TIMEOUT_MS = 3000;
const FIRST_REQUEST_TIMEOUT_MS = 10_000;
const PROTOCOL_SEARCH_TIMEOUT_MS = 20_000;
const MAX_ATTEMPT_COUNT = 3;

// Replies cannot be parsed without these. Clones may refuse the other settings.
const REQUIRED_SETTINGS = ["ATH1", "ATSP6"];
// A reply to 0100 behind a 3-byte (K-line, J1850) or a 29-bit CAN header.
const OTHER_PROTOCOL_LINE = /^([0-9A-F]{6}|18DA[0-9A-F]{6})4100[0-9A-F]{8}/;

/** The first command after connecting may be lost or refused. Any banner is accepted. */
const resetAdapter = async (exchange) => {
  for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
    const reply = await exchange.sendCommand("ATZ", RESET_TIMEOUT_MS);
    if (reply.status === "text") {
      return;
    }
  }
  throw new AdapterError("noResponse");
};

const applySetting = async (exchange, command) => {
  const isRequired = REQUIRED_SETTINGS.includes(command);
  let reply;
  for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
    await exchange.ensureSynchronized();
    reply = await exchange.sendSetting(command);
    if (!isRequired || isAcknowledged(reply)) {
      return;
    }
  }
  throw new AdapterError(
    reply.status === "unknownCommand" ? "unsupportedDevice" : "noResponse",
  );
};

const sendFirstRequest = async (exchange, timeoutMs) => {
  await exchange.ensureSynchronized();
  return exchange.sendCommand("0100", timeoutMs);
};

const detectOtherProtocol = async (exchange) => {
  await applySetting(exchange, "ATSP0");
  const reply = await sendFirstRequest(exchange, PROTOCOL_SEARCH_TIMEOUT_MS);
  return reply.lines.some((line) => OTHER_PROTOCOL_LINE.test(line));
};

/**
 * Resets the adapter and selects 11-bit CAN at 500 kbit/s with headers on.
 * With `shouldSearchProtocols` it first tries every protocol, and
 * `usesOtherProtocol` then tells an unsupported car from one that is off.
 */
export const initializeAdapter = async (
  exchange,
  { shouldSearchProtocols },
) => {
  await resetAdapter(exchange);
  for (const command of ["ATE0", "ATL0", "ATS0", "ATH1"]) {
    await applySetting(exchange, command);
  }
  const hasOtherProtocol =
    shouldSearchProtocols && (await detectOtherProtocol(exchange));
  await applySetting(exchange, "ATSP6");
  await applySetting(exchange, "ATAT1");
  const { status } = await sendFirstRequest(exchange, FIRST_REQUEST_TIMEOUT_MS);
  // The search stops at the first protocol that answers, and a car may have two.
  return { usesOtherProtocol: hasOtherProtocol && status !== "ok" };
};
