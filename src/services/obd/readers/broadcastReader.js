import { BROADCAST_HEADER } from "../ecuAddresses";
import { retryUntilOk } from "../replyStatus";

/**
 * Broadcasts `request` until each of `expectedReplyIds` has answered, because
 * an adapter can lose one ECU's reply. Resolves to the `messages` of all
 * attempts and a `status` that is "ok" when there are any.
 */
export const collectBroadcastReplies = async (
  session,
  { request, timeoutMs, expectedReplyIds },
) => {
  const messages = {};
  const { status } = await retryUntilOk(async () => {
    const reply = await session.sendRequest({
      header: BROADCAST_HEADER,
      request,
      timeoutMs,
    });
    Object.assign(messages, reply.messages);
    const isPartial =
      reply.status === "ok" &&
      expectedReplyIds.some((replyId) => !(replyId in messages));
    return isPartial ? { status: "incomplete" } : reply;
  });
  return { status: Object.keys(messages).length > 0 ? "ok" : status, messages };
};
