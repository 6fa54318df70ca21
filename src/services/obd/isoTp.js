import { getReplyId, TIRE_EXTENDED_ADDRESS, TIRE_HEADER } from "./ecuAddresses";

const CAN_ID_LENGTH = 3;
const FULL_LINE_LENGTH = CAN_ID_LENGTH + 16;
const FRAME_LINE = /^7[0-9A-F]{2}(?:[0-9A-F]{2}){1,8}$/;
const HEX_LINE = /^[0-9A-F]+$/;
const TIRE_LINE_PREFIX = getReplyId(TIRE_HEADER) + TIRE_EXTENDED_ADDRESS;

const SINGLE_FRAME = "0";
const FIRST_FRAME = "1";
const CONSECUTIVE_FRAME = "2";
const SEQUENCE_MODULUS = 16;

export const isFrameLine = (line) => FRAME_LINE.test(line);

/** `count` is the byte count of a single or first frame, or the sequence number. */
const parseFrame = (line) => {
  const hex = line.slice(
    line.startsWith(TIRE_LINE_PREFIX) ? TIRE_LINE_PREFIX.length : CAN_ID_LENGTH,
  );
  const dataIndex = hex[0] === FIRST_FRAME ? 4 : 2;
  return {
    canId: line.slice(0, CAN_ID_LENGTH),
    type: hex[0],
    count: parseInt(hex.slice(1, dataIndex), 16),
    data: hex.slice(dataIndex),
    isFull: line.length === FULL_LINE_LENGTH,
  };
};

/** Returns one list of frames per message. Frames of different CAN IDs may interleave. */
const groupFrames = (frames) => {
  const groups = [];
  const openGroups = {};
  for (const frame of frames) {
    if (frame.type === CONSECUTIVE_FRAME && openGroups[frame.canId]) {
      openGroups[frame.canId].push(frame);
    } else if (frame.type <= CONSECUTIVE_FRAME) {
      const group = [frame];
      groups.push(group);
      openGroups[frame.canId] = frame.type === SINGLE_FRAME ? null : group;
    }
  }
  return groups;
};

const joinFrames = (frames) => {
  const { canId, type, count } = frames[0];
  if (type === CONSECUTIVE_FRAME) {
    return { canId, payload: "", isComplete: false };
  }
  const declaredLength = 2 * count;
  let lastFrame = frames[0];
  let data = lastFrame.data;
  for (let index = 1; data.length < declaredLength; index += 1) {
    if (
      !lastFrame.isFull ||
      frames[index]?.count !== index % SEQUENCE_MODULUS
    ) {
      return { canId, payload: data, isComplete: false };
    }
    lastFrame = frames[index];
    data += lastFrame.data;
  }
  return {
    canId,
    payload: data.slice(0, declaredLength),
    isComplete: true,
    isMultiFrame: type === FIRST_FRAME,
    hasPartialPadding: !lastFrame.isFull && data.length > declaredLength,
  };
};

/**
 * Reassembles the ISO-TP frames in `lines` into messages, each
 * `{ canId, payload, isComplete, isSuspect }` with `payload` in hex.
 *
 * A lost BLE notification joins the start of one line to the end of another,
 * and the result can be a well-formed frame. `isSuspect` marks a message that
 * may hold such a frame.
 */
export const assembleMessages = (lines) => {
  const frames = lines.filter(isFrameLine).map(parseFrame);
  const messages = groupFrames(frames).map(joinFrames);
  const hasBrokenLine = lines.some(
    (line) => HEX_LINE.test(line) && !isFrameLine(line),
  );
  const hasOtherEcuLostData = ({ canId }) =>
    hasBrokenLine ||
    messages.some((other) => !other.isComplete && other.canId !== canId);
  return messages.map((message) => ({
    canId: message.canId,
    payload: message.payload,
    isComplete: message.isComplete,
    isSuspect:
      message.isComplete &&
      (message.hasPartialPadding ||
        (message.isMultiFrame && hasOtherEcuLostData(message))),
  }));
};
