import { getReplyId } from "../../../src/services/obd/ecuAddresses";
import { FRAME_TYPE, groupFramesByCanId } from "../canFrames";

const STANDARD_REPLY_ID = /^7E[89A-F]$/;
const CLEAR_TO_SEND = "30";

const passesReceiveFilter = (canId, settings, adapterLimits) => {
  const { receiveFilter, extendedAddress, testerAddress } = settings;
  // A Toyota ECU replies with its own extended address, which ATTA must select.
  if (extendedAddress && extendedAddress !== testerAddress) return false;
  if (receiveFilter) {
    return new RegExp(receiveFilter.replaceAll("X", ".")).test(canId);
  }
  return STANDARD_REPLY_ID.test(canId) || !adapterLimits.needsReceiveFilter;
};

const sendsFlowControl = (canId, settings, adapterLimits) => {
  const { extendedAddress = "", flowControlHeader, flowControlData } = settings;
  if (settings.hasCustomFlowControl) {
    return (
      getReplyId(flowControlHeader) === canId &&
      flowControlData.startsWith(extendedAddress + CLEAR_TO_SEND)
    );
  }
  if (extendedAddress) return false;
  return STANDARD_REPLY_ID.test(canId) || !adapterLimits.needsFlowControl;
};

const interleaveEcus = (frames, random) => {
  const queues = groupFramesByCanId(frames);
  return frames.map(() =>
    random.pickItem(queues.filter((queue) => queue.length > 0)).shift(),
  );
};

/**
 * Returns those of the ECUs' `frames` that reach an adapter with `settings`.
 * Several ECUs answer in a random, interleaved order, and an ECU that gets no
 * flow control frame stops after its first frame.
 */
export const receiveFrames = (frames, { settings, adapterLimits, random }) => {
  const pciOffset = settings.extendedAddress?.length ?? 0;
  const receivedFrames = frames.filter(
    ({ canId, data }) =>
      passesReceiveFilter(canId, settings, adapterLimits) &&
      (data[pciOffset] !== FRAME_TYPE.consecutive ||
        sendsFlowControl(canId, settings, adapterLimits)),
  );
  return interleaveEcus(receivedFrames, random).slice(
    0,
    adapterLimits.maxFrameCount,
  );
};
