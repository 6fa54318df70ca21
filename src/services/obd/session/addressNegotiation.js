import {
  BROADCAST_HEADER,
  isLegislatedHeader,
  TIRE_HEADER,
} from "../ecuAddresses";
import { isTruncated } from "../replyStatus";

// ATCRA breaks multi-frame replies on some adapters and clones refuse the flow
// control commands, so each is added only when ATSH alone has failed.
const HEADER_ONLY_MODE = { hasFilter: false, hasFlowControl: false };
const FILTER_MODE = { hasFilter: true, hasFlowControl: false };
const FULL_MODE = { hasFilter: true, hasFlowControl: true };
// A broadcast has no single reply ID, and the tire ECU has one fixed setup.
const FIXED_MODE_HEADERS = [BROADCAST_HEADER, TIRE_HEADER];

/**
 * Returns `sendNegotiated(target)`, which calls `sendInMode(target, mode)` with
 * increasingly explicit address modes and remembers the one that worked.
 */
export const createAddressNegotiation = (sendInMode) => {
  const modeByRequest = new Map();
  const hasFilterByHeader = new Map();

  const listFallbackModes = (header, mode, status) => {
    const isFilterUndecided =
      !isLegislatedHeader(header) && !hasFilterByHeader.has(header);
    if (status === "noData" && isFilterUndecided) {
      return [FILTER_MODE, FULL_MODE];
    }
    if (isTruncated(status) && !mode.hasFlowControl) {
      const modes = [mode, { ...mode, hasFlowControl: true }];
      return isFilterUndecided ? [...modes, FULL_MODE] : modes;
    }
    return [];
  };

  const sendAndRemember = async (target, mode) => {
    const result = await sendInMode(target, mode);
    if (result.status === "ok") {
      modeByRequest.set(target.header + target.request, mode);
      hasFilterByHeader.set(target.header, mode.hasFilter);
    }
    return result;
  };

  return async (target) => {
    const { header, request } = target;
    if (FIXED_MODE_HEADERS.includes(header)) {
      return sendInMode(target, HEADER_ONLY_MODE);
    }
    const mode =
      modeByRequest.get(header + request) ??
      (hasFilterByHeader.get(header) ? FILTER_MODE : HEADER_ONLY_MODE);
    let result = await sendAndRemember(target, mode);
    for (const fallbackMode of listFallbackModes(header, mode, result.status)) {
      const fallbackResult = await sendAndRemember(target, fallbackMode);
      if (isTruncated(fallbackResult.status)) {
        result = fallbackResult;
      } else if (fallbackResult.status === "unknownCommand") {
        break;
      } else if (fallbackResult.status !== "noData") {
        return fallbackResult;
      }
    }
    return result;
  };
};
