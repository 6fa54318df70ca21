import {
  BATTERY_HEADER,
  ENGINE_REPLY_ID,
  getReplyId,
  POWERTRAIN_REPLY_IDS,
  TNGA_BATTERY_HEADER,
  TNGA_ENGINE_HEADER,
} from "../ecuAddresses";
import { isRefusal, retryUntilOk } from "../replyStatus";
import { FAMILIES } from "../signals/families";
import { isParameterSupported } from "../signals/parameterSupport";
import { decodeMonitorStatus } from "../signals/readinessDecoder";
import {
  decodeTroubleCodes,
  KWP_CODE_REQUEST,
  UDS_CODE_REQUEST,
} from "../signals/troubleCodeDecoder";
import { collectBroadcastReplies } from "./broadcastReader";

// An ECU may announce "response pending" and take 5 s more.
const CODE_TIMEOUT_MS = 7000;
const ECU_BY_REPLY_ID = {
  [ENGINE_REPLY_ID]: "engine",
  [getReplyId(TNGA_ENGINE_HEADER)]: "engine",
  [getReplyId(BATTERY_HEADER)]: "battery",
  [getReplyId(TNGA_BATTERY_HEADER)]: "battery",
};

// The motor and brake ECUs also answer broadcasts; they count as the hybrid system.
const getEcuName = (replyId) => ECU_BY_REPLY_ID[replyId] ?? "hybrid";

/** Returns the `codes` in `messages`, and as `failedEcus` the `requiredReplyIds` without a valid one. */
const summarizeReplies = (messages, requiredReplyIds) => ({
  codes: Object.entries(messages).flatMap(([replyId, payload]) =>
    (decodeTroubleCodes(payload) ?? []).map(({ code, status }) => ({
      code,
      ecu: getEcuName(replyId),
      status,
    })),
  ),
  failedEcus: requiredReplyIds
    .filter((replyId) => decodeTroubleCodes(messages[replyId] ?? "") === null)
    .map(getEcuName),
});

const broadcastCodeRequest = (session, request) =>
  collectBroadcastReplies(session, {
    request,
    timeoutMs: CODE_TIMEOUT_MS,
    expectedReplyIds: POWERTRAIN_REPLY_IDS,
  });

const readStoredCodes = async (session) => {
  const { messages } = await broadcastCodeRequest(session, "03");
  return summarizeReplies(messages, POWERTRAIN_REPLY_IDS);
};

/** Older cars lack services 07 or 0A, so only a transmission fault is a failure. */
const readOptionalCodes = async (session, request) => {
  const { status, messages } = await broadcastCodeRequest(session, request);
  const hasFailed = status !== "ok" && !isRefusal(status);
  return summarizeReplies(messages, hasFailed ? POWERTRAIN_REPLY_IDS : []);
};

/** An ECU that rejects its family's `request` may belong to the other generation. */
const requestManufacturerCodes = async (session, { header, request }) => {
  const sendCodeRequest = (codeRequest) =>
    retryUntilOk(() =>
      session.sendRequest({
        header,
        request: codeRequest,
        timeoutMs: CODE_TIMEOUT_MS,
      }),
    );
  const reply = await sendCodeRequest(request);
  if (reply.status !== "negativeResponse") return reply;
  return sendCodeRequest(
    request === UDS_CODE_REQUEST ? KWP_CODE_REQUEST : UDS_CODE_REQUEST,
  );
};

const readManufacturerCodes = async (session, target) => {
  const { status, messages } = await requestManufacturerCodes(session, target);
  const isUnavailable = target.isOptional && isRefusal(status);
  return summarizeReplies(
    messages,
    isUnavailable ? [] : [getReplyId(target.header)],
  );
};

const readMonitorStatus = async (session) => {
  const { messages } = await collectBroadcastReplies(session, {
    request: "0101",
    expectedReplyIds: [ENGINE_REPLY_ID],
  });
  return decodeMonitorStatus(messages[ENGINE_REPLY_ID] ?? "");
};

const listManufacturerRequests = (capabilities) =>
  FAMILIES[capabilities.family].troubleCodeRequests.filter(
    ({ prerequisite }) =>
      !prerequisite || isParameterSupported(prerequisite, capabilities),
  );

const removeDuplicateCodes = (codes) => [
  ...new Map(
    codes.map((entry) => [Object.values(entry).join(), entry]),
  ).values(),
];

/**
 * Resolves to `{ codes, failedEcus, milOn, readiness }`. Each code is
 * `{ code, ecu, status }`. The emission services miss hybrid faults, so each
 * ECU is also asked directly; `failedEcus` names those whose list may be
 * incomplete.
 */
export const readDiagnostics = async (session, capabilities) => {
  const monitorStatus = await readMonitorStatus(session);
  const results = [
    await readStoredCodes(session),
    await readOptionalCodes(session, "07"),
    await readOptionalCodes(session, "0A"),
  ];
  for (const target of listManufacturerRequests(capabilities)) {
    results.push(await readManufacturerCodes(session, target));
  }
  return {
    codes: removeDuplicateCodes(results.flatMap(({ codes }) => codes)),
    failedEcus: [...new Set(results.flatMap(({ failedEcus }) => failedEcus))],
    ...monitorStatus,
  };
};
