import { BROADCAST_HEADER } from "../ecuAddresses";
import { hasEcuAnswered, retryUntilOk } from "../replyStatus";

/**
 * Resolves to true when any ECU answers. Neither rpm nor the 12 V level tells:
 * a hybrid in READY often has its engine off.
 */
export const isIgnitionOn = async (session) => {
  if (session.usesOtherProtocol) {
    return true;
  }
  const { status } = await retryUntilOk(() =>
    session.sendRequest({ header: BROADCAST_HEADER, request: "0100" }),
  );
  return hasEcuAnswered(status);
};
