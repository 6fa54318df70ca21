import { z } from "zod";
import { splitIntoChunks } from "../../src/services/demo/hexEncoding";
import { encodeFrames } from "../../src/services/demo/isoTpEncoder";
import { answerMode01 } from "../../src/services/demo/mode01Responder";
import {
  BROADCAST_HEADER,
  getReplyId,
} from "../../src/services/obd/ecuAddresses";
import { extractPayload, groupFramesByCanId } from "./canFrames";
import { encodeVin } from "./vehicles/commonEncoders";
import { createEcuNetwork } from "./vehicles/ecuNetwork";

const VIN_REQUEST = "0902";
// The tire ECU is behind a gateway and receives only requests with this address.
const EXTENDED_ADDRESSES = { 750: "2A" };
const FRAME_LINE = /^([0-9A-F]{3})((?:[0-9A-F]{2})+)$/;

const repliesSchema = z.array(z.array(z.string()));
const buildRequestMapSchema = (valueSchema) =>
  z.record(z.string(), z.record(z.string(), valueSchema));

/** Header to request to replies, each an array of adapter lines with headers on. */
export const recordingSchema = z.object({
  responses: buildRequestMapSchema(repliesSchema),
  substitutes: buildRequestMapSchema(
    z.object({ responses: repliesSchema }),
  ).default({}),
  supportedMode01Pids: z.record(z.string(), z.array(z.string())).default({}),
});

const answerVinRequest = createEcuNetwork([
  { header: "7E0", pids: [], encoders: { [VIN_REQUEST]: encodeVin } },
]);

const parseFrames = (lines) =>
  lines.flatMap((line) => {
    const [, canId, data] = FRAME_LINE.exec(line.replaceAll(" ", "")) ?? [];
    return canId ? [{ canId, data }] : [];
  });

const extractPidData = (frames, replyId, pid) => {
  const ecuFrames = groupFramesByCanId(frames).find(
    ([{ canId }]) => canId === replyId,
  );
  const payload = ecuFrames && extractPayload(ecuFrames);
  return payload?.startsWith(`41${pid}`) ? payload.slice(4) : null;
};

/**
 * Returns a simulator vehicle that cycles through the replies in `recording`. A
 * mode 01 request that was not recorded as such is assembled from the recorded
 * single PIDs. Any other unknown request gets no answer. The VIN is `vin`.
 */
export const createRecordedVehicle = (recording, { vin = null } = {}) => {
  const { responses, substitutes, supportedMode01Pids } =
    recordingSchema.parse(recording);
  const replyCounts = new Map();

  const takeRecordedFrames = (header, request) => {
    const replies =
      responses[header]?.[request] ?? substitutes[header]?.[request]?.responses;
    if (!replies?.length) return null;
    const replyCount = replyCounts.get(replies) ?? 0;
    replyCounts.set(replies, replyCount + 1);
    return parseFrames(replies[replyCount % replies.length]);
  };

  const assembleMode01Frames = (header, request) => {
    const framesByPid = new Map(
      splitIntoChunks(request.slice(2), 2).map((pid) => [
        pid,
        takeRecordedFrames(BROADCAST_HEADER, `01${pid}`) ?? [],
      ]),
    );
    return Object.entries(supportedMode01Pids)
      .filter(
        ([replyId]) =>
          header === BROADCAST_HEADER || replyId === getReplyId(header),
      )
      .flatMap(([replyId, pids]) => {
        const payload = answerMode01(request, pids, (pid) =>
          extractPidData(framesByPid.get(pid), replyId, pid),
        );
        return payload ? encodeFrames(replyId, payload) : [];
      });
  };

  const answerRequest = (message, state) => {
    const { header, request } = message;
    if (request === VIN_REQUEST) return answerVinRequest(message, state);
    if (message.extendedAddress !== EXTENDED_ADDRESSES[header]) return [];
    return (
      takeRecordedFrames(header, request) ??
      (request.startsWith("01") ? assembleMode01Frames(header, request) : [])
    );
  };

  return { label: "Recorded vehicle", vin, answerRequest };
};
