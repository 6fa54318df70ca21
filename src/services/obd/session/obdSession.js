import { AdapterError } from "../../../utils/adapterError";
import { createSerialQueue } from "../../../utils/serialQueue";
import { createAdapterChannel } from "./adapterChannel";
import { initializeAdapter } from "./adapterInitialization";
import { createAddressNegotiation } from "./addressNegotiation";
import { createCommandExchange } from "./commandExchange";
import { createRequestSender } from "./requestSender";

/** Returns `sendRequest`, which runs one request at a time in call order. */
const createCommandQueue = (channel, exchange) => {
  const enqueue = createSerialQueue();
  const sendNegotiated = createAddressNegotiation(
    createRequestSender(exchange),
  );
  return (target) =>
    enqueue(async () => {
      try {
        return await sendNegotiated(target);
      } catch (error) {
        if (error instanceof AdapterError) {
          channel.fail(error);
        }
        throw error;
      }
    });
};

/**
 * Connects to the adapter `deviceId` and initializes it. In the session:
 * - `sendRequest({ header, request, timeoutMs })` resolves to
 *   `{ status, messages }` as in `parseReply`, with the added status "timeout".
 *   It rejects with an AdapterError once the link is unusable.
 * - `usesOtherProtocol` is true when `isPairing` and the car answered on a
 *   protocol that no supported car uses.
 * - `retainLog()` keeps the exchanges so far in `adapterLog`.
 * - `close()` disconnects without calling `onDisconnect`.
 */
export const openObdSession = async ({
  adapterLink,
  deviceId,
  clock,
  deadlines,
  adapterLog,
  isPairing = false,
  onDisconnect,
}) => {
  const channel = createAdapterChannel({ adapterLink, deadlines, adapterLog });
  const exchange = createCommandExchange({ channel, clock, adapterLog });
  let disconnection = null;

  const handleDisconnect = (cause) => {
    const error =
      cause instanceof AdapterError
        ? cause
        : new AdapterError("disconnected", { cause });
    channel.fail(error);
    onDisconnect?.(error);
  };

  // Disconnects only once, because `adapterLink` may serve a newer session later.
  const close = async () => {
    channel.fail(new AdapterError("disconnected"));
    disconnection ??= adapterLink.disconnect();
    await disconnection;
  };

  try {
    adapterLog.recordConnection();
    await adapterLink.connect(deviceId, {
      onText: channel.receiveText,
      onDisconnect: handleDisconnect,
    });
    const { usesOtherProtocol } = await initializeAdapter(exchange, {
      shouldSearchProtocols: isPairing,
    });
    return {
      sendRequest: createCommandQueue(channel, exchange),
      usesOtherProtocol,
      retainLog: adapterLog.retainProbeEntries,
      close,
    };
  } catch (error) {
    channel.fail(error);
    await close();
    throw error;
  }
};
