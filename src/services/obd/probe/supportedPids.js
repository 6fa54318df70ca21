import { POWERTRAIN_REPLY_IDS } from "../ecuAddresses";
import { formatHexByte, isBitSet, parseHexBytes } from "../hexBytes";
import { collectBroadcastReplies } from "../readers/broadcastReader";

const PIDS_PER_BITMAP = 0x20;
// The highest PID in use is the odometer, A6.
const LAST_BITMAP_PID = 0xa0;

/** Returns the PIDs, in hex, that the `payload` of a reply to 0100, 0120, ... lists. */
export const decodePidBitmap = (payload) => {
  const [, bitmapPid, ...bitmap] = parseHexBytes(payload);
  return Array.from({ length: PIDS_PER_BITMAP }, (_, index) => index)
    .filter((index) => isBitSet(bitmap[Math.floor(index / 8)], 7 - (index % 8)))
    .map((index) => formatHexByte(bitmapPid + index + 1));
};

/** Resolves to the reply IDs of the ECUs that answer a broadcast now. */
export const readReplyIds = async (session) => {
  const { messages } = await collectBroadcastReplies(session, {
    request: "0100",
    expectedReplyIds: POWERTRAIN_REPLY_IDS,
  });
  return Object.keys(messages);
};

/** Resolves to the mode 01 PIDs that each ECU lists, by reply ID. */
export const readSupportedPids = async (session) => {
  const pidsByReplyId = {};
  let expectedReplyIds = POWERTRAIN_REPLY_IDS;
  let bitmapPid = 0;
  while (expectedReplyIds.length > 0 && bitmapPid <= LAST_BITMAP_PID) {
    const { messages } = await collectBroadcastReplies(session, {
      request: `01${formatHexByte(bitmapPid)}`,
      expectedReplyIds,
    });
    for (const [replyId, payload] of Object.entries(messages)) {
      pidsByReplyId[replyId] ??= [];
      pidsByReplyId[replyId].push(...decodePidBitmap(payload));
    }
    bitmapPid += PIDS_PER_BITMAP;
    const nextPid = formatHexByte(bitmapPid);
    expectedReplyIds = Object.keys(pidsByReplyId).filter((replyId) =>
      pidsByReplyId[replyId].includes(nextPid),
    );
  }
  return pidsByReplyId;
};
