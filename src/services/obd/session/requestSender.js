import { BROADCAST_HEADER, getReplyId } from "../ecuAddresses";
import { indexPayloads } from "../replyParser";
import { initializeAdapter } from "./adapterInitialization";
import { createAddressSettings } from "./addressSettings";

const RETRIED_STATUSES = ["adapterReset", "stopped", "bufferFull", "malformed"];

/** Keeps the intact messages of `reply` that come from an ECU addressed by `header`. */
const selectMessages = (header, { status, matches }) => {
  if (status !== "ok") {
    return { status, messages: {} };
  }
  const addressed = matches.filter(
    ({ canId }) => header === BROADCAST_HEADER || canId === getReplyId(header),
  );
  if (addressed.length === 0) {
    return { status: "mismatch", messages: {} };
  }
  const intact = addressed.filter(({ isSuspect }) => !isSuspect);
  return {
    status: intact.length > 0 ? "ok" : "incomplete",
    messages: indexPayloads(intact),
  };
};

/**
 * Returns `sendInMode({ header, request, timeoutMs }, mode)` for an initialized
 * adapter. It resynchronizes or reinitializes first where needed, addresses
 * the ECU, and retries once after a fault of the adapter.
 */
export const createRequestSender = (exchange) => {
  const acceptedRequests = new Set();
  let addressSettings = createAddressSettings(exchange);
  let needsInitialization = false;
  let isFilterRemovalUnconfirmed = false;

  const prepareAdapter = async () => {
    if (needsInitialization) {
      await initializeAdapter(exchange, { shouldSearchProtocols: false });
      addressSettings = createAddressSettings(exchange);
      acceptedRequests.clear();
      needsInitialization = false;
      isFilterRemovalUnconfirmed = false;
    }
    if (await exchange.ensureSynchronized()) {
      addressSettings.invalidateHeader();
    }
  };

  // A clone may acknowledge ATAR and keep its filter, which would look like ignition-off.
  const hasStaleSettings = ({ header, request }, status) =>
    (status === "unknownCommand" && acceptedRequests.has(request)) ||
    (status === "noData" &&
      header === BROADCAST_HEADER &&
      isFilterRemovalUnconfirmed);

  const recordOutcome = ({ header, request }, status) => {
    needsInitialization = status === "adapterReset";
    isFilterRemovalUnconfirmed ||= addressSettings.hasReceiveFilter();
    if (status === "ok") {
      acceptedRequests.add(request);
      isFilterRemovalUnconfirmed &&= header !== BROADCAST_HEADER;
    } else if (status === "mismatch") {
      addressSettings.invalidateHeader();
    }
  };

  const transmitRequest = async (target, mode) => {
    const addressStatus = await addressSettings.selectEcu(target.header, mode);
    if (addressStatus !== "ok") {
      return { status: addressStatus, messages: {} };
    }
    const reply = await exchange.sendCommand(target.request, target.timeoutMs);
    return hasStaleSettings(target, reply.status)
      ? { status: "adapterReset", messages: {} }
      : selectMessages(target.header, reply);
  };

  const sendOnce = async (target, mode) => {
    await prepareAdapter();
    const result = await transmitRequest(target, mode);
    recordOutcome(target, result.status);
    return result;
  };

  return async (target, mode) => {
    const result = await sendOnce(target, mode);
    return RETRIED_STATUSES.includes(result.status)
      ? sendOnce(target, mode)
      : result;
  };
};
